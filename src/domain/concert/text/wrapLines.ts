import {sumWidthsEm, type MeasuredSegment} from './textMetrics';

/** Segments that stay on one line. A space is a word of its own. */
type Word = MeasuredSegment[];
export type Line = MeasuredSegment[];

/** About 17 capitals. A wider word can break between any two segments. */
const MAX_WORD_WIDTH_EM = 12;

function isWordPart({kind}: MeasuredSegment): boolean {
  return kind === 'letter' || kind === 'joined';
}

export function splitWords(segments: MeasuredSegment[]): Word[] {
  const words: Word[] = [];
  segments.forEach((segment, index) => {
    if (index > 0 && isWordPart(segments[index - 1]) && isWordPart(segment)) {
      words[words.length - 1].push(segment);
    } else {
      words.push([segment]);
    }
  });
  return words.flatMap(word =>
    sumWidthsEm(word) > MAX_WORD_WIDTH_EM
      ? word.map(segment => [segment])
      : [word],
  );
}

/** Fills lines greedily, dropping the space at each break. */
export function wrapLines(words: Word[], maxWidthEm: number): Line[] {
  const lines: Line[] = [];
  let lineWidthEm = 0;
  for (const word of words) {
    const wordWidthEm = sumWidthsEm(word);
    const overflows =
      word[0].kind !== 'space' && lineWidthEm + wordWidthEm > maxWidthEm;
    if (lines.length === 0 || overflows) {
      lines.push([]);
      lineWidthEm = 0;
    }
    lines[lines.length - 1].push(...word);
    lineWidthEm += wordWidthEm;
  }
  return lines.map(line =>
    line.at(-1)?.kind === 'space' ? line.slice(0, -1) : line,
  );
}
