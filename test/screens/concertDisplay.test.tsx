import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, PixelRatio} from 'react-native';
import {DIRECTIONS} from '../../src/domain/concert/banner';
import {advanceTimers, pressButton, runAction} from '../helpers/actions';
import {
  findGlyph,
  getBannerParts,
  getGlyphs,
  getStyle,
  openEditor,
  playBanner,
} from '../helpers/concert';

/** Returns how far the letter E moves to the left in `durationMs`. */
async function measureTravel(durationMs: number) {
  const start = findGlyph('E');
  await advanceTimers(durationMs);
  return start.x - findGlyph('E').x;
}

async function measurePeakScale() {
  const [pulse] = getBannerParts('banner-pulse');
  let peakScale = 1;
  for (let frameIndex = 0; frameIndex < 15; frameIndex++) {
    await advanceTimers(16);
    peakScale = Math.max(peakScale, getStyle(pulse).transform[0].scale);
  }
  return peakScale;
}

const queryPause = () => screen.queryByRole('button', {name: 'Pause'});

afterEach(() => jest.restoreAllMocks());

describe('screen', () => {
  it('is at full brightness and awake until Exit', async () => {
    const {screenControl} = await playBanner();
    expect(screenControl.getState()).toEqual({
      isKeptAwake: true,
      brightness: 1,
    });

    await pressButton('Exit');

    expect(screenControl.getState()).toEqual({
      isKeptAwake: false,
      brightness: null,
    });
  });

  it('keeps its brightness during a preview', async () => {
    const {screenControl} = await openEditor();

    await pressButton('Preview');

    expect(screenControl.getState()).toEqual({
      isKeptAwake: true,
      brightness: null,
    });
  });

  it('exits with the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await playBanner();

    await runAction(() =>
      addListener.mock.calls.findLast(([, listener]) => listener()),
    );

    expect(screen.queryByTestId('concert-display')).toBeNull();
  });

  it('exits with the escape gesture', async () => {
    await playBanner();

    await runAction(() =>
      fireEvent(screen.getByTestId('concert-display'), 'accessibilityEscape'),
    );

    expect(screen.queryByTestId('concert-display')).toBeNull();
  });
});

describe('controls', () => {
  it('fade after 3 seconds, and return with a tap', async () => {
    await playBanner();
    await advanceTimers(3000);
    expect(queryPause()).toBeNull();

    await pressButton('Show controls');

    expect(queryPause()).toBeOnTheScreen();
  });

  it('never hide from a screen reader', async () => {
    await playBanner({}, {accessibility: {isScreenReaderEnabled: true}});

    await advanceTimers(4000);

    expect(queryPause()).toBeOnTheScreen();
  });

  it('resume from the paused position', async () => {
    await playBanner();
    await advanceTimers(200);
    await pressButton('Pause');
    const paused = findGlyph('E');
    await advanceTimers(10_000);

    await pressButton('Resume');
    await advanceTimers(100);

    // Speed 4 covers 28 points in 100 ms.
    expect(paused.x - findGlyph('E').x).toBeGreaterThan(15);
    expect(paused.x - findGlyph('E').x).toBeLessThan(35);
  });
});

describe('text', () => {
  it.each([5, 120])(
    'moves 280 points a second at speed 4 with %i letters',
    async letterCount => {
      await playBanner({text: 'HE'.padEnd(letterCount, 'Y')});
      await advanceTimers(100);

      expect(await measureTravel(500)).toBeCloseTo(140, -1);
    },
  );

  it.each(DIRECTIONS)(
    'shows 120 × W at size 300 moving %s, in views under 4,096 px',
    async direction => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(3.5);
      await playBanner({text: 'W'.repeat(120), fontSize: 300, direction});
      await advanceTimers(1500);

      const boxes = getBannerParts('banner-text-box').map(getStyle);
      const boxSizes = boxes.flatMap(({width, height}) => [width, height]);
      const enlargedHeights = boxes.map(
        ({height, transform}) => height * transform.at(-1).scale,
      );
      const visibleGlyphs = getGlyphs().filter(
        ({x, y}) => Math.abs(x) < 422 && Math.abs(y) < 195,
      );
      expect(visibleGlyphs.length).toBeGreaterThanOrEqual(2);
      expect(Math.min(...enlargedHeights)).toBeGreaterThan(300);
      expect(Math.max(...boxSizes) * 3.5).toBeLessThanOrEqual(4096);
    },
  );

  it('keeps Arabic words joined and right to left with wave and rainbow', async () => {
    await playBanner({
      text: 'مرحبا بكم',
      effect: 'wave',
      colorMode: 'rainbow',
      fontSize: 100,
    });

    const visibleGlyphs = getGlyphs().filter(({x}) => Math.abs(x) < 422);
    const leftToRight = visibleGlyphs.sort(
      (first, second) => first.x - second.x,
    );
    expect([...new Set(leftToRight.map(({text}) => text))]).toEqual([
      'بكم',
      'مرحبا',
    ]);
  });

  it('is flipped when mirrored', async () => {
    await playBanner({isMirrored: true});

    expect(getBannerParts('banner-layers')[0]).toHaveStyle({
      transform: [{scaleX: -1}],
    });
  });
});

describe('effects', () => {
  it('swells the text by a fifth at full pulse', async () => {
    await playBanner({effect: 'pulse', effectIntensity: 1});

    expect(await measurePeakScale()).toBeCloseTo(1.2, 1);
  });

  it('draws 100 stars for sparkle', async () => {
    await playBanner({effect: 'sparkle'});

    const stars = getBannerParts('star-group').flatMap(group =>
      getBannerParts('banner-stars', group),
    );
    expect(stars).toHaveLength(100);
  });

  it('calms the pulse and still scrolls with reduced motion', async () => {
    await playBanner(
      {effect: 'pulse', effectIntensity: 1},
      {accessibility: {isMotionReduced: true}},
    );

    expect(await measurePeakScale()).toBeLessThan(1.07);
    expect(await measureTravel(500)).toBeCloseTo(140, -1);
  });
});
