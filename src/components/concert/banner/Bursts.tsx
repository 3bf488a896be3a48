import {memo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  BURST_COUNT,
  createBurstStars,
  getBurstFrame,
} from '../../../domain/concert/effects/bursts';
import {getFrameStyle, PARTICLE_STYLE} from './bannerStyles';
import {StarSprite} from './StarSprite';
import type {Scene} from './useScene';

function Burst({index, scene}: {index: number; scene: Scene}) {
  const {options, palette} = scene;
  const {timeMs, beats} = scene.clock;
  const animatedStyle = useAnimatedStyle(() =>
    getFrameStyle(getBurstFrame(index, options, timeMs.get(), beats.get())),
  );

  return (
    <Animated.View testID="star-burst" style={[PARTICLE_STYLE, animatedStyle]}>
      <StarSprite
        stars={createBurstStars(index, options.viewport)}
        palette={palette}
      />
    </Animated.View>
  );
}

export const Bursts = memo(({scene}: {scene: Scene}) =>
  Array.from({length: BURST_COUNT}, (_, index) => (
    <Burst key={index} index={index} scene={scene} />
  )),
);
