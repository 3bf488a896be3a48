import {createStore} from 'zustand/vanilla';
import {SECOND_MS} from '../../src/domain/time';
import type {SensorKind, SensorReading} from '../../src/ports/SensorPort';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {DEFAULT_ENVIRONMENT, type EnvironmentStore} from './environment';
import {addPoseChange, type PoseChange} from './poseChanges';
import {SENSOR_MODELS, simulateFix, type SimulationState} from './sensorModels';

const BATCH_INTERVAL_MS = 50;
const FIX_INTERVAL_MS = 1000;
/** Bounds the batch that follows a period in which the browser paused the tab. */
const MAX_BATCH_DURATION_MS = 2000;
const ON_CHANGE_KINDS: SensorKind[] = ['light', 'proximity'];

/** Returns a function that gives the readings due since its previous call. */
function createSampler(kind: SensorKind, rateHz: number) {
  let timestampMs = performance.now();
  let previousValue: number | undefined;

  return function takeReadings(environment: SimulationState) {
    const nowMs = performance.now();
    const accuracy =
      kind === 'magnetometer' ? environment.magnetometerAccuracy : null;
    const readings: SensorReading[] = [];
    timestampMs = Math.max(timestampMs, nowMs - MAX_BATCH_DURATION_MS);
    for (; timestampMs <= nowMs; timestampMs += SECOND_MS / rateHz) {
      const values = SENSOR_MODELS[kind](environment, timestampMs / SECOND_MS);
      if (!ON_CHANGE_KINDS.includes(kind) || values[0] !== previousValue) {
        readings.push({values, timestampMs, accuracy});
      }
      previousValue = values[0];
    }
    return readings;
  };
}

/** Feeds every running sensor stream and location watch from the returned store. */
export function startSensorSimulation({
  sensors,
  location,
}: FakeServices): EnvironmentStore {
  const store = createStore(() => DEFAULT_ENVIRONMENT);
  const samplers = new WeakMap<object, ReturnType<typeof createSampler>>();
  let poseChanges: PoseChange[] = [];

  store.subscribe((endPose, startPose) => {
    const startSec = performance.now() / SECOND_MS;
    poseChanges = addPoseChange(poseChanges, {startPose, endPose, startSec});
  });

  function emitBatches() {
    const environment = store.getState();
    sensors.streams.forEach((stream, kind) => {
      const takeReadings =
        samplers.get(stream) ?? createSampler(kind, stream.rateHz);
      samplers.set(stream, takeReadings);
      const readings = environment.areSensorsReporting
        ? takeReadings({...environment, poseChanges})
        : [];
      if (readings.length > 0) {
        sensors.emitReadings(kind, readings);
      }
    });
  }

  function emitLocation() {
    const environment = store.getState();
    if (environment.gpsState === 'tracking') {
      location.emitFix(simulateFix(environment));
    } else if (environment.gpsState === 'disabled') {
      location.emitError('disabled');
    }
  }

  setInterval(emitBatches, BATCH_INTERVAL_MS);
  setInterval(emitLocation, FIX_INTERVAL_MS);
  return store;
}
