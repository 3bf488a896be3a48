import {splitGraphemes} from 'unicode-segmenter/grapheme';

export const MAX_MESSAGE_LENGTH = 60;

/** Latin letters that Unicode does not decompose into A–Z. */
const TRANSLITERATIONS = new Map([
  ['Æ', 'AE'],
  ['Đ', 'D'],
  ['Ł', 'L'],
  ['Ø', 'O'],
  ['Œ', 'OE'],
]);

interface NormalizedMorseText {
  /** A–Z and 0–9, with single spaces between words. */
  text: string;
  /** Each dropped character once, in order of appearance. */
  unsupportedCharacters: string[];
}

function toBaseLetters(grapheme: string): string {
  const letters = grapheme
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase();
  return TRANSLITERATIONS.get(letters) ?? letters;
}

export function normalizeMorseText(typedText: string): NormalizedMorseText {
  const unsupportedCharacters = new Set<string>();
  let text = '';
  for (const grapheme of splitGraphemes(typedText)) {
    const letters = toBaseLetters(grapheme);
    if (/^[A-Z0-9\s]+$/.test(letters)) {
      text += letters;
    } else {
      unsupportedCharacters.add(grapheme);
    }
  }
  return {
    text: text.trim().replace(/\s+/g, ' '),
    unsupportedCharacters: [...unsupportedCharacters],
  };
}
