import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {MAX_TORCH_LEVEL} from '../../domain/light/lightSession';
import {clamp} from '../../domain/math/clamp';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {sizes, spacing} from '../../theme/tokens';
import {getAdjustableProps} from '../common/adjustable';
import {Card} from '../common/Card';
import {ValueHeader} from '../common/ValueHeader';

const LEVELS = Array.from({length: MAX_TORCH_LEVEL}, (_, index) => index + 1);

/** A slider with one segment per torch level, operated by tap or drag. */
export function BrightnessCard() {
  const {haptics} = useStores().services;
  const {colors} = useTheme();
  const accent = useAccent();
  const [torchLevel, setTorchLevel] = useSetting('torchLevel');
  const [{width}, handleLayout] = useMeasuredSize({
    width: 300,
    height: sizes.touchTarget,
  });
  const valueText = `${torchLevel} of ${MAX_TORCH_LEVEL}`;

  function changeLevel(level: number) {
    if (level !== torchLevel) {
      setTorchLevel(level);
      haptics.playTick();
    }
  }

  function handleTouch({nativeEvent}: GestureResponderEvent) {
    changeLevel(
      clamp(
        Math.ceil((nativeEvent.locationX / width) * MAX_TORCH_LEVEL),
        1,
        MAX_TORCH_LEVEL,
      ),
    );
    // On grant, true stops Android's scroll view from taking over the drag.
    return true;
  }

  return (
    <Card style={styles.card}>
      <ValueHeader label="Brightness" valueText={valueText} />
      <View
        {...getAdjustableProps({
          label: 'Brightness',
          value: torchLevel,
          valueText,
          min: 1,
          max: MAX_TORCH_LEVEL,
          step: 1,
          onChange: changeLevel,
        })}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.track}
      >
        {LEVELS.map(level => (
          <View
            key={level}
            style={[
              styles.segment,
              level <= torchLevel
                ? {
                    backgroundColor: accent.fill,
                    opacity: 1 - 0.15 * (torchLevel - level),
                  }
                : {backgroundColor: colors.control},
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.sm},
  track: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    pointerEvents: 'box-only',
  },
  segment: {flex: 1, height: 32, borderRadius: 10},
});
