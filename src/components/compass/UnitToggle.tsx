import {StyleSheet} from 'react-native';
import type {LengthUnit} from '../../domain/location/formatLocation';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {radius, sizes} from '../../theme/tokens';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

const UNITS = ['m', 'ft'] as const;
const TRACK_PADDING = 3;

interface UnitToggleProps {
  unit: LengthUnit;
  onChange(unit: LengthUnit): void;
}

/** One button that shows both units and switches to the other one. */
export function UnitToggle({unit, onChange}: UnitToggleProps) {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <Touchable
      label={unit === 'm' ? 'Show feet' : 'Show metres'}
      onPress={() => onChange(unit === 'm' ? 'ft' : 'm')}
      style={[styles.track, {backgroundColor: colors.control}]}
    >
      {UNITS.map(option => (
        <Text
          key={option}
          variant="supportingStrong"
          tone={option === unit ? 'onAccent' : 'supporting'}
          isCentered
          style={[
            styles.option,
            option === unit && {backgroundColor: accent.fill},
          ]}
        >
          {option}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.touchTarget,
    alignSelf: 'center',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
  },
  option: {
    paddingVertical: 5,
    borderRadius: radius.control - TRACK_PADDING,
    overflow: 'hidden',
  },
});
