import type {Banner} from '../banner';
import {getWavePhaseIndex} from '../effects/wave';
import type {Point, Viewport} from '../viewport';
import {orderVisually} from './bidi';
import {fitText} from './fitText';
import {canMergeSegments} from './segments';
import {sumWidthsEm, type MeasuredSegment} from './textMetrics';
import type {Line} from './wrapLines';

/** The content of one text view. Its point is its centre in the centred block. */
export interface TextRun extends Point {
  text: string;
  width: number;
  isEmoji: boolean;
  /** The `position` argument of `getColorAt`. */
  colorPosition: number;
  wavePhaseIndex: number;
}

export interface TextLayout {
  runs: TextRun[];
  fontSize: number;
  width: number;
  height: number;
}

/** With more segments than this on screen, neighbours share a text view. */
const TARGET_VISIBLE_RUN_COUNT = 40;
/** A long line passes through its colours once in this many viewport widths. */
const MAX_COLOR_SPAN_VIEWPORTS = 1.2;

function mergeSegments(line: Line, maxRunLength: number): Line {
  const runs: Line[] = [];
  line.forEach((segment, index) => {
    const run = runs.at(-1);
    if (
      run !== undefined &&
      run.length < maxRunLength &&
      canMergeSegments(line[index - 1], segment)
    ) {
      run.push(segment);
    } else {
      runs.push([segment]);
    }
  });
  return runs.map(run => ({
    ...run[0],
    text: run.map(({text}) => text).join(''),
    widthEm: sumWidthsEm(run) - run[0].kerningEm,
  }));
}

/** Spreads the colours over the letters alone, because emoji keep their own. */
function addColorPositions(
  runs: Omit<TextRun, 'colorPosition'>[],
  maxSpan: number,
): TextRun[] {
  const letterRuns = runs.filter(({isEmoji}) => !isEmoji);
  const centersX = (letterRuns.length > 1 ? letterRuns : runs).map(({x}) => x);
  const startX = Math.min(...centersX);
  const span = Math.min(Math.max(...centersX) - startX, maxSpan);
  return runs.map(run => ({
    ...run,
    colorPosition: span > 0 ? Math.abs(run.x - startX) / span : 0,
  }));
}

/** Positions the banner's text as a block of centred lines. */
export function layoutText(
  segments: MeasuredSegment[],
  banner: Banner,
  viewport: Viewport,
): TextLayout {
  const {lines, fontSize, lineHeight} = fitText(segments, banner, viewport);
  const width = Math.max(0, ...lines.map(sumWidthsEm)) * fontSize;
  const height = lines.length * lineHeight;
  const visibleCount =
    segments.length *
    Math.min(1, viewport.width / width, viewport.height / height);
  const maxRunLength = Math.ceil(visibleCount / TARGET_VISIBLE_RUN_COUNT);

  const runs = lines.flatMap((line, lineIndex) => {
    const lineRuns = orderVisually(mergeSegments(line, maxRunLength));
    let rightEdgeEm = -sumWidthsEm(line) / 2;
    return lineRuns.map(({text, kind, widthEm, kerningEm}, runIndex) => {
      rightEdgeEm += kerningEm + widthEm;
      return {
        text,
        x: (rightEdgeEm - widthEm / 2) * fontSize,
        y: (lineIndex + 0.5) * lineHeight - height / 2,
        width: widthEm * fontSize,
        isEmoji: kind === 'emoji',
        wavePhaseIndex:
          banner.effect === 'wave'
            ? getWavePhaseIndex(runIndex, lineRuns.length)
            : 0,
      };
    });
  });

  return {
    runs: addColorPositions(
      runs.filter(({text}) => text !== ' '),
      viewport.width * MAX_COLOR_SPAN_VIEWPORTS,
    ),
    fontSize,
    width,
    height,
  };
}
