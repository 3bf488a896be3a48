import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {radius} from '../../../theme/tokens';

const BAR_HEIGHT = 10;

export function ColorBar({colors}: {colors: string[]}) {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.bar}>
      <Svg
        width="100%"
        height={BAR_HEIGHT}
        viewBox="0 0 100 10"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={10} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, overflow: 'hidden', borderRadius: radius.pill},
});
