import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import type {AdjustableProps} from './adjustable';
import {Slider} from './Slider';
import {ValueHeader} from './ValueHeader';

/** A slider under its label and value, as a row of a `Card` with `hasRows`. */
export function SliderRow(props: AdjustableProps) {
  return (
    <View style={styles.row}>
      <ValueHeader label={props.label} valueText={props.valueText} />
      <Slider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: spacing.md, paddingBottom: spacing.xs},
});
