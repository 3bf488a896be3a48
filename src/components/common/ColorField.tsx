import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import ColorPicker, {
  BrightnessSlider,
  Panel2,
  type ColorPickerRef,
} from 'reanimated-color-picker';
import {radius, sizes, spacing} from '../../theme/tokens';

interface ColorFieldProps {
  color: string;
  /** Receives `#rrggbb` during a drag. */
  onChange(color: string): void;
  hasBrightness?: boolean;
}

/** Picks any hue and saturation, and optionally the brightness. */
export function ColorField({color, onChange, hasBrightness}: ColorFieldProps) {
  const pickerRef = useRef<ColorPickerRef>(null);
  const [initialColor] = useState(color);
  const pickerColor = useRef(color);

  // Only outside changes move the thumb: echoing a drag would pull it backwards.
  useEffect(() => {
    if (color !== pickerColor.current) {
      pickerColor.current = color;
      pickerRef.current?.setColor(color);
    }
  }, [color]);

  function handleChange({hex}: {hex: string}) {
    pickerColor.current = hex;
    onChange(hex);
  }

  return (
    <ColorPicker
      ref={pickerRef}
      value={initialColor}
      onChangeJS={handleChange}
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
