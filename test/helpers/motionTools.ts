import {advanceTimers, runAction} from './actions';
import {sampleSignal, type MotionSignal} from './motionSignals';
import {renderTool} from './renderTool';

export const SENSOR_KINDS = {
  'G-Force': 'accelerometer',
  Gyroscope: 'gyroscope',
  Vibration: 'accelerometer',
} as const;

export async function openMotionTool(title: keyof typeof SENSOR_KINDS) {
  const device = await renderTool(title);

  /** Consecutive calls form one stream. */
  async function emitSignal(
    signal: MotionSignal,
    {durationMs = 200, rateHz = 200, startMs = Date.now()} = {},
  ) {
    const readings = sampleSignal(signal, {startMs, durationMs, rateHz});
    await runAction(() =>
      device.sensors.emitReadings(SENSOR_KINDS[title], readings),
    );
    await advanceTimers(durationMs);
  }

  return {...device, emitSignal};
}
