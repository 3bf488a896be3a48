import {StyleSheet, View} from 'react-native';
import {
  MAX_MORSE_WPM,
  MAX_SAFE_MORSE_WPM,
  MIN_MORSE_WPM,
} from '../../domain/morse/morseSpeed';
import {useSetting} from '../../hooks/useSetting';
import {useTheme} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {SliderRow} from '../common/SliderRow';
import {Text} from '../common/Text';

export function MorseSpeedSlider() {
  const {colors, accents} = useTheme();
  const [wpm, setWpm] = useSetting('morseWpm');
  const isFast = wpm > MAX_SAFE_MORSE_WPM;

  return (
    <View>
      <SliderRow
        label="Speed"
        value={wpm}
        valueText={`${wpm} words a minute`}
        min={MIN_MORSE_WPM}
        max={MAX_MORSE_WPM}
        step={1}
        onChange={setWpm}
      />
      <Text
        variant="supporting"
        color={isFast ? accents.orange.foreground : colors.supporting}
        style={styles.caption}
      >
        {isFast
          ? 'Fast flashing can trigger seizures.'
          : 'Slow enough to read by eye.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {marginTop: -spacing.xs, marginBottom: spacing.md},
});
