import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {computeDialPoint} from '../../domain/math/dial';
import {useTheme} from '../../theme/ThemeContext';
import {Text} from '../common/Text';
import {convertDialUnitsToPoints} from '../tools/DialCanvas';

const LABEL_RADIUS = 66;
const LABEL_SIZE = 36;
/** Smaller dials use the next smaller type. */
const MIN_REGULAR_DIAL_SIZE = 290;
const CARDINAL_LETTERS: Partial<Record<number, string>> = {
  0: 'N',
  90: 'E',
  180: 'S',
  270: 'W',
};

interface CompassLabelProps {
  dialSize: number;
  angleDeg: number;
  headingDeg: SharedValue<number>;
}

/** A letter or number on the rose. It counter-rotates to stay upright. */
export function CompassLabel({
  dialSize,
  angleDeg,
  headingDeg,
}: CompassLabelProps) {
  const {accents} = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${headingDeg.get()}deg`}],
  }));
  const {x, y} = computeDialPoint(
    angleDeg,
    convertDialUnitsToPoints(LABEL_RADIUS, dialSize),
  );
  const centerOffset = (dialSize - LABEL_SIZE) / 2;
  const isCompact = dialSize < MIN_REGULAR_DIAL_SIZE;
  const letter = CARDINAL_LETTERS[angleDeg];

  return (
    <Animated.View
      style={[
        styles.label,
        {left: centerOffset + x, top: centerOffset + y},
        rotationStyle,
      ]}
    >
      {letter === undefined ? (
        <Text
          variant={isCompact ? 'caption' : 'supporting'}
          tone="caption"
          maxFontSizeMultiplier={1}
        >
          {angleDeg}
        </Text>
      ) : (
        <Text
          variant={isCompact ? 'subheading' : 'title'}
          color={angleDeg === 0 ? accents.red.foreground : undefined}
          maxFontSizeMultiplier={1}
        >
          {letter}
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
