import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {computeBubbleTravel} from '../../domain/level/bubble';
import type {Size} from '../../hooks/useMeasuredSize';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {convertDialUnitsToPoints} from '../tools/DialCanvas';
import {Bubble} from './Bubble';

const CANVAS_HEIGHT = 50;
const TUBE = {x: -99, y: -24, width: 198, height: 48, rx: 24};
const BUBBLE_WIDTH = 48;
const BUBBLE_HEIGHT = 32;
const TARGET_PATH = 'M-29 -24V24M29 -24V24';
const TICK_PATH = [-74, -65, -56, -47, -38, 38, 47, 56, 65, 74]
  .map(x => `M${x} -24v6M${x} 24v-6`)
  .join('');

const TubeFace = memo((size: Size) => {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <Svg {...size} viewBox={`-100 ${-CANVAS_HEIGHT / 2} 200 ${CANVAS_HEIGHT}`}>
      <Defs>
        <LinearGradient id="tubeVialLiquid">
          <Stop offset={0} stopColor={accent.fill} stopOpacity={0.05} />
          <Stop offset={0.5} stopColor={accent.fill} stopOpacity={0.28} />
          <Stop offset={1} stopColor={accent.fill} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <Rect {...TUBE} fill={colors.card} />
      <Rect
        {...TUBE}
        fill="url(#tubeVialLiquid)"
        stroke={accent.outline}
        strokeWidth={0.7}
      />
      <Path d={TICK_PATH} stroke={colors.caption} strokeWidth={0.6} />
      <Path d={TARGET_PATH} stroke={accent.foreground} strokeWidth={1.6} />
    </Svg>
  );
});

/** The tube level, for a phone that stands on an edge. */
export function TubeVial({width, rollDeg}: {width: number; rollDeg: number}) {
  const maxOffset = convertDialUnitsToPoints(
    (TUBE.width - BUBBLE_WIDTH) / 2,
    width,
  );

  return (
    <View style={styles.tube}>
      <TubeFace
        width={width}
        height={convertDialUnitsToPoints(CANVAS_HEIGHT, width)}
      />
      <Bubble
        width={convertDialUnitsToPoints(BUBBLE_WIDTH, width)}
        height={convertDialUnitsToPoints(BUBBLE_HEIGHT, width)}
        offsetX={computeBubbleTravel(-rollDeg) * maxOffset}
        offsetY={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tube: {alignItems: 'center', justifyContent: 'center'},
});
