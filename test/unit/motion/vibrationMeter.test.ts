import fc from 'fast-check';
import {createVibrationMeter} from '../../../src/domain/motion/vibrationMeter';
import type {SensorReading} from '../../../src/ports/SensorPort';
import {whiteNoise} from '../../fakes/audioSignals';
import {
  computeSine,
  createVibration,
  GRAVITY_MPS2,
  sampleSignal,
  type MotionSignal,
} from '../../helpers/motionSignals';

function recordSignal(signal: MotionSignal, options = {}) {
  return sampleSignal(signal, {durationMs: 5000, rateHz: 200, ...options});
}

function analyzeReadings(...batches: SensorReading[][]) {
  const meter = createVibrationMeter();
  batches.forEach(batch => {
    meter.addReadings(batch);
    meter.getReading();
  });
  return meter.getReading().analysis;
}

function measureFrequencyHz(...batches: SensorReading[][]) {
  return analyzeReadings(...batches).spectrum.dominant?.frequencyHz ?? null;
}

function addNoise(readings: SensorReading[], rmsMps2: number) {
  return readings.map((reading, index) => ({
    ...reading,
    values: reading.values.map(
      (value, axis) => value + rmsMps2 * whiteNoise(3 * index + axis),
    ),
  }));
}

describe('dominant frequency', () => {
  it('is within 0.05 Hz at any sample rate, frequency and direction', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 40, max: 420}),
        fc.double({min: 0.05, max: 0.47, noNaN: true}),
        fc.double({min: 0, max: Math.PI, noNaN: true}),
        (rateHz, rateFraction, angleRad) => {
          const expectedHz = rateHz * rateFraction;
          const signal: MotionSignal = timeSec => [
            Math.cos(angleRad) * computeSine(expectedHz, timeSec),
            Math.sin(angleRad) * computeSine(expectedHz, timeSec),
            GRAVITY_MPS2,
          ];

          expect(
            measureFrequencyHz(recordSignal(signal, {rateHz})),
          ).toBeCloseTo(expectedHz, 1);
        },
      ),
      {numRuns: 40},
    );
  });

  it('is the stronger of two vibrations on different axes', () => {
    const readings = recordSignal(timeSec => [
      0.5 * computeSine(10, timeSec),
      0.8 * computeSine(47, timeSec),
      GRAVITY_MPS2,
    ]);

    expect(measureFrequencyHz(readings)).toBeCloseTo(47, 1);
  });

  it('is found in noise of the same RMS', () => {
    const readings = addNoise(recordSignal(createVibration(30, 0.028)), 0.02);

    expect(measureFrequencyHz(readings)).toBeCloseTo(30, 1);
  });

  it('is unaffected by the loss of one sample in ten', () => {
    const readings = recordSignal(createVibration(73)).filter(
      (_, index) => whiteNoise(index) < 0.8 * Math.sqrt(3),
    );

    expect(measureFrequencyHz(readings)).toBeCloseTo(73, 1);
  });

  it('is unaffected by jitter in the timestamps', () => {
    const readings = recordSignal(createVibration(40)).map(
      (reading, index) => ({
        ...reading,
        timestampMs: reading.timestampMs + 0.7 * whiteNoise(index),
      }),
    );

    expect(measureFrequencyHz(readings)).toBeCloseTo(40, 1);
  });

  it('follows a change within 2 seconds, after a long run', () => {
    expect(
      measureFrequencyHz(
        recordSignal(createVibration(12), {durationMs: 23_000}),
        recordSignal(createVibration(50), {startMs: 23_000, durationMs: 2000}),
      ),
    ).toBeCloseTo(50, 1);
  });

  it('restarts after the clock jumps back', () => {
    expect(
      measureFrequencyHz(
        recordSignal(createVibration(12), {startMs: 60_000}),
        recordSignal(createVibration(50), {durationMs: 1000}),
      ),
    ).toBeCloseTo(50, 1);
  });

  it('is kept after a pause until there are enough new samples', () => {
    expect(
      measureFrequencyHz(
        recordSignal(createVibration(12)),
        recordSignal(createVibration(50), {startMs: 5500, durationMs: 100}),
      ),
    ).toBeCloseTo(12, 1);
  });

  it.each([0, 0.02, 0.5])('is absent in noise of %d m/s²', rmsMps2 => {
    const readings = addNoise(recordSignal(createVibration(0)), rmsMps2);

    expect(measureFrequencyHz(readings)).toBeNull();
  });

  it('is absent while the phone is slowly tilted', () => {
    const readings = recordSignal(timeSec => [
      0,
      GRAVITY_MPS2 * Math.sin(0.2 * timeSec),
      GRAVITY_MPS2 * Math.cos(0.2 * timeSec),
    ]);

    expect(measureFrequencyHz(readings)).toBeNull();
  });
});

describe('amplitude', () => {
  it.each([50, 100, 200])(
    'has an RMS of 1.41 for a 2 m/s² sine at %d Hz sampling',
    rateHz => {
      const readings = recordSignal(createVibration(12, 2), {rateHz});

      expect(analyzeReadings(readings).rmsMps2).toBeCloseTo(1.414, 2);
    },
  );

  it('peaks at the amplitude of a sine', () => {
    const readings = recordSignal(createVibration(12, 2));

    expect(analyzeReadings(readings).peakMps2).toBeCloseTo(2, 1);
  });

  it('excludes gravity from the first sample, in any orientation', () => {
    const readings = recordSignal(() => [3, -4, 8.44], {durationMs: 500});

    expect(analyzeReadings(readings).peakMps2).toBe(0);
  });
});

it('measures the sample rate without counting repeated timestamps', () => {
  const readings = recordSignal(createVibration(12), {rateHz: 100}).flatMap(
    reading => [reading, reading],
  );

  expect(analyzeReadings(readings).spectrum.sampleRateHz).toBeCloseTo(100);
});

it('traces the last half second', () => {
  const meter = createVibrationMeter();

  meter.addReadings(recordSignal(createVibration(12)));

  expect(meter.getReading().trace.series[2]).toHaveLength(101);
});
