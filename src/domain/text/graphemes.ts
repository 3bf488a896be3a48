import {graphemeSegments} from 'unicode-segmenter/grapheme';

/**
 * Returns the first `maxCount` whole graphemes of `text`. The cost depends on
 * `maxCount`, not on the length of `text`.
 */
export function truncateGraphemes(text: string, maxCount: number): string {
  let graphemeCount = 0;
  for (const {index} of graphemeSegments(text)) {
    if (graphemeCount === maxCount) {
      return text.slice(0, index);
    }
    graphemeCount += 1;
  }
  return text;
}
