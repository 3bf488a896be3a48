import Flashlight from 'lucide-react-native/icons/flashlight';
import Radio from 'lucide-react-native/icons/radio';
import {StyleSheet, View} from 'react-native';
import {isSignal, type LightRequest} from '../../domain/light/lightSession';
import {formatCountdown} from '../../domain/time';
import {useRemainingMs} from '../../hooks/useRemainingMs';
import {useStores} from '../../hooks/useStores';
import {useAccent} from '../../theme/ThemeContext';
import {sizes, spacing} from '../../theme/tokens';
import {Text} from '../common/Text';
import {TextButton} from '../common/TextButton';
import {LIGHT_NAMES} from './lightLabels';

/** Shows the running light away from the Light tab, and turns it off. */
export function ActiveLightBar({request}: {request: LightRequest}) {
  const {light} = useStores();
  const remainingMs = useRemainingMs();
  const accentName = isSignal(request) ? 'red' : 'amber';
  const accent = useAccent(accentName);
  const Icon = isSignal(request) ? Radio : Flashlight;

  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: accent.tint, borderColor: accent.outline},
      ]}
    >
      <Icon size={sizes.icon} color={accent.foreground} />
      <Text
        variant="bodyStrong"
        isTabular
        numberOfLines={1}
        style={styles.status}
      >
        {LIGHT_NAMES[request.mode]} is on
        {remainingMs !== null && ` · ${formatCountdown(remainingMs)}`}
      </Text>
      <TextButton
        label="Turn off"
        accentName={accentName}
        onPress={() => light.stop()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
  status: {flex: 1},
});
