import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_STROBE_HZ, MIN_STROBE_HZ} from '../../domain/light/strobe';
import type {TypedStrobeRate} from '../../hooks/useTypedStrobeRate';
import {useTheme} from '../../theme/ThemeContext';
import {fontFamily, radius, sizes, spacing} from '../../theme/tokens';
import {FieldMessage} from '../common/FieldMessage';
import {Slider} from '../common/Slider';
import {Text} from '../common/Text';
import {SliderScale} from './SliderScale';
import {StrobeHeader} from './StrobeHeader';
import {StrobeWaveform} from './StrobeWaveform';

interface StrobeRateControlsProps {
  rate: TypedStrobeRate;
  /** Shown beside the rate field. */
  actions: ReactNode;
}

export function StrobeRateControls({rate, actions}: StrobeRateControlsProps) {
  const {colors, isDark} = useTheme();

  return (
    <>
      <StrobeHeader actions={actions}>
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
          <Text variant="supporting" tone="supporting">
            Hz
          </Text>
        </View>
      </StrobeHeader>
      <View style={styles.waveform}>
        <StrobeWaveform frequencyHz={rate.frequencyHz} />
      </View>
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
        <SliderScale
          minLabel={`${MIN_STROBE_HZ} Hz`}
          maxLabel={`${MAX_STROBE_HZ} Hz`}
        />
      ) : (
        <FieldMessage message={rate.message} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  waveform: {marginTop: spacing.md},
  input: {
    width: 54,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radius.control,
    fontFamily,
    fontSize: 24,
    fontWeight: '600',
    textAlign: 'center',
  },
});
