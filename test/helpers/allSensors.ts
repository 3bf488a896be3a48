import {createTone, SAMPLE_RATE_HZ, synthesizePcm} from '../fakes/audioSignals';
import type {FakeServices} from '../fakes/createFakeServices';
import {runAction} from './actions';
import {emitSensorValues} from './tools';

/**
 * Delivers 0.8 s from every source but GPS: a phone lying flat with its
 * top edge to the east, beside a 440 Hz tone of 60 dB.
 */
export async function emitAllSensors(device: FakeServices) {
  const samples = synthesizePcm(createTone(440), 60, 0.8 * SAMPLE_RATE_HZ);
  await runAction(() => device.mic.emitSamples(samples));
  await emitSensorValues(
    device,
    {
      accelerometer: [0, 0, 9.81],
      gyroscope: [0, 0, 0],
      magnetometer: [-30, 0, -40],
      barometer: [995],
      light: [320],
      proximity: [0],
    },
    {durationMs: 800},
  );
}

/** Names the sensors, location watches and microphone that are running, sorted. */
export function listSubscriptions({sensors, location, mic}: FakeServices) {
  return [
    ...sensors.streams.keys(),
    ...[...location.listeners].map(() => 'location'),
    ...(mic.isRecording ? ['microphone'] : []),
  ].sort();
}
