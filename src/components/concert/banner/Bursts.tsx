import {Fragment, memo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  BURST_COUNT,
  createBurstStars,
  createFlashStar,
  getBurstFrame,
  type BurstPart,
} from '../../../domain/concert/effects/bursts';
import {getFrameStyle, PARTICLE_STYLE} from './bannerStyles';
import {StarSprite} from './StarSprite';
import type {Scene} from './useScene';

interface BurstViewProps {
  index: number;
  part: BurstPart;
  scene: Scene;
}

function BurstView({index, part, scene}: BurstViewProps) {
  const {options, palette} = scene;
  const {timeMs, beats} = scene.clock;
  const animatedStyle = useAnimatedStyle(() =>
    getFrameStyle(
      getBurstFrame(index, part, options, timeMs.get(), beats.get()),
    ),
  );
  const stars =
    part === 'disc'
      ? createBurstStars(index, options.viewport)
      : [createFlashStar(index, options.viewport)];

  return (
    <Animated.View style={[PARTICLE_STYLE, animatedStyle]}>
      <StarSprite stars={stars} palette={palette} />
    </Animated.View>
  );
}

export const Bursts = memo(({scene}: {scene: Scene}) =>
  Array.from({length: BURST_COUNT}, (_, index) => (
    <Fragment key={index}>
      <BurstView index={index} part="disc" scene={scene} />
      <BurstView index={index} part="flash" scene={scene} />
    </Fragment>
  )),
);
