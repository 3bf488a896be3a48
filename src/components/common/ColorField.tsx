import {StyleSheet} from 'react-native';
import ColorPicker, {BrightnessSlider, Panel2} from 'reanimated-color-picker';
import {radius, sizes, spacing} from '../../theme/tokens';

interface ColorFieldProps {
  color: string;
  /** Receives `#rrggbb` during a drag. */
  onChange(color: string): void;
  hasBrightness?: boolean;
}

/** Picks any hue and saturation, and optionally the brightness. */
export function ColorField({color, onChange, hasBrightness}: ColorFieldProps) {
  return (
    <ColorPicker
      value={color}
      onChangeJS={({hex}) => onChange(hex)}
      thumbSize={28}
      boundedThumb
      style={styles.picker}
    >
      <Panel2 accessibilityLabel="Colour" style={styles.panel} />
      {hasBrightness && (
        <BrightnessSlider
          accessibilityLabel="Colour brightness"
          sliderThickness={sizes.touchTarget}
          style={styles.slider}
        />
      )}
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.md},
  panel: {height: 120, borderRadius: radius.control},
  slider: {borderRadius: radius.control},
});
