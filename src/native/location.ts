import {Platform} from 'react-native';
import type * as Geolocation from 'react-native-geolocation-service';
import {computeGeoidHeightM} from '../domain/location/geoid';
import type {
  LocationFix,
  LocationListener,
  LocationPort,
} from '../ports/LocationPort';

const UPDATE_INTERVAL_MS = 1000;

// Values of the library's PositionError.
const PERMISSION_DENIED_CODE = 1;
const POSITION_UNAVAILABLE_CODE = 2;
/** On iOS only the message separates this error from a momentary loss of signal. */
const IOS_DISABLED_MESSAGE = 'Location service is turned off';

/** Evaluating the library creates its native module, so launch does not import it. */
function loadGeolocation(): typeof Geolocation {
  return require('react-native-geolocation-service').default;
}

function convertAltitude({
  latitude,
  longitude,
  altitude,
  altitudeAccuracy = null,
}: Geolocation.GeoCoordinates) {
  // A missing altitude arrives as 0 with an accuracy of 0 or less. Android 7
  // reports no accuracy at all.
  const isMissing =
    altitudeAccuracy === null ? altitude === 0 : altitudeAccuracy <= 0;
  if (altitude === null || isMissing) {
    return {altitudeM: null, altitudeAccuracyM: null};
  }
  // Android measures from the WGS84 ellipsoid, and iOS from mean sea level.
  const seaLevelM =
    Platform.OS === 'android' ? computeGeoidHeightM(latitude, longitude) : 0;
  return {altitudeM: altitude - seaLevelM, altitudeAccuracyM: altitudeAccuracy};
}

function convertPosition({
  coords,
  timestamp,
}: Geolocation.GeoPosition): LocationFix {
  return {
    latitudeDeg: coords.latitude,
    longitudeDeg: coords.longitude,
    accuracyM: coords.accuracy,
    ...convertAltitude(coords),
    // Satellite time is in the future for a phone whose clock is slow.
    timestampMs: Math.min(timestamp, Date.now()),
  };
}

function reportError(
  listener: LocationListener,
  {code, message}: Geolocation.GeoError,
) {
  if (code === PERMISSION_DENIED_CODE) {
    listener.onError('denied');
  } else if (code !== POSITION_UNAVAILABLE_CODE) {
    listener.onError('failed');
  } else if (Platform.OS === 'android' || message === IOS_DISABLED_MESSAGE) {
    listener.onError('disabled');
  }
}

export function createLocation(): LocationPort {
  return {
    watch(listener) {
      const geolocation = loadGeolocation();
      const watchId = geolocation.watchPosition(
        position => listener.onFix(convertPosition(position)),
        error => reportError(listener, error),
        {
          accuracy: {android: 'high', ios: 'best'},
          distanceFilter: 0,
          interval: UPDATE_INTERVAL_MS,
          // The platform's provider works offline and without Play services.
          forceLocationManager: true,
          showLocationDialog: false,
        },
      );
      return () => geolocation.clearWatch(watchId);
    },
  };
}
