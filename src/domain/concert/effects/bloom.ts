import type {TextLayout, TextRun} from '../text/layoutText';

const DIAMETER_EM = 3.2;
const SINGLE_LINE_SPACING_EM = 0.6;
/** Wider, because the blooms of neighbouring lines add up. */
const MULTILINE_SPACING_EM = 1.05;

export function getBloomDiameter(fontSize: number): number {
  return fontSize * DIAMETER_EM;
}

/** Keeps the runs that are far enough apart for their blooms to overlap evenly. */
export function getBloomLayout(layout: TextLayout): TextLayout {
  const isSingleLine = layout.runs.every(({y}) => y === layout.runs[0].y);
  const spacingEm = isSingleLine
    ? SINGLE_LINE_SPACING_EM
    : MULTILINE_SPACING_EM;
  const runs: TextRun[] = [];
  for (const run of layout.runs) {
    const previous = runs.at(-1);
    if (
      previous?.y !== run.y ||
      run.x - previous.x >= spacingEm * layout.fontSize
    ) {
      runs.push(run);
    }
  }
  return {...layout, runs};
}
