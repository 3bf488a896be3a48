import fc from 'fast-check';
import {addBeat, NO_BEATS} from '../../../src/domain/concert/effects/beats';
import {getBurstFrame} from '../../../src/domain/concert/effects/bursts';
import {getPulseFrame} from '../../../src/domain/concert/effects/pulse';
import {
  getRainbowHueShifts,
  getUpperLayerOpacity,
} from '../../../src/domain/concert/effects/rainbow';
import {
  createStarGroups,
  getStarFrame,
} from '../../../src/domain/concert/effects/starField';
import {getWaveOffset} from '../../../src/domain/concert/effects/wave';

const OPTIONS = {
  viewport: {width: 844, height: 390},
  direction: {x: -1, y: 0},
  intensity: 1,
};

/** Plays the pulse with beats that are reported 40 ms early, and returns its peaks. */
function findPeakTimesMs(beatTimesMs: number[], durationMs: number): number[] {
  const scales: number[] = [];
  let beats = NO_BEATS;
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 10) {
    if (beatTimesMs.includes(timeMs + 40)) {
      beats = addBeat(beats, timeMs + 40);
    }
    scales.push(getPulseFrame(timeMs, 1, beats).textScale);
  }
  return scales.flatMap((scale, index) =>
    scale > scales[index - 1] && scale > scales[index + 1] ? [index * 10] : [],
  );
}

describe('pulse', () => {
  it.each([
    [0, 1],
    [70, 1.2],
    [285, 1.05],
    [499, 1],
  ])('at %i ms has scale %f', (timeMs, expectedScale) => {
    expect(getPulseFrame(timeMs, 1, NO_BEATS).textScale).toBeCloseTo(
      expectedScale,
    );
  });

  it('runs at 120 BPM without beats', () => {
    expect(findPeakTimesMs([], 2000)).toEqual([70, 570, 1070, 1570]);
  });

  it('follows beats, and resumes its own tempo 1.5 s after the last', () => {
    expect(findPeakTimesMs([400, 1100, 1800], 3900)).toEqual([
      70, 470, 1170, 1870, 3370, 3870,
    ]);
  });

  it('moves to beats that arrive just after each steady pulse', () => {
    expect(findPeakTimesMs([600, 1100, 1600], 2000)).toEqual([
      70, 570, 1170, 1670,
    ]);
  });

  it('peaks at most 3 times in any second, whatever the beats', () => {
    const timesArbitrary = fc.array(
      fc.nat(500).map(tick => tick * 10),
      {maxLength: 50, size: 'max'},
    );
    fc.assert(
      fc.property(timesArbitrary, beatTimesMs => {
        const peakTimesMs = findPeakTimesMs(beatTimesMs, 5000);
        const spansMs = peakTimesMs
          .slice(3)
          .map((timeMs, index) => timeMs - peakTimesMs[index]);
        expect(Math.min(...spansMs)).toBeGreaterThan(1000);
      }),
    );
  });
});

describe('sparkle', () => {
  const nearGroups = createStarGroups('near', OPTIONS.viewport);
  const getFrame = (group, timeMs: number) =>
    getStarFrame(group, OPTIONS, timeMs, NO_BEATS);

  it.each([
    ['far', -9],
    ['middle', -24],
    ['near', -52],
  ] as const)(
    'drifts the %s layer at %i points a second',
    (depth, expectedVelocity) => {
      const [group] = createStarGroups(depth, OPTIONS.viewport);

      expect((getFrame(group, 1).x - getFrame(group, 0).x) * 1000).toBeCloseTo(
        expectedVelocity,
      );
    },
  );

  it('twinkles out of step, so the total brightness stays level', () => {
    const groups = createStarGroups('middle', OPTIONS.viewport);
    const totals = Array.from({length: 600}, (_, index) =>
      groups.reduce(
        (sum, group) => sum + getFrame(group, index * 100).opacity,
        0,
      ),
    );

    expect(Math.min(...totals) / Math.max(...totals)).toBeGreaterThan(0.5);
  });

  it('relocates a star only while it is invisible', () => {
    const frames = Array.from({length: 2000}, (_, index) =>
      getFrame(nearGroups[0], index * 16),
    );

    const relocations = frames
      .slice(1)
      .filter(({x}, index) => Math.abs(x - frames[index].x) > 2);
    expect(relocations.length).toBeGreaterThan(8);
    expect(Math.max(...relocations.map(({opacity}) => opacity))).toBeLessThan(
      0.02,
    );
  });

  it('never returns a star to the same position', () => {
    const [group] = nearGroups;
    const positions = Array.from({length: 100}, (_, index) => {
      const {x, y} = getFrame(group, index * group.lifetimeMs);
      return `${Math.round(x)},${Math.round(y)}`;
    });

    expect(new Set(positions).size).toBe(100);
  });

  it.each([
    [990, 0],
    [1100, 2],
    [1500, 4],
    [2100, 0],
  ])(
    'at %i ms shows %i bursts for beats at 1000 and 1400 ms',
    (timeMs, expectedCount) => {
      const beats = addBeat(addBeat(NO_BEATS, 1000), 1400);

      const visibleBursts = [0, 1, 2, 3].filter(
        index =>
          getBurstFrame(index, 'disc', OPTIONS, timeMs, beats).opacity > 0,
      );
      expect(visibleBursts).toHaveLength(expectedCount);
    },
  );
});

it('moves the crest of the wave two letters to the right in 375 ms', () => {
  expect(getWaveOffset(0, 2, NO_BEATS)).toBe(0.65);
  expect(getWaveOffset(375, 4, NO_BEATS)).toBe(0.65);
});

it('raises the crest of the wave on a beat', () => {
  expect(getWaveOffset(1500, 2, addBeat(NO_BEATS, 1430))).toBe(1);
});

it.each([
  [1, 'upperDeg', 1],
  [2, 'lowerDeg', 0],
])(
  'at rainbow step %i keeps the visible %s layer unchanged',
  (stepIndex, layer, expectedUpperOpacity) => {
    expect(getUpperLayerOpacity(stepIndex * 500)).toBe(expectedUpperOpacity);
    expect(getRainbowHueShifts(stepIndex)[layer]).toBe(
      getRainbowHueShifts(stepIndex - 1)[layer],
    );
  },
);
