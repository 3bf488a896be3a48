/** The magnitude of the most negative 16-bit sample. */
export const PCM_FULL_SCALE = 32_768;

/** Decodes little-endian 16-bit PCM. A trailing odd byte is ignored. */
export function decodePcm(base64: string): Int16Array {
  const bytes = atob(base64);
  const sampleCount = bytes.length >> 1;
  const samples = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] =
      bytes.charCodeAt(2 * index) | (bytes.charCodeAt(2 * index + 1) << 8);
  }
  return samples;
}

/** A working microphone has self-noise, so only a muted one gives all zeros. */
export function isDigitalSilence(samples: Int16Array): boolean {
  return samples.every(sample => sample === 0);
}
