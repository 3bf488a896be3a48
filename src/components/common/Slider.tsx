import NativeSlider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {fixedColors, radius, sizes} from '../../theme/tokens';
import {
  getAdjustableProps,
  snapToStep,
  type AdjustableProps,
} from './adjustable';

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;

/** The platform's slider handles the touches; the track and thumb are themed views. */
export function Slider(props: AdjustableProps) {
  const {value, min, max, step, onChange} = props;
  const {colors} = useTheme();
  const accent = useAccent();
  const position = `${((value - min) / (max - min)) * 100}%` as const;

  return (
    <View {...getAdjustableProps(props)}>
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={nextValue => onChange(snapToStep(nextValue, props))}
          minimumTrackTintColor={fixedColors.transparent}
          maximumTrackTintColor={fixedColors.transparent}
          thumbTintColor={fixedColors.transparent}
          style={styles.input}
        />
      </View>
      <View style={styles.overlay}>
        <View style={[styles.track, {backgroundColor: colors.track}]}>
          <View
            style={[
              styles.track,
              {width: position, backgroundColor: accent.fill},
            ]}
          />
        </View>
        <View style={styles.thumbRange}>
          <View
            style={[
              styles.thumb,
              {
                left: position,
                backgroundColor: colors.thumb,
                borderColor: colors.track,
                boxShadow: `0 2px 6px ${colors.shadow}`,
              },
            ]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {height: sizes.touchTarget},
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  track: {height: TRACK_HEIGHT, borderRadius: radius.pill},
  thumbRange: {position: 'absolute', left: 0, right: THUMB_SIZE},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
