import fc from 'fast-check';
import {createBeatFlasher} from '../../../src/domain/audio/beat/beatFlasher';
import {
  createFlashLimiter,
  FLASH_DURATION_MS,
} from '../../../src/domain/audio/beat/flashLimiter';
import {synthesizeDrums} from '../../helpers/beatSignals';

/** Requests that are mostly too close together, and sometimes out of order. */
const acceptedTimesArbitrary = fc
  .array(fc.integer({min: -30, max: 120}), {minLength: 100, maxLength: 200})
  .map(intervalsMs => {
    let timeMs = 0;
    return intervalsMs
      .map(intervalMs => (timeMs += intervalMs))
      .filter(createFlashLimiter());
  });

describe('flash limiter', () => {
  it('accepts flashes 100 ms apart, whatever it rejected between them', () => {
    expect([0, 99, 100, 150, 200].filter(createFlashLimiter())).toEqual([
      0, 100, 200,
    ]);
  });

  it('accepts at most 10 flashes in any second', () => {
    fc.assert(
      fc.property(acceptedTimesArbitrary, timesMs =>
        timesMs
          .slice(10)
          .every((timeMs, index) => timeMs - timesMs[index] >= 1000),
      ),
    );
  });

  it('leaves at least 50 ms of darkness between flashes', () => {
    fc.assert(
      fc.property(acceptedTimesArbitrary, timesMs =>
        timesMs
          .slice(1)
          .every(
            (timeMs, index) =>
              timeMs - (timesMs[index] + FLASH_DURATION_MS) >= 50,
          ),
      ),
    );
  });

  it('gives one flash when a backlog of beats arrives at once', () => {
    const onFlash = jest.fn();
    const flasher = createBeatFlasher({
      mic: {sampleRateHz: 44_100, inputLatencyMs: 0},
      getTimeMs: () => 0,
      onFlash,
    });

    flasher.addSamples(synthesizeDrums(120, 6));

    expect(onFlash.mock.calls).toEqual([[0]]);
  });
});
