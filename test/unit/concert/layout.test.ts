import fc from 'fast-check';
import {
  DEFAULT_BANNER,
  DIRECTIONS,
  EFFECTS,
  type Banner,
} from '../../../src/domain/concert/banner';
import {
  getGlintAnchors,
  getGlintFrame,
} from '../../../src/domain/concert/effects/glints';
import {
  getMountedGroups,
  getStepLength,
} from '../../../src/domain/concert/runGroups';
import {createScrollTrack} from '../../../src/domain/concert/scrollTrack';
import {layoutText} from '../../../src/domain/concert/text/layoutText';
import {splitSegments} from '../../../src/domain/concert/text/segments';
import {getTextBox} from '../../../src/domain/concert/text/textBox';
import {applyTextWidths} from '../../../src/domain/concert/text/textMetrics';

const VIEWPORT = {width: 844, height: 390};

/** Letters that `widths` lacks are 0.7 em wide. */
function createScene(
  changes: Partial<Banner>,
  widths = new Map(),
  viewport = VIEWPORT,
) {
  const banner: Banner = {
    ...DEFAULT_BANNER,
    effect: 'none',
    fontSize: 200,
    ...changes,
  };
  const segments = applyTextWidths(splitSegments(banner.text), widths);
  const layout = layoutText(segments, banner, viewport);
  return {layout, track: createScrollTrack(banner, layout, viewport)};
}

type Scene = ReturnType<typeof createScene>;

function getLines({layout}: Scene): string[] {
  const lines = new Map<number, string>();
  layout.runs.forEach(({y, text}) => lines.set(y, (lines.get(y) ?? '') + text));
  return [...lines.values()];
}

/** Returns the runs of step `stepIndex` that overlap the viewport at `distance`. */
function getVisibleRuns(
  {layout, track}: Scene,
  stepIndex: number,
  distance: number,
) {
  return getMountedGroups(layout, track, stepIndex)
    .flatMap(({members, originDistance}) =>
      members.map(({key, run, x, y}) => ({
        key,
        width: run.width,
        x: x + (distance - originDistance) * track.direction.x,
        y: y + (distance - originDistance) * track.direction.y,
      })),
    )
    .filter(
      ({x, y, width}) =>
        Math.abs(x) < 422 + width / 2 &&
        Math.abs(y) < 195 + layout.fontSize / 2,
    )
    .sort((first, second) => first.key.localeCompare(second.key));
}

const bannerArbitrary = fc.record({
  text: fc
    .string({
      unit: fc.constantFrom('W', 'i', ' ', '🎉', 'ب', '歌'),
      maxLength: 119,
      size: 'max',
    })
    .map(text => `A${text}`),
  fontSize: fc.integer({min: 48, max: 300}),
  direction: fc.constantFrom(...DIRECTIONS),
  effect: fc.constantFrom(...EFFECTS),
});

describe('fitting', () => {
  it.each([
    ['between words', 'ONE MORE SONG', 120, ['ONEMORE', 'SONG']],
    [
      'inside a word that cannot fit',
      'W'.repeat(18),
      170,
      Array(3).fill('WWWWWW'),
    ],
    ['between ideographs', '我们爱你们', 200, ['我们爱', '你们']],
    ['nowhere in a word that fits when smaller', 'ENCORE', 300, ['ENCORE']],
  ])('wraps vertical text %s', (_, text, fontSize, expectedLines) => {
    expect(getLines(createScene({text, fontSize, direction: 'up'}))).toEqual(
      expectedLines,
    );
  });

  it('limits the size so that the peak of a pulse fits the height', () => {
    const {layout} = createScene({
      fontSize: 300,
      effect: 'pulse',
      effectIntensity: 1,
    });

    // 390 points, divided by a line of 1.2 em and a peak scale of 1.2.
    expect(layout.fontSize).toBeCloseTo(270.83);
  });

  it('keeps its proportions on a viewport of half the size', () => {
    const {layout, track} = createScene({}, new Map(), {
      width: 422,
      height: 195,
    });

    expect([layout.fontSize, track.pointsPerMs]).toEqual([100, 0.14]);
  });

  it('fits any still text inside the viewport', () => {
    fc.assert(
      fc.property(bannerArbitrary, banner => {
        const {layout} = createScene({...banner, isStatic: true});
        expect(layout.width).toBeLessThan(844);
        expect(layout.height).toBeLessThan(390.001);
      }),
    );
  });
});

describe('text views', () => {
  it.each([
    ['a 12 em ligature within a texture', '﷽', 12, 'width', 4096],
    ['an emoji within the glyph cache', '🎉', 1.25, 'fontSize', 256],
  ])('draws %s and enlarges it', (_, text, widthEm, dimension, maxPx) => {
    const {layout} = createScene(
      {text, fontSize: 300},
      new Map([[text, widthEm]]),
    );

    const box = getTextBox(layout.runs[0], 300, false, 3.5);

    expect(box[dimension] * 3.5).toBeLessThanOrEqual(maxPx);
    expect(box.fontSize * box.scale).toBeCloseTo(300);
  });
});

describe('scrolling', () => {
  function assertAtAnyStep(
    assertion: (scene: Scene, stepIndex: number, distance: number) => void,
  ) {
    fc.assert(
      fc.property(bannerArbitrary, fc.nat(100_000), (banner, stepIndex) => {
        const scene = createScene(banner);
        assertion(scene, stepIndex, stepIndex * getStepLength(scene.track));
      }),
    );
  }

  it('never leaves the viewport blank', () =>
    assertAtAnyStep((scene, stepIndex, distance) => {
      expect(getVisibleRuns(scene, stepIndex, distance)).not.toEqual([]);
    }));

  it('shows the same picture when a commit is a whole step late', () =>
    assertAtAnyStep((scene, stepIndex, distance) => {
      expect(getVisibleRuns(scene, stepIndex - 2, distance)).toEqual(
        getVisibleRuns(scene, stepIndex, distance),
      );
    }));

  it('needs at most 16 animated groups for a layer', () =>
    assertAtAnyStep(({layout, track}, stepIndex) => {
      expect(
        getMountedGroups(layout, track, stepIndex).length,
      ).toBeLessThanOrEqual(16);
    }));

  it('keeps coordinates small after hours', () =>
    assertAtAnyStep(({layout, track}, stepIndex) => {
      const members = getMountedGroups(layout, track, stepIndex).flatMap(
        group => group.members,
      );
      expect(
        Math.max(...members.map(({x, y}) => Math.hypot(x, y))),
      ).toBeLessThan(5000);
    }));

  it('keeps each glint on a moving letter', () => {
    const scene = createScene({text: 'H E H E H E'});
    const {layout, track} = scene;
    const options = {
      anchors: getGlintAnchors(layout),
      track,
      viewport: VIEWPORT,
      direction: track.direction,
      intensity: 1,
    };
    const offsets = new Set<number>();

    for (let timeMs = 0; timeMs < 20_000; timeMs += 50) {
      const distance = timeMs * track.pointsPerMs;
      const glint = getGlintFrame(2, options, timeMs, distance);
      const runs = getVisibleRuns(
        scene,
        Math.floor(distance / getStepLength(track)),
        distance,
      );
      if (glint.opacity > 0 && Math.abs(glint.x) < 400) {
        offsets.add(
          Math.round(Math.min(...runs.map(({x}) => Math.abs(x - glint.x)))),
        );
      }
    }

    // Half of a 140-point letter, less the corner's inset of 22 points.
    expect([...offsets]).toEqual([48]);
  });
});
