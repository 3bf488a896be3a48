import {useMemo} from 'react';
import {createCompass} from '../domain/compass/compass';
import {computeEarthField} from '../domain/compass/earthField';
import {LOW_PASS_RATE_HZ} from '../domain/sensors/lowPass';
import type {LocationFix} from '../ports/LocationPort';
import {useMeasurement} from './useMeasurement';
import {useSensorStream} from './useSensorStream';

/** `fix` supplies the declination and the field strength to expect. */
export function useCompass(fix: LocationFix | null) {
  const earthField = useMemo(() => fix && computeEarthField(fix), [fix]);
  const {measurement, reading, schedulePublish} = useMeasurement(createCompass);
  const magnetometer = useSensorStream({
    kind: 'magnetometer',
    rateHz: LOW_PASS_RATE_HZ,
    onReadings(readings) {
      measurement.addMagnetometerReadings(readings, earthField?.magnitudeUT);
      schedulePublish();
    },
  });
  const hasMagnetometer = magnetometer.status === 'available';
  const accelerometer = useSensorStream({
    kind: 'accelerometer',
    rateHz: LOW_PASS_RATE_HZ,
    isEnabled: hasMagnetometer,
    onReadings(readings) {
      measurement.addAccelerometerReadings(readings);
      schedulePublish();
    },
  });
  const sensor =
    hasMagnetometer && accelerometer.status !== 'available'
      ? {sensorName: 'motion sensor', stream: accelerometer}
      : {sensorName: 'magnetic sensor', stream: magnetometer};
  const isMeasuring = sensor.stream.status === 'available';
  // The gyroscope is optional, so its status is ignored.
  useSensorStream({
    kind: 'gyroscope',
    rateHz: LOW_PASS_RATE_HZ,
    isEnabled: isMeasuring,
    onReadings: measurement.addGyroscopeReadings,
  });

  return {
    /** The sensor whose state explains a null `reading`. */
    sensor,
    reading: isMeasuring ? reading : null,
    declinationDeg: earthField?.declinationDeg ?? null,
  };
}
