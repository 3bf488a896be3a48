import {orderVisually} from '../../../src/domain/concert/text/bidi';
import {splitSegments} from '../../../src/domain/concert/text/segments';
import {
  applyTextWidths,
  listTextsToMeasure,
} from '../../../src/domain/concert/text/textMetrics';

it.each([
  ['Latin by letter', 'HI 🎉', ['H', 'I', ' ', '🎉']],
  ['white space to one space', '  A \n\t B ', ['A', ' ', 'B']],
  ['format characters away', 'A\u00adB\u200f', ['A', 'B']],
  ['Devanagari by word', 'नमस्ते जी', ['नमस्ते', ' ', 'जी']],
  [
    'a long Arabic word with joiners',
    'ب'.repeat(12),
    [`${'ب'.repeat(10)}\u200d`, '\u200dبب'],
  ],
])('splits %s', (_, text, expectedTexts) => {
  expect(splitSegments(text).map(segment => segment.text)).toEqual(
    expectedTexts,
  );
});

const [ALEF, BET, GIMEL] = 'אבג';

it.each([
  ['Hebrew', `${ALEF}${BET} ${GIMEL}!`, `!${GIMEL} ${BET}${ALEF}`],
  ['Hebrew inside Latin', `A ${ALEF} ${BET} B`, `A ${BET} ${ALEF} B`],
  ['Latin inside Hebrew', `${ALEF} AB C ${BET}`, `${BET} AB C ${ALEF}`],
  ['a time inside Hebrew', `${ALEF} 10:30 ${BET}`, `${BET} 10:30 ${ALEF}`],
  ['brackets inside Hebrew', `${ALEF} (${BET})`, `(${BET}) ${ALEF}`],
  ['an emoji after Hebrew', `${ALEF} 🎉`, `🎉 ${ALEF}`],
])('orders %s from left to right', (_, text, expectedOrder) => {
  const segments = orderVisually(splitSegments(text));

  expect(segments.map(segment => segment.text).join('')).toBe(expectedOrder);
});

it('measures each letter and each adjacent pair once', () => {
  expect(listTextsToMeasure(splitSegments('AVA A🎉'))).toEqual([
    'A',
    'V',
    'AV',
    'VA',
    '🎉',
  ]);
});

it.each([
  ['kerning', 1.5, -0.1],
  ['no kerning for a ligature', 1, 0],
])(
  'derives %s from the width of a pair',
  (_, pairWidthEm, expectedKerningEm) => {
    const widths = new Map(Object.entries({A: 0.8, V: 0.8, AV: pairWidthEm}));

    expect(
      applyTextWidths(splitSegments('AV'), widths)[1].kerningEm,
    ).toBeCloseTo(expectedKerningEm);
  },
);
