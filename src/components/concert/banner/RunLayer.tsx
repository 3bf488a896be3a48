import {memo, type ComponentType, type ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getColorAt, type ColorScheme} from '../../../domain/concert/colors';
import {
  getWaveAmplitudeEm,
  getWaveOffset,
} from '../../../domain/concert/effects/wave';
import type {RunGroup} from '../../../domain/concert/runGroups';
import {LAYER_STYLE} from './bannerStyles';
import type {RunSpriteProps} from './TextSprite';
import type {TextScene} from './useScene';

export interface RunLayerProps {
  scene: TextScene;
  groups: RunGroup[];
  sprite: ComponentType<RunSpriteProps>;
  /** Replaces the banner's colours. */
  colorScheme?: ColorScheme;
  hueShiftDeg?: number;
}

interface RunGroupViewProps {
  scene: TextScene;
  group: RunGroup;
  children: ReactNode;
}

function RunGroupView({scene, group, children}: RunGroupViewProps) {
  const {banner, distance, layout} = scene;
  const {direction, intensity} = scene.options;
  const {timeMs, beats} = scene.clock;
  const {originDistance, wavePhaseIndex} = group;
  const amplitude =
    getWaveAmplitudeEm(banner.effect, intensity) * layout.fontSize;

  const animatedStyle = useAnimatedStyle(() => {
    const offset = distance.get() - originDistance;
    const waveOffset =
      amplitude * getWaveOffset(timeMs.get(), wavePhaseIndex, beats.get());
    return {
      transform: [
        {translateX: offset * direction.x},
        {translateY: offset * direction.y + waveOffset},
      ],
    };
  });

  return (
    <Animated.View style={[LAYER_STYLE, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** Draws one sprite for each mounted run, and moves them along the track. */
export const RunLayer = memo(
  ({
    scene,
    groups,
    sprite: RunSprite,
    colorScheme = scene.banner,
    hueShiftDeg,
  }: RunLayerProps) =>
    groups.map(group => (
      <RunGroupView key={group.key} scene={scene} group={group}>
        {group.members.map(({key, run, x, y}) => (
          <RunSprite
            key={key}
            run={run}
            x={x}
            y={y}
            color={getColorAt(colorScheme, run.colorPosition, hueShiftDeg)}
            fontSize={scene.layout.fontSize}
          />
        ))}
      </RunGroupView>
    )),
);
