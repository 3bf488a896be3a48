import Pointer from 'lucide-react-native/icons/pointer';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {isSignal} from '../../domain/light/lightSession';
import {useLightSession} from '../../hooks/useLightSession';
import {useStores} from '../../hooks/useStores';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {fixedColors, radius, sizes, spacing} from '../../theme/tokens';
import {Text} from '../common/Text';

/** A screen reader cannot hold a key, so it sends one dot or one dash. */
const ACCESSIBILITY_ACTIONS = [
  {name: 'dot', label: 'Flash a dot'},
  {name: 'dash', label: 'Flash a dash'},
];

/**
 * Lit exactly while it is held. It uses the responder system directly, because
 * Pressable extends a short press to 130 ms.
 */
export function MorseKey() {
  const {light, services} = useStores();
  const {colors} = useTheme();
  const accent = useAccent();
  const session = useLightSession();
  const isHeld = session?.request.mode === 'key';
  const isDisabled = session !== null && isSignal(session.request);
  const restingColor = isDisabled ? colors.caption : colors.primary;
  const color = isHeld ? colors.onAccent : restingColor;

  function pressKey() {
    light.start({mode: 'key'});
    services.haptics.playTick();
  }

  function sendSymbol(actionName: string) {
    const text = actionName === 'dash' ? 'T' : 'E';
    light.start({mode: 'morse', text, isRepeating: false});
  }

  const releaseKey = () => light.stopMode('key');

  return (
    <View
      accessible
      role="button"
      aria-label="Hold to flash"
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        sendSymbol(nativeEvent.actionName)
      }
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={pressKey}
      onResponderRelease={releaseKey}
      onResponderTerminate={releaseKey}
      style={[
        styles.key,
        {
          backgroundColor: isHeld ? accent.fill : colors.card,
          borderColor: colors.outline,
        },
      ]}
    >
      <Pointer size={18} color={color} />
      <Text variant="bodyStrong" color={color}>
        Hold to flash
      </Text>
      {isHeld && session.output === 'screen' && (
        <Portal>
          <View testID="light-fill" style={styles.screenFlash} />
        </Portal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  screenFlash: {
    ...StyleSheet.absoluteFill,
    backgroundColor: fixedColors.white,
    pointerEvents: 'none',
  },
});
