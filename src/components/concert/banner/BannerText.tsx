import {useMemo} from 'react';
import type {Banner} from '../../../domain/concert/banner';
import type {ColorScheme} from '../../../domain/concert/colors';
import {getBloomLayout} from '../../../domain/concert/effects/bloom';
import {
  getMountedGroups,
  getStepLength,
} from '../../../domain/concert/runGroups';
import {createScrollTrack} from '../../../domain/concert/scrollTrack';
import type {TextLayout} from '../../../domain/concert/text/layoutText';
import {useFrameAccumulator} from '../../../hooks/useFrameAccumulator';
import {useStepIndex} from '../../../hooks/useStepIndex';
import {fixedColors} from '../../../theme/tokens';
import {BloomSprite} from './BloomSprite';
import {ColorLayer} from './ColorLayer';
import {Glints} from './Glints';
import {PulseLayers} from './PulseLayers';
import {RunLayer} from './RunLayer';
import {GlowSprite, GlyphSprite} from './TextSprite';
import type {Scene} from './useScene';

const HIGHLIGHT_SCHEME: ColorScheme = {
  colorMode: 'solid',
  colors: [fixedColors.white],
};

interface BannerTextProps {
  banner: Banner;
  layout: TextLayout;
  scene: Scene;
  rainbowStepIndex: number;
  hasGlints: boolean;
}

/** Scrolls the text from its start. It renders once per step, not per frame. */
export function BannerText({
  banner,
  layout,
  scene: baseScene,
  rainbowStepIndex,
  hasGlints,
}: BannerTextProps) {
  const {clock, options} = baseScene;
  const track = useMemo(
    () => createScrollTrack(banner, layout, options.viewport),
    [banner, layout, options.viewport],
  );
  const distance = useFrameAccumulator(clock.isRunning, track.pointsPerMs);
  const scene = useMemo(
    () => ({...baseScene, banner, layout, track, distance}),
    [baseScene, banner, layout, track, distance],
  );
  const stepIndex = useStepIndex(distance, getStepLength(track));
  const groups = useMemo(
    () => getMountedGroups(layout, track, stepIndex),
    [layout, track, stepIndex],
  );
  const bloomLayout = useMemo(
    () => (banner.effect === 'pulse' ? getBloomLayout(layout) : null),
    [banner.effect, layout],
  );

  const layerProps = {scene, groups, rainbowStepIndex};
  const glow = <ColorLayer {...layerProps} sprite={GlowSprite} />;
  const glyphs = <ColorLayer {...layerProps} sprite={GlyphSprite} isOpaque />;

  if (bloomLayout === null) {
    return (
      <>
        {glow}
        {glyphs}
        {hasGlints && <Glints scene={scene} />}
      </>
    );
  }
  return (
    <PulseLayers
      scene={scene}
      bloom={
        <ColorLayer
          {...layerProps}
          groups={getMountedGroups(bloomLayout, track, stepIndex)}
          sprite={BloomSprite}
        />
      }
      glow={glow}
      glyphs={glyphs}
      highlight={
        <RunLayer
          scene={scene}
          groups={groups}
          sprite={GlyphSprite}
          colorScheme={HIGHLIGHT_SCHEME}
        />
      }
    />
  );
}
