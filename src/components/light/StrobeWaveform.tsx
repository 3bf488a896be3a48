import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useAccent} from '../../theme/ThemeContext';

const HEIGHT = 30;
const STROKE_WIDTH = 2;
const HIGH_Y = STROKE_WIDTH / 2;
const LOW_Y = HEIGHT - STROKE_WIDTH / 2;

function createSquareWavePath(frequencyHz: number, width: number): string {
  const left = STROKE_WIDTH / 2;
  const right = width - STROKE_WIDTH / 2;
  const periodWidth = (right - left) / frequencyHz;
  const pulses = Array.from({length: Math.ceil(frequencyHz)}, (_, index) => {
    const riseX = left + index * periodWidth;
    return `H${riseX}V${HIGH_Y}H${Math.min(right, riseX + periodWidth / 2)}V${LOW_Y}`;
  });
  return `M${left} ${LOW_Y}${pulses.join('')}H${right}`;
}

/** Draws one second of the strobe. It is static: the interface never flashes. */
export function StrobeWaveform({frequencyHz}: {frequencyHz: number}) {
  const accent = useAccent();
  const [{width}, handleLayout] = useMeasuredSize({width: 250, height: HEIGHT});

  return (
    <View onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT}>
        <Path
          testID="strobe-waveform"
          d={createSquareWavePath(frequencyHz, width)}
          fill={accent.tint}
          stroke={accent.foreground}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
