import type {SensorKind} from '../../src/ports/SensorPort';
import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTimers, openTab, pressButton, runAction} from './actions';
import {createReadings} from './sensorReadings';

export async function openTool(title: string) {
  await openTab('Tools');
  await pressButton(title);
}

/**
 * Delivers `durationMs` of constant values from each given sensor as one batch,
 * then advances the clock by the same time, so consecutive calls form one stream.
 */
export async function emitSensorValues(
  {sensors}: Pick<FakeServices, 'sensors'>,
  valuesByKind: Partial<Record<SensorKind, readonly number[]>>,
  {durationMs = 2000, accuracy = 3} = {},
) {
  await runAction(() => {
    for (const [kind, values] of Object.entries(valuesByKind)) {
      sensors.emitReadings(
        kind,
        createReadings(values, {
          startMs: Date.now(),
          durationMs,
          accuracy: kind === 'magnetometer' ? accuracy : null,
        }),
      );
    }
  });
  await advanceTimers(durationMs);
}
