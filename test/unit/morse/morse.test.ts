import fc from 'fast-check';
import {encodeMorse} from '../../../src/domain/morse/encodeMorse';
import {normalizeMorseText} from '../../../src/domain/morse/normalizeMorseText';

/** The Morse tree in breadth-first order: a dot goes left and a dash goes right. */
const MORSE_TREE =
  '__ETIANMSURWDKGOHVF_L_PJBXCYZQ__54_3___2_______16_______7___8_90';

/** Decodes durations at 12 WPM, independently of the app's alphabet. */
function decodeMorse(durationsMs) {
  let text = '';
  let nodeIndex = 1;
  for (let index = 0; index < durationsMs.length; index += 2) {
    const [flashMs, gapMs] = durationsMs.slice(index);
    nodeIndex = 2 * nodeIndex + {100: 0, 300: 1}[flashMs];
    if (gapMs !== 100) {
      text += MORSE_TREE[nodeIndex] + {300: '', 700: ' '}[gapMs];
      nodeIndex = 1;
    }
  }
  return text.trim();
}

it('encodes any typed text so that a receiver reads its normalised form', () => {
  const textArbitrary = fc.oneof(
    fc.string({maxLength: 60}),
    fc.string({unit: 'binary'}),
  );

  fc.assert(
    fc.property(textArbitrary, typedText => {
      const {text} = normalizeMorseText(typedText);
      expect(decodeMorse(encodeMorse(text, 12, true))).toBe(text);
    }),
    {numRuns: 300},
  );
});

it.each([
  ['  café   2 ', 'CAFE 2'],
  ['Straße', 'STRASSE'],
  ['Tromsø', 'TROMSO'],
  ['ＳＯＳ', 'SOS'],
  ['line\none', 'LINE ONE'],
])('normalises %j to %s', (typedText, text) => {
  expect(normalizeMorseText(typedText)).toEqual({
    text,
    unsupportedCharacters: [],
  });
});

it.each([
  ['a - b - c', 'A B C', ['-']],
  ['1½ km', '1 KM', ['½']],
  ['ok 👨‍👩‍👧‍👦', 'OK', ['👨‍👩‍👧‍👦']],
])(
  'reports what it drops from %j',
  (typedText, text, unsupportedCharacters) => {
    expect(normalizeMorseText(typedText)).toEqual({
      text,
      unsupportedCharacters,
    });
  },
);
