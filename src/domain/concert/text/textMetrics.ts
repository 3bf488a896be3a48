import {canMergeSegments, type Segment} from './segments';

/** Measured widths in em, by text. An absent text has not been measured. */
export type TextWidths = ReadonlyMap<string, number | undefined>;

export interface MeasuredSegment extends Segment {
  widthEm: number;
  /** The adjustment of the space before this segment; zero or negative. */
  kerningEm: number;
}

const ESTIMATED_WIDTHS_EM = {
  letter: 0.7,
  joined: 2.5,
  ideograph: 1,
  emoji: 1.25,
};
/** Not measured, because platforms differ in how they trim a lone space. */
const SPACE_WIDTH_EM = 0.3;
/** A smaller difference is rounding error, and a larger one is a ligature. */
const MIN_KERNING_EM = 0.015;
const MAX_KERNING_EM = 0.16;

function getKerningPair(segments: Segment[], index: number): string | null {
  return index > 0 && canMergeSegments(segments[index - 1], segments[index])
    ? segments[index - 1].text + segments[index].text
    : null;
}

/** Returns each distinct segment, and each pair of letters for its kerning. */
export function listTextsToMeasure(segments: Segment[]): string[] {
  const texts = segments.flatMap(({text, kind}, index) =>
    kind === 'space' ? [] : [text, getKerningPair(segments, index) ?? text],
  );
  return [...new Set(texts)];
}

/** Adds widths to `segments`, estimating those that `widths` lacks. */
export function applyTextWidths(
  segments: Segment[],
  widths: TextWidths,
): MeasuredSegment[] {
  const widthsEm = segments.map(({text, kind}) =>
    kind === 'space'
      ? SPACE_WIDTH_EM
      : (widths.get(text) ?? ESTIMATED_WIDTHS_EM[kind]),
  );

  function getKerningEm(index: number): number {
    const pair = getKerningPair(segments, index);
    const pairWidthEm = pair === null ? undefined : widths.get(pair);
    if (pairWidthEm === undefined) {
      return 0;
    }
    const overlapEm = widthsEm[index - 1] + widthsEm[index] - pairWidthEm;
    const isKerned = overlapEm > MIN_KERNING_EM && overlapEm < MAX_KERNING_EM;
    return isKerned ? -overlapEm : 0;
  }

  return segments.map((segment, index) => ({
    ...segment,
    widthEm: widthsEm[index],
    kerningEm: getKerningEm(index),
  }));
}

export function sumWidthsEm(segments: MeasuredSegment[]): number {
  return segments.reduce(
    (sum, {widthEm, kerningEm}) => sum + widthEm + kerningEm,
    0,
  );
}
