import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {darkTheme, lightTheme, nightTheme} from '../../src/theme/themes';

extend([a11yPlugin]);

const lacksContrast = ([text, background]) =>
  colord(text).contrast(background) < 4.5;

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
  ['night', nightTheme],
])('%s theme', (_name, {colors, accents}) => {
  const surfaces = [colors.background, colors.card, colors.control];

  it('gives text 4.5:1 contrast on every surface', () => {
    const pairs = [colors.primary, colors.supporting, colors.caption].flatMap(
      text => surfaces.map(surface => [text, surface]),
    );

    expect(pairs.filter(lacksContrast)).toEqual([]);
  });

  it('gives accented text and controls 4.5:1 contrast', () => {
    const pairs = Object.values(accents).flatMap(({fill, foreground, tint}) => [
      [colors.onAccent, fill],
      [colors.supporting, tint],
      ...[...surfaces, tint].map(surface => [foreground, surface]),
    ]);

    expect(pairs.filter(lacksContrast)).toEqual([]);
  });
});

it('has no green or blue in the night theme', () => {
  const colors = [
    nightTheme.colors,
    ...Object.values(nightTheme.accents),
  ].flatMap(Object.values);

  expect(colors.filter(color => !/^#..0000/.test(color))).toEqual([]);
});
