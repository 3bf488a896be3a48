// Synthesises the Metal Detector's beep.
import fs from 'node:fs';
import {WaveFile} from 'wavefile';

/** Android uses the parent of `raw` as a resource directory. */
const OUTPUT_FILE = 'src/assets/sounds/raw/beep.wav';
const SAMPLE_RATE_HZ = 44_100;
/** A6: phone speakers are weak below about 1 kHz. */
const FREQUENCY_HZ = 1760;
const DURATION_SEC = 0.09;
/** A fade at each end prevents a click. */
const FADE_SEC = 0.008;
const PEAK_AMPLITUDE = 0.7 * 32_767;

function computeSample(sampleIndex: number): number {
  const timeSec = sampleIndex / SAMPLE_RATE_HZ;
  const edgeDistanceSec = Math.min(timeSec, DURATION_SEC - timeSec);
  const gain = Math.min(1, edgeDistanceSec / FADE_SEC);
  const phaseRad = 2 * Math.PI * FREQUENCY_HZ * timeSec;
  return Math.round(PEAK_AMPLITUDE * gain * Math.sin(phaseRad));
}

const samples = Array.from(
  {length: Math.round(DURATION_SEC * SAMPLE_RATE_HZ)},
  (_, sampleIndex) => computeSample(sampleIndex),
);
const wave = new WaveFile();
wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
fs.writeFileSync(OUTPUT_FILE, wave.toBuffer());
console.log(`Wrote ${OUTPUT_FILE}`);
