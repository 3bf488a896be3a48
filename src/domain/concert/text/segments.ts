import {splitGraphemes} from '../../text/graphemes';
import {isBlankText, MAX_TEXT_GRAPHEMES} from '../banner';
import {mirrorBracket, resolveBidiLevels} from './bidi';

/** The smallest part of a text that can be drawn alone without changing shape. */
export interface Segment {
  text: string;
  /** `joined` is a word in a script whose letters connect. */
  kind: 'letter' | 'joined' | 'ideograph' | 'emoji' | 'space';
  bidiLevel: number;
}

const MAX_JOINED_GRAPHEMES = 10;
const ZERO_WIDTH_JOINER = '\u200d';

const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u20e3/u;
/** Arabic without its digits, Syriac, N'Ko and Mongolian. */
const CURSIVE_PATTERN =
  /^[\u0620-\u064a\u066e-\u06ef\u06fa-\u077f\u07ca-\u08ff\u1820-\u18af]/;
/** Devanagari to Sinhala, Tibetan, Myanmar and Khmer. */
const BRAHMIC_PATTERN = /^[\u0904-\u0dff\u0f00-\u109f\u1780-\u17ff]/;
/** Kana and Han, which can wrap between any two characters. */
const IDEOGRAPH_PATTERN = /^[\u3040-\u30ff\u3400-\u9fff]/;

function classifyGrapheme(grapheme: string): Segment['kind'] {
  if (isBlankText(grapheme)) {
    return 'space';
  }
  if (EMOJI_PATTERN.test(grapheme)) {
    return 'emoji';
  }
  if (CURSIVE_PATTERN.test(grapheme) || BRAHMIC_PATTERN.test(grapheme)) {
    return 'joined';
  }
  return IDEOGRAPH_PATTERN.test(grapheme) ? 'ideograph' : 'letter';
}

/** False for format characters, such as a soft hyphen or a direction mark. */
function hasWidth(grapheme: string): boolean {
  return /\s/.test(grapheme) || !isBlankText(grapheme);
}

/** Splits `text` in reading order, and trims and collapses its white space. */
export function splitSegments(text: string): Segment[] {
  const graphemes = splitGraphemes(text, MAX_TEXT_GRAPHEMES).filter(hasWidth);
  const parts: Omit<Segment, 'bidiLevel'>[] = [];
  let joinedCount = 0;

  for (const grapheme of graphemes) {
    const kind = classifyGrapheme(grapheme);
    const previous = parts.at(-1);
    if (kind === 'space') {
      if (previous !== undefined && previous.kind !== 'space') {
        parts.push({text: ' ', kind});
      }
    } else if (kind !== 'joined' || previous?.kind !== 'joined') {
      parts.push({text: grapheme, kind});
    } else if (joinedCount % MAX_JOINED_GRAPHEMES !== 0) {
      previous.text += grapheme;
    } else {
      // A joiner on each side of the cut keeps the letters' connected forms.
      const joiner = CURSIVE_PATTERN.test(grapheme) ? ZERO_WIDTH_JOINER : '';
      previous.text += joiner;
      parts.push({text: joiner + grapheme, kind});
    }
    joinedCount = kind === 'joined' ? joinedCount + 1 : 0;
  }
  if (parts.at(-1)?.kind === 'space') {
    parts.pop();
  }

  const levels = resolveBidiLevels(parts.map(part => part.text));
  return parts.map((part, index) => ({
    text: levels[index] === 1 ? mirrorBracket(part.text) : part.text,
    kind: part.kind,
    bidiLevel: levels[index],
  }));
}

/** True if one text view can hold both segments without reordering them. */
export function canMergeSegments(left: Segment, right: Segment): boolean {
  return [left, right].every(
    ({kind, bidiLevel}) =>
      (kind === 'letter' || kind === 'ideograph') && bidiLevel === 0,
  );
}
