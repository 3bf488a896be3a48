import {createPitchTracker} from '../../../src/domain/audio/pitchTracker';
import {createTone, synthesizePcm, whiteNoise} from '../../fakes/audioSignals';

/** Each element is one frame: a tone's frequency, or null for noise. */
function trackFrames(frequenciesHz: (number | null)[]) {
  const tracker = createPitchTracker(44_100, 2048);
  for (const frequencyHz of frequenciesHz) {
    const signal = frequencyHz === null ? whiteNoise : createTone(frequencyHz);
    tracker.addSamples(synthesizePcm(signal, 80, 2048));
  }
  return tracker.getPitchHz();
}

it('shows no note for one pitched frame in noise', () => {
  expect(trackFrames([null, null, 440])).toBeNull();
});

it('holds a note through one noisy frame', () => {
  expect(trackFrames([440, 440, null])).toBeCloseTo(440, 1);
});

it('holds a note through one frame in another octave', () => {
  expect(trackFrames([440, 440, 880])).toBeCloseTo(440, 1);
});

it('follows a new note after three frames', () => {
  expect(trackFrames([440, 440, 440, 330, 330, 330])).toBeCloseTo(330, 1);
});

it('ends a note after four frames without it', () => {
  expect(trackFrames([440, 440, null, null, null, null])).toBeNull();
});
