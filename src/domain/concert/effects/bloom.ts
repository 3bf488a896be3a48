import type {TextLayout, TextRun} from '../text/layoutText';

const DIAMETER_EM = 3.4;
const SINGLE_LINE_SPACING_EM = 0.6;
const MULTILINE_SPACING_EM = 1.5;

export function getBloomDiameter(fontSize: number): number {
  return fontSize * DIAMETER_EM;
}

/** Keeps the runs that are far enough apart for their blooms to overlap evenly. */
export function getBloomLayout(layout: TextLayout): TextLayout {
  const isSingleLine = layout.runs.every(({y}) => y === layout.runs[0].y);
  const minSpacing =
    layout.fontSize *
    (isSingleLine ? SINGLE_LINE_SPACING_EM : MULTILINE_SPACING_EM);
  const runs: TextRun[] = [];
  for (const run of layout.runs) {
    if (
      runs.every(({x, y}) => Math.hypot(x - run.x, y - run.y) >= minSpacing)
    ) {
      runs.push(run);
    }
  }
  return {...layout, runs};
}
