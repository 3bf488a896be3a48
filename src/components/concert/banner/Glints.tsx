import {memo} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {
  getGlintAnchors,
  getGlintFrame,
  GLINT_COUNT,
  GLINT_RADIUS_EM,
  type GlintOptions,
} from '../../../domain/concert/effects/glints';
import {fixedColors} from '../../../theme/tokens';
import {getFrameStyle, PARTICLE_STYLE} from './bannerStyles';
import {StarSprite} from './StarSprite';
import type {TextScene} from './useScene';

interface GlintProps {
  index: number;
  options: GlintOptions;
  scene: TextScene;
}

function Glint({index, options, scene}: GlintProps) {
  const {distance, layout} = scene;
  const {timeMs} = scene.clock;
  const animatedStyle = useAnimatedStyle(() =>
    getFrameStyle(getGlintFrame(index, options, timeMs.get(), distance.get())),
  );
  const radius = layout.fontSize * GLINT_RADIUS_EM;

  return (
    <Animated.View style={[PARTICLE_STYLE, animatedStyle]}>
      <StarSprite
        stars={[{x: 0, y: 0, radius, colorIndex: 0}]}
        palette={[fixedColors.white]}
      />
    </Animated.View>
  );
}

export const Glints = memo(({scene}: {scene: TextScene}) => {
  const options = {
    ...scene.options,
    track: scene.track,
    anchors: getGlintAnchors(scene.layout),
  };
  return Array.from({length: GLINT_COUNT}, (_, index) => (
    <Glint key={index} index={index} options={options} scene={scene} />
  ));
});
