/** The implicit rules of the Unicode Bidirectional Algorithm (UAX #9), per segment. */

type BidiClass = 'ltr' | 'rtl' | 'number' | 'neutral';

const DIGIT_PATTERN = /^[0-9\u0660-\u0669\u06f0-\u06f9]/;
const NUMBER_SEPARATOR_PATTERN = /^[.,:/\u066b\u066c-]$/;
const NUMBER_AFFIX_PATTERN = /^[#$%°£€]$/;
const RTL_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER_PATTERN = /\p{L}/u;
/** Each bracket is adjacent to its mirror image. */
const BRACKETS = [...'()[]{}<>«»'];

function classifyText(text: string, index: number, texts: string[]): BidiClass {
  const adjacentDigitCount = [texts[index - 1], texts[index + 1]].filter(
    (neighbor = '') => DIGIT_PATTERN.test(neighbor),
  ).length;
  if (
    DIGIT_PATTERN.test(text) ||
    (NUMBER_SEPARATOR_PATTERN.test(text) && adjacentDigitCount === 2) ||
    (NUMBER_AFFIX_PATTERN.test(text) && adjacentDigitCount > 0)
  ) {
    return 'number';
  }
  if (RTL_PATTERN.test(text)) {
    return 'rtl';
  }
  return LETTER_PATTERN.test(text) ? 'ltr' : 'neutral';
}

const isStrong = (bidiClass: BidiClass) =>
  bidiClass === 'ltr' || bidiClass === 'rtl';

/** Returns the embedding level of each of `texts`. Odd levels are right-to-left. */
export function resolveBidiLevels(texts: string[]): number[] {
  const classes = texts.map(classifyText);
  const baseDirection = classes.find(isStrong) ?? 'ltr';
  const ltrLevel = baseDirection === 'rtl' ? 2 : 0;
  let precedingDirection = baseDirection;

  return classes.map((bidiClass, index) => {
    if (bidiClass === 'number') {
      return precedingDirection === 'rtl' ? 2 : ltrLevel;
    }
    if (isStrong(bidiClass)) {
      precedingDirection = bidiClass;
    }
    const nextClass = classes.slice(index).find(other => other !== 'neutral');
    const continuesRun =
      nextClass === precedingDirection || nextClass === 'number';
    const direction = continuesRun ? precedingDirection : baseDirection;
    return direction === 'rtl' ? 1 : ltrLevel;
  });
}

/** Returns the opposite bracket for a bracket, and any other `text` unchanged. */
export function mirrorBracket(text: string): string {
  const index = BRACKETS.indexOf(text);
  return index === -1 ? text : BRACKETS[index ^ 1];
}

function reverseRuns<Item extends {bidiLevel: number}>(
  items: Item[],
  minLevel: number,
): Item[] {
  const result: Item[] = [];
  let runStartIndex = 0;
  for (const item of items) {
    if (item.bidiLevel >= minLevel) {
      result.splice(runStartIndex, 0, item);
    } else {
      result.push(item);
      runStartIndex = result.length;
    }
  }
  return result;
}

/** Reorders one line from reading order to left-to-right screen order. */
export function orderVisually<Item extends {bidiLevel: number}>(
  line: Item[],
): Item[] {
  return reverseRuns(reverseRuns(line, 2), 1);
}
