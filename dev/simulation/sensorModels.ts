import {computePressureRatio} from '../../src/domain/location/altimeter';
import {
  addVectors,
  computeCrossProduct,
  computeMagnitude,
  scaleVector,
  STANDARD_GRAVITY_MPS2,
  type Vector3,
} from '../../src/domain/sensors/vector';
import type {LocationFix} from '../../src/ports/LocationPort';
import type {SensorKind} from '../../src/ports/SensorPort';
import type {Environment} from './environment';
import {rotateToDevice, type Pose} from './pose';
import {computeRemainingAngleDeg, type PoseChange} from './poseChanges';

// The simulated phone is in the Bernese Alps on a day of high pressure.
const LATITUDE_DEG = 46.55812;
const LONGITUDE_DEG = 7.83524;
const EARTH_FIELD_UT: Vector3 = [0, 22.1, -42.8];
const SEA_LEVEL_PRESSURE_HPA = 1021;

const WORLD_AXES: Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const DIFFERENTIATION_STEP_S = 0.001;

export interface SimulationState extends Environment {
  /** The recent changes that lead to the environment's pose. */
  poseChanges: PoseChange[];
}

type SensorModel = (
  environment: SimulationState,
  timeSec: number,
) => readonly number[];

/** Adds triangular noise of at most `amplitude`. */
function addNoise(values: readonly number[], amplitude: number) {
  return values.map(
    value => value + (Math.random() - Math.random()) * amplitude,
  );
}

function computeSine(frequencyHz: number, timeSec: number, phaseRad = 0) {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec + phaseRad);
}

function computePose(environment: SimulationState, timeSec: number): Pose {
  const computeAngleDeg = (angleName: keyof Pose) =>
    environment[angleName] -
    computeRemainingAngleDeg(environment.poseChanges, angleName, timeSec);
  const computeSway = (frequencyHz: number) =>
    environment.handMovement *
    (computeSine(frequencyHz, timeSec) +
      0.3 * computeSine(frequencyHz * 2.7, timeSec));
  return {
    headingDeg: computeAngleDeg('headingDeg') + 20 * computeSway(0.13),
    pitchDeg: computeAngleDeg('pitchDeg') + 4 * computeSway(0.31),
    rollDeg: computeAngleDeg('rollDeg') + 4 * computeSway(0.43),
  };
}

const simulateAccelerometer: SensorModel = (environment, timeSec) => {
  const {vibrationHz, vibrationMps2, handMovement} = environment;
  const liftMps2 = 3 * handMovement * computeSine(0.9, timeSec);
  const gravity = rotateToDevice(
    [0, 0, STANDARD_GRAVITY_MPS2 + liftMps2],
    computePose(environment, timeSec),
  );
  const vibration: Vector3 = [
    0.35 * computeSine(vibrationHz, timeSec, 1),
    0.15 * computeSine(vibrationHz, timeSec, 2),
    computeSine(vibrationHz, timeSec) +
      0.2 * computeSine(2 * vibrationHz, timeSec),
  ];
  return addNoise(
    addVectors(gravity, scaleVector(vibration, vibrationMps2)),
    0.03,
  );
};

/** The angular velocity is half the sum of (de/dt × e) over the world's axes e. */
const simulateGyroscope: SensorModel = (environment, timeSec) => {
  const pose = computePose(environment, timeSec);
  const nextPose = computePose(environment, timeSec + DIFFERENTIATION_STEP_S);
  const sum = WORLD_AXES.map(axis =>
    computeCrossProduct(
      rotateToDevice(axis, nextPose),
      rotateToDevice(axis, pose),
    ),
  ).reduce(addVectors);
  return addNoise(scaleVector(sum, 0.5 / DIFFERENTIATION_STEP_S), 0.002);
};

const simulateMagnetometer: SensorModel = (environment, timeSec) => {
  const field = rotateToDevice(
    EARTH_FIELD_UT,
    computePose(environment, timeSec),
  );
  const gain = 1 + environment.metalUT / computeMagnitude(EARTH_FIELD_UT);
  return addNoise(scaleVector(field, gain), 0.4);
};

export const SENSOR_MODELS: Record<SensorKind, SensorModel> = {
  accelerometer: simulateAccelerometer,
  gyroscope: simulateGyroscope,
  magnetometer: simulateMagnetometer,
  barometer: ({altitudeM}) =>
    addNoise([SEA_LEVEL_PRESSURE_HPA * computePressureRatio(altitudeM)], 0.03),
  light: ({lightLux, handMovement}, timeSec) => [
    Math.round(
      lightLux * (1 + 0.3 * handMovement * computeSine(0.31, timeSec)),
    ),
  ],
  proximity: ({isProximityNear}) => [isProximityNear ? 1 : 0],
};

export function simulateFix(environment: Environment): LocationFix {
  const [latitudeDeg, longitudeDeg] = addNoise(
    [LATITUDE_DEG, LONGITUDE_DEG],
    1e-5,
  );
  const [altitudeM] = addNoise([environment.altitudeM], 2);
  return {
    latitudeDeg,
    longitudeDeg,
    accuracyM: 4,
    altitudeM,
    altitudeAccuracyM: 6,
    timestampMs: Date.now(),
  };
}
