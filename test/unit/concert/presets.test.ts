import fc from 'fast-check';
import templates from '../../../src/assets/concertTemplates.json';
import {DEFAULT_BANNER, isSameBanner} from '../../../src/domain/concert/banner';
import {
  getActiveColors,
  getColorAt,
  getPalette,
  isTooDark,
  replaceColor,
} from '../../../src/domain/concert/colors';
import {parseBanner, parsePresets} from '../../../src/storage/concert';

describe('templates', () => {
  it('are valid in every field', () => {
    expect(parsePresets(templates)).toEqual(templates);
  });

  it('are readable on black', () => {
    expect(
      parsePresets(templates).flatMap(getPalette).filter(isTooDark),
    ).toEqual([]);
  });

  it('start with the default draft', () => {
    expect(isSameBanner(parseBanner(templates[0]), DEFAULT_BANNER)).toBe(true);
  });
});

describe('stored presets', () => {
  it('replace an invalid field alone', () => {
    expect(
      parsePresets([{id: 'a', text: 'HI', speed: 99, fontSize: 64}]),
    ).toMatchObject([{name: 'HI', speed: 4, fontSize: 64}]);
  });

  it('drop a repeated id and blank text', () => {
    const data = [
      {id: 'a', text: 'FIRST'},
      {id: 'a', text: 'SECOND'},
      {id: 'b', text: ' '},
    ];

    expect(parsePresets(data).map(({text}) => text)).toEqual(['FIRST']);
  });

  it('give the default draft for unrelated JSON', () => {
    fc.assert(
      fc.property(fc.jsonValue(), data => {
        expect(parseBanner(data)).toEqual(DEFAULT_BANNER);
      }),
    );
  });
});

describe('colours', () => {
  it.each([
    [0, '#ff0000'],
    [0.5, '#00ff00'],
    [1, '#ffffff'],
    [2, '#ff0000'],
  ])('a gradient at position %f is %s', (position, expectedColor) => {
    const colors = ['#ff0000', '#00ff00', '#ffffff'];

    expect(getColorAt({colorMode: 'gradient', colors}, position)).toBe(
      expectedColor,
    );
  });

  it('a gradient of one stored colour gains a second', () => {
    expect(
      getActiveColors({colorMode: 'gradient', colors: ['#ff0000']}),
    ).toHaveLength(2);
  });

  it('picking a solid colour keeps the rest of the gradient', () => {
    const colors = ['#ff0000', '#00ff00'];

    expect(replaceColor({colorMode: 'solid', colors}, 0, '#ffffff')).toEqual([
      '#ffffff',
      '#00ff00',
    ]);
  });

  it.each([
    ['#0000ff', true],
    ['#444444', true],
    ['#ff0000', false],
  ])('isTooDark(%s) is %s', (color, expectedResult) => {
    expect(isTooDark(color)).toBe(expectedResult);
  });
});
