import Power from 'lucide-react-native/icons/power';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {fixedColors, radius} from '../../theme/tokens';
import {Touchable} from '../common/Touchable';

interface PowerButtonProps {
  size: number;
  isOn: boolean;
  onPress(): void;
}

export function PowerButton({size, isOn, onPress}: PowerButtonProps) {
  const {colors, isDark} = useTheme();
  const accent = useAccent();
  const litStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOn ? 1 : 0, {duration: 140}),
  }));

  return (
    <Touchable
      label={isOn ? 'Turn off' : 'Turn on'}
      onPress={onPress}
      style={[
        styles.button,
        {width: size, height: size},
        !isOn && {boxShadow: `0 14px 36px ${colors.shadow}`},
      ]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="powerOff" x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={isDark ? colors.outline : colors.card}
            />
            <Stop
              offset="1"
              stopColor={isDark ? colors.card : colors.control}
            />
          </LinearGradient>
        </Defs>
        <Circle
          cx={50}
          cy={50}
          r={49.7}
          fill="url(#powerOff)"
          stroke={colors.track}
          strokeWidth={0.6}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, litStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="powerOn" cx="50%" cy="30%" r="72%">
              <Stop offset="0" stopColor={fixedColors.lampHighlight} />
              <Stop offset="0.55" stopColor={fixedColors.lampMidtone} />
              <Stop offset="1" stopColor={accent.fill} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill="url(#powerOn)" />
        </Svg>
      </Animated.View>
      <View>
        <Power
          size={size * 0.36}
          strokeWidth={1.9}
          color={isOn ? fixedColors.lampIcon : colors.supporting}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
