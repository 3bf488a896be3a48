import {StyleSheet, View} from 'react-native';
import {useSetting} from '../../hooks/useSetting';
import {MIN_RED_DIMNESS} from '../../storage/settings';
import {fixedColors, spacing} from '../../theme/tokens';
import {SliderRow} from '../common/SliderRow';
import {LightSurface} from './LightSurface';

/** The backlight also follows the dimness, so the colour never fades to black. */
const MIN_OPACITY = 0.25;

export function RedLight() {
  const [dimness, setDimness] = useSetting('redDimness');
  const opacity = MIN_OPACITY + (1 - MIN_OPACITY) * dimness;

  return (
    <LightSurface
      title="Red light"
      fill={<View testID="light-fill" style={[styles.fill, {opacity}]} />}
    >
      <View style={styles.lastRow}>
        <SliderRow
          label="Brightness"
          value={dimness}
          valueText={`${Math.round(dimness * 100)}%`}
          min={MIN_RED_DIMNESS}
          max={1}
          step={0.05}
          onChange={setDimness}
        />
      </View>
    </LightSurface>
  );
}

const styles = StyleSheet.create({
  fill: {...StyleSheet.absoluteFill, backgroundColor: fixedColors.nightRed},
  lastRow: {marginVertical: -spacing.sm},
});
