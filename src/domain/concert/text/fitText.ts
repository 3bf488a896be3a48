import type {Banner} from '../banner';
import {getPeakScale} from '../effects/pulse';
import {getWaveAmplitudeEm} from '../effects/wave';
import {getViewportScale, type Viewport} from '../viewport';
import {sumWidthsEm, type MeasuredSegment} from './textMetrics';
import {splitWords, wrapLines, type Line} from './wrapLines';

interface FittedText {
  lines: Line[];
  fontSize: number;
  lineHeight: number;
}

/** Holds accents, descenders and emoji. */
const LINE_HEIGHT_EM = 1.2;
const LINE_SPACING_EM = 1.14;
/** Keeps wrapped lines clear of a landscape phone's camera cutout. */
const USABLE_WIDTH_FRACTION = 0.88;
const FONT_SIZE_SEARCH_RATIO = 0.97;

/** Chooses the font size and line breaks, leaving room for the effect's peak. */
export function fitText(
  segments: MeasuredSegment[],
  banner: Banner,
  viewport: Viewport,
): FittedText {
  const {effect, effectIntensity, direction, isStatic} = banner;
  const peakScale = effect === 'pulse' ? getPeakScale(effectIntensity) : 1;
  const amplitudeEm = getWaveAmplitudeEm(effect, effectIntensity);
  const lineHeightEm = LINE_SPACING_EM + amplitudeEm / 2;
  const isWrapped = isStatic || direction === 'up' || direction === 'down';
  const maxWidth = isWrapped
    ? (viewport.width * USABLE_WIDTH_FRACTION) / peakScale
    : Infinity;
  const maxHeight = viewport.height / peakScale;
  const getHeightEm = (lineCount: number) =>
    LINE_HEIGHT_EM + 2 * amplitudeEm + (lineCount - 1) * lineHeightEm;

  const words = splitWords(segments);
  let fontSize = Math.min(
    isStatic ? Infinity : banner.fontSize * getViewportScale(viewport),
    maxHeight / getHeightEm(1),
    maxWidth / Math.max(1, ...words.map(sumWidthsEm)),
  );
  let lines = wrapLines(words, maxWidth / fontSize);
  while (isStatic && getHeightEm(lines.length) > maxHeight / fontSize) {
    fontSize *= FONT_SIZE_SEARCH_RATIO;
    lines = wrapLines(words, maxWidth / fontSize);
  }
  return {lines, fontSize, lineHeight: lineHeightEm * fontSize};
}
