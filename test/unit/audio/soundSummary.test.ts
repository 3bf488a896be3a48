import {createSoundSummary} from '../../../src/domain/audio/soundSummary';
import {createTone, silence, type AudioSignal} from '../../fakes/audioSignals';
import {AUDIO_FORMAT, recordSound} from '../../helpers/audio';

function summarizeSound(signal: AudioSignal, levelDb: number) {
  const summary = createSoundSummary(AUDIO_FORMAT);
  summary.addSamples(recordSound(signal, levelDb, 250));
  return summary.getReading();
}

it('gives the level and pitch of a tone after 250 ms', () => {
  expect(summarizeSound(createTone(440), 70)).toEqual({
    relativeLevelDb: expect.closeTo(-20, 1),
    isClipped: false,
    pitchHz: expect.closeTo(440, 1),
  });
});

it('gives no level and no pitch for digital silence', () => {
  expect(summarizeSound(silence, 0)).toMatchObject({
    relativeLevelDb: null,
    pitchHz: null,
  });
});

it('marks a clipped level', () => {
  expect(summarizeSound(createTone(440), 120).isClipped).toBe(true);
});
