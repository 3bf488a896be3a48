import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {useAccent} from '../../theme/ThemeContext';
import {fixedColors} from '../../theme/tokens';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {MorseSymbols} from '../morse/MorseSymbols';

interface SosButtonProps {
  size: number;
  isSending: boolean;
  onPress(): void;
}

export function SosButton({size, isSending, onPress}: SosButtonProps) {
  const accent = useAccent();
  const ringOpacity = isSending ? 0.26 : 0.1;
  const fontSize = Math.round(size * 0.23);

  return (
    <Touchable
      label={isSending ? 'Stop SOS' : 'Send SOS'}
      onPress={onPress}
      style={[styles.button, {width: size, height: size}]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id="sosButton" cx="50%" cy="28%" r="75%">
            <Stop offset="0" stopColor={fixedColors.sosHighlight} />
            <Stop offset="1" stopColor={fixedColors.sosShade} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill={accent.fill} opacity={ringOpacity} />
        <Circle r={45} fill={accent.fill} opacity={ringOpacity} />
        <Circle r={40} fill="url(#sosButton)" />
      </Svg>
      <Text
        variant="title"
        color={fixedColors.white}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.2}}
      >
        SOS
      </Text>
      <View style={styles.caption}>
        {isSending ? (
          <Text
            variant="bodyStrong"
            color={fixedColors.white}
            allowFontScaling={false}
          >
            Tap to stop
          </Text>
        ) : (
          <MorseSymbols code="...---..." color={fixedColors.white} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  caption: {height: 21, justifyContent: 'center'},
});
