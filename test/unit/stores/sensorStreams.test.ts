import type {SensorKind} from '../../../src/ports/SensorPort';
import {createSensorStreams} from '../../../src/stores/sensorStreams';
import {createFakeServices} from '../../fakes/createFakeServices';

const READINGS = [{values: [1, 2, 3], timestampMs: 0, accuracy: null}];

function setUpStreams() {
  const services = createFakeServices();
  const streams = createSensorStreams({services});

  function addSubscriber(rateHz: number, kind: SensorKind = 'gyroscope') {
    const listener = {onReadings: jest.fn(), onError: jest.fn()};
    const unsubscribe = streams.subscribe({kind, rateHz, ...listener});
    return {...listener, unsubscribe};
  }

  return {sensors: services.sensors, addSubscriber};
}

it('delivers one hardware stream to every subscriber', () => {
  const {sensors, addSubscriber} = setUpStreams();
  const first = addSubscriber(50);
  const second = addSubscriber(50);

  sensors.emitReadings('gyroscope', READINGS);

  expect(first.onReadings.mock.calls).toEqual([[READINGS]]);
  expect(second.onReadings.mock.calls).toEqual([[READINGS]]);
});

it('runs at the highest subscribed rate', () => {
  const {sensors, addSubscriber} = setUpStreams();

  addSubscriber(20);
  addSubscriber(200);
  addSubscriber(50);

  expect(sensors.streams.get('gyroscope')?.rateHz).toBe(200);
});

it('lowers the rate when the fastest subscriber unsubscribes', () => {
  const {sensors, addSubscriber} = setUpStreams();
  addSubscriber(20);

  addSubscriber(200).unsubscribe();

  expect(sensors.streams.get('gyroscope')?.rateHz).toBe(20);
});

it('stops the hardware when the last subscriber unsubscribes', () => {
  const {sensors, addSubscriber} = setUpStreams();

  addSubscriber(50).unsubscribe();

  expect(sensors.streams.size).toBe(0);
});

it('reports an error only to the subscribers of that sensor', () => {
  const {sensors, addSubscriber} = setUpStreams();
  const gyroscope = addSubscriber(50, 'gyroscope');
  const barometer = addSubscriber(50, 'barometer');

  sensors.emitError('gyroscope');

  expect(gyroscope.onError).toHaveBeenCalledTimes(1);
  expect(barometer.onError).not.toHaveBeenCalled();
});
