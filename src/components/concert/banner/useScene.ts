import {useMemo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Banner} from '../../../domain/concert/banner';
import {getStarPalette} from '../../../domain/concert/colors';
import type {EffectOptions} from '../../../domain/concert/effects/sprites';
import {
  getScrollDirection,
  type ScrollTrack,
} from '../../../domain/concert/scrollTrack';
import type {TextLayout} from '../../../domain/concert/text/layoutText';
import type {Viewport} from '../../../domain/concert/viewport';
import {useAccessibility} from '../../../hooks/useAccessibility';
import type {BannerClock} from '../../../hooks/useBannerClock';

/** What the layers of a banner share. Editing the text does not change it. */
export interface Scene {
  clock: BannerClock;
  options: EffectOptions;
  palette: string[];
}

/** What the layers that move with the text share. */
export interface TextScene extends Scene {
  banner: Banner;
  layout: TextLayout;
  track: ScrollTrack;
  distance: SharedValue<number>;
}

const REDUCED_MOTION_INTENSITY_RATIO = 0.2;

export function useScene(
  banner: Banner,
  clock: BannerClock,
  viewport: Viewport,
): Scene {
  const {colorMode, colors, effectIntensity} = banner;
  const {isMotionReduced} = useAccessibility();
  const intensity =
    effectIntensity * (isMotionReduced ? REDUCED_MOTION_INTENSITY_RATIO : 1);
  const direction = getScrollDirection(banner);
  const palette = useMemo(
    () => getStarPalette({colorMode, colors}),
    [colorMode, colors],
  );

  return useMemo(
    () => ({clock, options: {viewport, direction, intensity}, palette}),
    [clock, viewport, direction, intensity, palette],
  );
}
