import type {MicListener, MicPort} from '../../src/ports/MicPort';

export class FakeMic implements MicPort {
  sampleRateHz = 44_100;
  referenceRms = 2500 / 32_768;
  inputLatencyMs = 0;

  private listener: MicListener | null = null;

  get isRecording() {
    return this.listener !== null;
  }

  start(listener: MicListener) {
    if (this.isRecording) {
      throw new Error('A microphone stream is already running');
    }
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  emitSamples(samples: Int16Array) {
    this.listener?.onSamples(samples);
  }

  emitError() {
    this.listener?.onError();
  }
}
