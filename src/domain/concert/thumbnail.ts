import {truncateGraphemes} from '../text/graphemes';
import type {Banner} from './banner';
import {NO_BEATS} from './effects/beats';
import type {Range} from './effects/easing';
import type {Star} from './effects/sprites';
import {scatterStars} from './effects/starField';
import {getWaveAmplitudeEm, getWaveOffset} from './effects/wave';
import type {TextRun} from './text/layoutText';
import type {Point, Viewport} from './viewport';

const MAX_GRAPHEMES = 24;
const TEXT_HEIGHT_FRACTION = 0.58;
const STAR_COUNT = 14;
const STAR_RADIUS_RANGE: Range = [5, 17];

/** Returns `banner` as still text, shortened so that it stays legible. */
export function getThumbnailBanner(banner: Banner): Banner {
  const text = banner.text.trim();
  const prefix = truncateGraphemes(text, MAX_GRAPHEMES);
  return {
    ...banner,
    text: prefix === text ? text : `${prefix.trim()}…`,
    isStatic: true,
  };
}

export function getThumbnailTextArea({width, height}: Viewport): Viewport {
  return {width, height: height * TEXT_HEIGHT_FRACTION};
}

/** Returns the position of `run` in the first frame of the banner's effect. */
export function getThumbnailPoint(
  {x, y, wavePhaseIndex}: TextRun,
  {effect, effectIntensity}: Banner,
  fontSize: number,
): Point {
  const amplitude = getWaveAmplitudeEm(effect, effectIntensity) * fontSize;
  return {x, y: y + amplitude * getWaveOffset(0, wavePhaseIndex, NO_BEATS)};
}

export function createThumbnailStars({text}: Banner, size: Viewport): Star[] {
  return scatterStars(text.length, STAR_COUNT, size, STAR_RADIUS_RANGE);
}
