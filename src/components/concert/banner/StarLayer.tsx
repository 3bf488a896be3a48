import {memo, useMemo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Star} from '../../../domain/concert/effects/sprites';
import {
  createStarGroups,
  getStarFrame,
  type StarDepth,
  type StarGroup,
} from '../../../domain/concert/effects/starField';
import type {Scene} from './useScene';
import {getFrameStyle, PARTICLE_STYLE} from './bannerStyles';
import {StarSprite} from './StarSprite';

/** A group's stars are far apart, so each has its own small bitmap. */
const StarSprites = memo(
  ({stars, palette}: {stars: Star[]; palette: string[]}) =>
    stars.map((star, index) => (
      <StarSprite key={index} stars={[star]} palette={palette} />
    )),
);

function StarGroupView({group, scene}: {group: StarGroup; scene: Scene}) {
  const {options, palette} = scene;
  const {timeMs, beats} = scene.clock;
  const animatedStyle = useAnimatedStyle(() =>
    getFrameStyle(getStarFrame(group, options, timeMs.get(), beats.get())),
  );

  return (
    <Animated.View testID="star-group" style={[PARTICLE_STYLE, animatedStyle]}>
      <StarSprites stars={group.stars} palette={palette} />
    </Animated.View>
  );
}

export const StarLayer = memo(
  ({depth, scene}: {depth: StarDepth; scene: Scene}) => {
    const {viewport} = scene.options;
    const groups = useMemo(
      () => createStarGroups(depth, viewport),
      [depth, viewport],
    );
    return groups.map(group => (
      <StarGroupView key={group.seed} group={group} scene={scene} />
    ));
  },
);
