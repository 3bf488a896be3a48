import type {Unsubscribe} from './Unsubscribe';

export interface MicListener {
  /** Receives mono 16-bit PCM in chunks of any size. */
  onSamples(samples: Int16Array): void;
  /** The stream failed to start or stalled; restart it to recover. */
  onError(): void;
}

export interface MicPort {
  readonly sampleRateHz: number;
  /** RMS of the input at 90 dB SPL, as a fraction of full scale. */
  readonly referenceRms: number;
  /** Delay from a sound to the delivery of the chunk that ends with it. */
  readonly inputLatencyMs: number;
  /** Supports one stream at a time. */
  start(listener: MicListener): Unsubscribe;
}
