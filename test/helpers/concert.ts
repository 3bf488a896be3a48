import {fireEvent, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {DEFAULT_BANNER, type Banner} from '../../src/domain/concert/banner';
import {createFavourite} from '../../src/domain/concert/favourites';
import {splitGraphemes} from '../../src/domain/text/graphemes';
import {openTab, pressButton, runAction} from './actions';
import {renderApp} from './renderApp';

type AppOptions = Parameters<typeof renderApp>[0];
type Element = typeof screen.root;

const INCLUDE_HIDDEN = {includeHiddenElements: true};

/** Has the fewest animated views, which keeps tests fast. */
export const PLAIN_BANNER: Banner = {
  ...DEFAULT_BANNER,
  text: 'HELLO',
  colorMode: 'solid',
  effect: 'none',
};

export function createFavourites(count: number, banner = PLAIN_BANNER) {
  return Array.from({length: count}, (_, index) =>
    createFavourite(
      {...banner, text: `SONG ${index + 1}`},
      `id-${index + 1}`,
      '2027-01-01T00:00:00.000Z',
    ),
  );
}

/** Stands in for the platform's text layout: every grapheme is 1 em wide. */
export function measureTexts() {
  const texts = screen
    .queryAllByTestId('text-measurer', INCLUDE_HIDDEN)
    .flatMap(measurer => within(measurer).getAllByText(/./, INCLUDE_HIDDEN));
  return runAction(() =>
    texts.forEach(text => {
      const {fontSize} = getStyle(text);
      const width = fontSize * splitGraphemes(text.props.children, 120).length;
      fireEvent(text, 'layout', {
        nativeEvent: {layout: {width, height: fontSize}},
      });
    }),
  );
}

export async function openEditor(
  draft: Partial<Banner> = {},
  options: AppOptions = {},
) {
  const device = await renderApp({
    concertDraft: {...PLAIN_BANNER, ...draft},
    ...options,
  });
  await openTab('Concert');
  await measureTexts();
  return device;
}

export async function playBanner(
  draft?: Partial<Banner>,
  options?: AppOptions,
) {
  const device = await openEditor(draft, options);
  await pressButton('Play');
  return device;
}

export async function openFavourites(favourites: unknown[]) {
  const device = await openEditor({}, {favourites});
  await pressButton('Favourites');
  return device;
}

/** Returns the banner of the focused screen: the display or the live preview. */
export const getBanner = () =>
  screen.getByRole('img', {name: /^(Banner|Live preview):/});

export function getBannerParts(testID: string, banner = getBanner()) {
  return within(banner).queryAllByTestId(testID, INCLUDE_HIDDEN);
}

/** Includes the current values of an animated style. */
export function getStyle({props}: Element) {
  return {
    ...StyleSheet.flatten(props.style),
    ...props.jestAnimatedStyle?.value,
  };
}

/** Returns the centre of `part` relative to the banner's, ignoring scale. */
function getPosition(part: Element) {
  const position = {x: 0, y: 0};
  for (let node = part; node.props.role !== 'img'; node = node.parent) {
    const {transform = []} =
      typeof node.type === 'string' ? getStyle(node) : {};
    for (const {translateX = 0, translateY = 0} of transform) {
      position.x += translateX;
      position.y += translateY;
    }
  }
  return position;
}

export function getGlyphs(banner?: Element) {
  return getBannerParts('banner-glyph', banner).map(glyph => ({
    text: glyph.props.children,
    color: getStyle(glyph).color,
    ...getPosition(glyph),
  }));
}

export const findGlyph = (text: string, banner?: Element) =>
  getGlyphs(banner).find(glyph => glyph.text === text);

export const getDraftText = () =>
  screen.getByLabelText('Banner text').props.value;
