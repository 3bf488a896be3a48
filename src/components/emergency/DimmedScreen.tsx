import Radio from 'lucide-react-native/icons/radio';
import {useEffect} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import type {LightRequest} from '../../domain/light/lightSession';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {ThemeContext} from '../../theme/ThemeContext';
import {darkTheme} from '../../theme/themes';
import {fixedColors, spacing} from '../../theme/tokens';
import {BatteryPill} from '../common/BatteryPill';
import {IconTile} from '../common/IconTile';
import {Text} from '../common/Text';
import {LIGHT_NAMES} from '../light/lightLabels';

const DIMMED_BRIGHTNESS = 0.1;
const LONG_PRESS_MS = 700;

interface DimmedScreenProps {
  request: LightRequest;
  onWake(): void;
}

/** Saves battery, and ignores every touch except a long press. */
export function DimmedScreen({request, onWake}: DimmedScreenProps) {
  const title = `${LIGHT_NAMES[request.mode]} is on`;
  useKeepAwake(true, DIMMED_BRIGHTNESS);
  useEffect(() => Keyboard.dismiss(), []);

  // A stray back gesture would leave the app, which ends the signal.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => true,
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <ThemeContext value={darkTheme}>
      <Pressable
        role="button"
        aria-label={`${title}. Wake the screen`}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={onWake}
        onAccessibilityTap={onWake}
        onAccessibilityEscape={onWake}
        onLongPress={onWake}
        delayLongPress={LONG_PRESS_MS}
        style={styles.screen}
      >
        <IconTile icon={Radio} accentName="red" size={84} />
        <Text variant="title">{title}</Text>
        <Text tone="supporting" isCentered>
          The screen is dimmed to save battery.{'\n'}Press and hold to wake it.
        </Text>
        <BatteryPill />
      </Pressable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: fixedColors.black,
  },
});
