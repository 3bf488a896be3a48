import AudioRecord from 'react-native-audio-record';
import {decodePcm} from '../domain/audio/pcm';
import type {MicPort} from '../ports/MicPort';

/** The one rate that every Android device supports. */
const SAMPLE_RATE_HZ = 44_100;
/** `MediaRecorder.AudioSource.VOICE_RECOGNITION`: no gain control or noise suppression. */
const ANDROID_AUDIO_SOURCE = 6;
/** Android specifies this 16-bit RMS at 90 dB SPL. It is unmeasured on iOS. */
const REFERENCE_RMS = 2500 / 32_768;
/** An estimate for the input path and the event queue; it varies by device. */
const INPUT_LATENCY_MS = 40;
/** The library reports no errors: a failed or dead stream only lacks chunks. */
const STALL_TIMEOUT_MS = 2000;

export function createMic(): MicPort {
  return {
    sampleRateHz: SAMPLE_RATE_HZ,
    referenceRms: REFERENCE_RMS,
    inputLatencyMs: INPUT_LATENCY_MS,

    start(listener) {
      const startStallTimeout = () =>
        setTimeout(() => listener.onError(), STALL_TIMEOUT_MS);
      let stallTimeout = startStallTimeout();
      let isStopped = false;

      AudioRecord.init({
        sampleRate: SAMPLE_RATE_HZ,
        channels: 1,
        bitsPerSample: 16,
        audioSource: ANDROID_AUDIO_SOURCE,
        // Required by the library's type. The patched library writes no file.
        wavFile: '',
      });
      AudioRecord.on('data', base64 => {
        // Chunks that were already queued still arrive after `stop`.
        if (!isStopped) {
          clearTimeout(stallTimeout);
          stallTimeout = startStallTimeout();
          listener.onSamples(decodePcm(base64));
        }
      });
      AudioRecord.start();

      return () => {
        isStopped = true;
        clearTimeout(stallTimeout);
        AudioRecord.stop();
      };
    },
  };
}
