import {startSensorSimulation} from '../../../dev/simulation/sensorSimulation';
import {convertToDegrees} from '../../../src/domain/math/angles';
import type {SensorReading} from '../../../src/ports/SensorPort';
import {createFakeServices} from '../../fakes/createFakeServices';

const SAMPLE_RATE_HZ = 50;

it.each([
  [{headingDeg: 90}, [0, 0, -90]],
  [{headingDeg: 350}, [0, 0, 10]],
  [{pitchDeg: 30}, [-30, 0, 0]],
  [{rollDeg: 30}, [0, 30, 0]],
])(
  "reports the change to %j on the preview's gyroscope",
  (pose, expectedAnglesDeg) => {
    const services = createFakeServices();
    const environment = startSensorSimulation(services);
    environment.setState({
      headingDeg: 0,
      pitchDeg: 0,
      rollDeg: 0,
      handMovement: 0,
    });
    jest.advanceTimersByTime(1000);
    const readings: SensorReading[] = [];
    services.sensors.start('gyroscope', SAMPLE_RATE_HZ, {
      onReadings: batch => readings.push(...batch),
      onError: jest.fn(),
    });
    jest.advanceTimersByTime(100);

    environment.setState(pose);
    jest.advanceTimersByTime(1000);

    const anglesDeg = [0, 1, 2].map(axisIndex =>
      convertToDegrees(
        readings.reduce((sum, {values}) => sum + values[axisIndex], 0) /
          SAMPLE_RATE_HZ,
      ),
    );
    expect(anglesDeg).toEqual(
      expectedAnglesDeg.map(angleDeg => expect.closeTo(angleDeg, 0)),
    );
  },
);
