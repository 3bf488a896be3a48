import {graphemeSegments} from 'unicode-segmenter/grapheme';

/** In UTF-16 code units. The longest standard emoji has 15. */
export const MAX_GRAPHEME_LENGTH = 32;

/**
 * Returns the first `maxCount` graphemes of `text`, at a cost that does not depend
 * on its length. An overlong grapheme is reduced to its first code point.
 */
export function splitGraphemes(text: string, maxCount: number): string[] {
  const maxLength = maxCount * MAX_GRAPHEME_LENGTH;
  const scannedText = text.slice(0, maxLength + MAX_GRAPHEME_LENGTH);
  const graphemes: string[] = [];
  for (const {segment, index} of graphemeSegments(scannedText)) {
    if (graphemes.length === maxCount || index >= maxLength) {
      break;
    }
    const [firstCodePoint] = segment;
    graphemes.push(
      segment.length > MAX_GRAPHEME_LENGTH ? firstCodePoint : segment,
    );
  }
  return graphemes;
}

export function truncateGraphemes(text: string, maxCount: number): string {
  return splitGraphemes(text, maxCount).join('');
}

/**
 * Limits `editedText` to `maxCount` graphemes. An insertion into `previousText`
 * loses its own excess, so that the text after the caret is kept.
 */
export function limitEdit(
  previousText: string,
  editedText: string,
  maxCount: number,
): string {
  const edited = splitGraphemes(editedText, maxCount + 1);
  if (edited.length <= maxCount) {
    return edited.join('');
  }
  const previous = splitGraphemes(previousText, maxCount);
  const editIndex = previous.findIndex((item, index) => item !== edited[index]);
  const suffix = editIndex === -1 ? [] : previous.slice(editIndex);
  const keptSuffix = editedText.endsWith(suffix.join('')) ? suffix : [];
  const keptPrefix = edited.slice(0, maxCount - keptSuffix.length);
  return [...keptPrefix, ...keptSuffix].join('');
}
