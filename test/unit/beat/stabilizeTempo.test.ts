import {stabilizeTempoBpm} from '../../../src/domain/audio/beat/stabilizeTempo';

describe('stabilizeTempoBpm', () => {
  it.each([
    ['rounds the first tempo', null, 123.6, 124],
    ['keeps the displayed tempo through jitter', 124, 123.2, 124],
    ['follows a change of 1 BPM', 124, 125, 125],
    ['clears the tempo when the lock ends', 124, null, null],
  ])('%s', (_, displayedBpm, measuredBpm, expectedBpm) => {
    expect(stabilizeTempoBpm(displayedBpm, measuredBpm)).toBe(expectedBpm);
  });
});
