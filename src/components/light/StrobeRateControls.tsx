import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_STROBE_HZ, MIN_STROBE_HZ} from '../../domain/light/strobe';
import type {TypedStrobeRate} from '../../hooks/useTypedStrobeRate';
import {useTheme} from '../../theme/ThemeContext';
import {fontFamily, radius, sizes, spacing} from '../../theme/tokens';
import {Slider} from '../common/Slider';
import {Text} from '../common/Text';
import {StrobeWaveform} from './StrobeWaveform';

interface StrobeRateControlsProps {
  rate: TypedStrobeRate;
  /** Shown beside the rate field. */
  actions: ReactNode;
}

export function StrobeRateControls({rate, actions}: StrobeRateControlsProps) {
  const {colors, accents, isDark} = useTheme();

  return (
    <>
      <View style={styles.header}>
        <View style={styles.field}>
          <TextInput
            aria-label="Flashes a second"
            value={rate.text}
            onChangeText={rate.changeText}
            onBlur={rate.commitText}
            onSubmitEditing={rate.commitText}
            inputMode="decimal"
            returnKeyType="done"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxLength={8}
            maxFontSizeMultiplier={1}
            selectTextOnFocus
            style={[
              styles.input,
              {color: colors.primary, backgroundColor: colors.control},
            ]}
          />
          <Text tone="supporting">Hz</Text>
        </View>
        {actions}
      </View>
      <StrobeWaveform frequencyHz={rate.frequencyHz} />
      <Slider
        label="Strobe rate"
        value={rate.frequencyHz}
        valueText={`${rate.frequencyHz} Hz`}
        min={MIN_STROBE_HZ}
        max={MAX_STROBE_HZ}
        step={1}
        onChange={rate.changeFrequency}
      />
      {rate.message === null ? (
        <View aria-hidden style={styles.scale}>
          <Text variant="supporting" tone="supporting">
            {MIN_STROBE_HZ} Hz
          </Text>
          <Text variant="supporting" tone="supporting">
            {MAX_STROBE_HZ} Hz
          </Text>
        </View>
      ) : (
        <Text
          role="alert"
          variant="supporting"
          color={accents.orange.foreground}
        >
          {rate.message}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  field: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  input: {
    width: 64,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radius.control,
    fontFamily,
    fontSize: 24,
    fontWeight: '600',
    textAlign: 'center',
  },
  scale: {flexDirection: 'row', justifyContent: 'space-between'},
});
