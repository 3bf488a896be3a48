import fc from 'fast-check';
import {
  limitEdit,
  splitGraphemes,
  truncateGraphemes,
} from '../../../src/domain/text/graphemes';

it('counts an emoji sequence, a flag and an accented letter as one each', () => {
  expect(splitGraphemes('👨‍👩‍👧‍👦🇬🇧e\u0301!', 3)).toEqual(['👨‍👩‍👧‍👦', '🇬🇧', 'e\u0301']);
});

it.each([
  [100, 'AZB'],
  [1_000_000, 'AZ'],
])(
  'reduces a letter with %i marks to the letter',
  (markCount, expectedText) => {
    expect(truncateGraphemes(`AZ${'\u0301'.repeat(markCount)}B`, 120)).toBe(
      expectedText,
    );
  },
);

it('leaves truncated text unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), fc.nat(8), (text, maxCount) => {
      const truncatedText = truncateGraphemes(text, maxCount);
      expect(truncateGraphemes(truncatedText, maxCount)).toBe(truncatedText);
    }),
  );
});

it.each([
  ['an edit within the limit', 'AB', 'AxB', 'AxB'],
  ['a paste at the end', 'AB', 'ABxyz', 'ABxy'],
  ['a paste in the middle', 'ABC', 'AxyzBC', 'AxBC'],
  ['a letter typed into full text', '😀😁😂😃', '😀😎😁😂😃', '😀😁😂😃'],
  ['a replacement', 'ABC', 'uvwxyz', 'uvwx'],
])('limits %s to 4 graphemes', (_, previousText, editedText, expectedText) => {
  expect(limitEdit(previousText, editedText, 4)).toBe(expectedText);
});
