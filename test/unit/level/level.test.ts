import fc from 'fast-check';
import {computeBubblePosition} from '../../../src/domain/level/bubble';
import {createLevel} from '../../../src/domain/level/level';
import {createLevelOffsets} from '../../../src/domain/level/levelOffsets';
import {calibrationEntity} from '../../../src/storage/calibration';
import {createPoseValues} from '../../helpers/poses';
import {createReadings} from '../../helpers/sensorReadings';

/** 0.349 is 10 · tan 2°. */
const TWO_DEGREE_CASES = [
  ['faceUp', [-0.349, 0, 10]],
  ['faceDown', [-0.349, 0, -10]],
  ['bottomEdge', [-0.349, 10, 0]],
  ['leftEdge', [10, 0.349, 0]],
  ['topEdge', [0.349, -10, 0]],
  ['rightEdge', [-10, -0.349, 0]],
];

/** Holds each gravity vector for two seconds, and returns the reading after each. */
function measureLevel(vectors, storedCalibration = {}) {
  const level = createLevel();
  return vectors.map((vector, index) => {
    level.addReadings(
      createReadings(vector, {startMs: index * 2000}),
      calibrationEntity.parse(storedCalibration),
    );
    return level.getReading();
  });
}

const measurePitches = (pitchesDeg: number[]) =>
  measureLevel(
    pitchesDeg.map(pitchDeg => createPoseValues({pitchDeg}).accelerometer),
  );

it.each(TWO_DEGREE_CASES)(
  'reads a surface whose right side is 2° low when placed %s',
  (expectedPlacement, gravity) => {
    const [reading] = measureLevel([gravity]);

    expect(reading.placement).toBe(expectedPlacement);
    expect(reading.rollDeg).toBeCloseTo(2);
    expect(reading.slopePercent).toBeCloseTo(3.49);
  },
);

it('combines pitch and roll into the steepest inclination', () => {
  const [reading] = measureLevel([[3, 4, 12]]);

  expect(reading.inclinationDeg).toBeCloseTo(22.62);
});

it('is level on an edge while the phone leans back', () => {
  const [reading] = measurePitches([-75]);

  expect(reading.isLevel).toBe(true);
  expect(reading.pitchDeg).toBeCloseTo(15);
});

it('does not alternate between placements around 45°', () => {
  const readings = measurePitches([-30, -48, -52, -42, -38]);

  expect(readings.map(({placement}) => placement)).toEqual([
    'faceUp',
    'faceUp',
    'bottomEdge',
    'bottomEdge',
    'faceUp',
  ]);
});

it('becomes level within 0.3° and stays level up to 0.5°', () => {
  const readings = measurePitches([0.4, 0.25, 0.45, 0.55]);

  expect(readings.map(({isLevel}) => isLevel)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('reads zero in any pose whose offsets were stored', () => {
  const poseArbitrary = fc.record({
    pitchDeg: fc.integer({min: -90, max: 90}),
    rollDeg: fc.integer({min: -180, max: 180}),
  });
  fc.assert(
    fc.property(poseArbitrary, pose => {
      const vectors = [createPoseValues(pose).accelerometer];
      const [{rawTilt, placement}] = measureLevel(vectors);

      const [reading] = measureLevel(
        vectors,
        createLevelOffsets(rawTilt, placement),
      );

      expect(reading.inclinationDeg).toBeCloseTo(0);
    }),
  );
});

it('applies the flat zero against a ceiling, where gravity is reversed', () => {
  const [reading] = measureLevel([[0.349, 0, -10]], {levelRollOffset: 2});

  expect(reading.inclinationDeg).toBeCloseTo(0);
});

it('does not apply the zero of one placement to another', () => {
  const [reading] = measureLevel([[0, 10, 0]], {
    levelRollOffset: 2,
    levelLeftEdgeOffset: 3,
  });

  expect(reading).toMatchObject({inclinationDeg: 0, isCalibrated: false});
});

it.each([
  ['top', {pitchDeg: -5, rollDeg: 0}, 0, -0.5],
  ['left', {pitchDeg: 0, rollDeg: 15}, -0.75, 0],
])(
  'moves the bubble towards a raised %s edge',
  (_, tilt, expectedX, expectedY) => {
    const {x, y} = computeBubblePosition(tilt);

    expect(x).toBeCloseTo(expectedX);
    expect(y).toBeCloseTo(expectedY);
  },
);
