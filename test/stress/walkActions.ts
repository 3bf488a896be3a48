import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {synthesizePcm, whiteNoise} from '../fakes/audioSignals';
import {createFix} from '../helpers/locationFixes';
import {createReadings} from '../helpers/sensorReadings';

const TYPED_TEXTS = [
  '',
  ' ',
  'hi',
  ' 7,5 ',
  '-33.9',
  'مرحبا بكم',
  '👨‍👩‍👧‍👦 ok',
  'W'.repeat(500),
];
const SENSOR_VALUES = [
  [0.3, 0.2, 9.8],
  [1000, -20, 40],
  [0, 0, 0],
  [NaN, 1, 1],
  [1e9, 0, -1e9],
];

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Deleting is excluded, so that any missing favourite is a fault. */
function listControls() {
  return screen
    .queryAllByRole(/^(button|radio|switch|tab|adjustable)$/)
    .filter(
      ({props}) =>
        !/^Delete/.test(props.accessibilityLabel ?? props['aria-label']),
    );
}

function operateControl(_device, pick) {
  const control = pick(listControls());
  if (control.props.accessibilityRole === 'adjustable') {
    fireEvent(control, 'accessibilityAction', {
      nativeEvent: {actionName: pick(['increment', 'decrement'])},
    });
  } else {
    fireEvent.press(control);
    fireEvent(control, 'longPress');
  }
}

function typeText(_device, pick) {
  for (const input of screen.queryAllByDisplayValue(/.*/)) {
    fireEvent.changeText(input, pick(TYPED_TEXTS));
  }
}

function pressAndroidBack() {
  const [[, navigatorListener]] = addBackListener.mock.calls;
  navigatorListener();
}

function emitSamples({sensors, mic, location}, pick) {
  for (const kind of [...sensors.streams.keys()]) {
    const startMs = Date.now() + pick([0, 0, 0, -60_000]);
    sensors.emitReadings(
      kind,
      createReadings(pick(SENSOR_VALUES), {
        startMs,
        durationMs: 200,
        accuracy: pick([0, 3]),
      }),
    );
  }
  mic.emitSamples(synthesizePcm(whiteNoise, pick([0, 60, 130]), 6000));
  location.emitFix(createFix({altitudeM: pick([null, 30, 8000])}));
}

function failHardware({torch, sensors, mic, location}, pick) {
  torch.failure = pick([null, null, 'failed', 'unavailable']);
  torch.interrupt(pick(['external', 'unavailable', 'failed']));
  sensors.emitError(
    pick(['accelerometer', 'gyroscope', 'magnetometer', 'barometer']),
  );
  mic.emitError();
  location.emitError(pick(['denied', 'disabled', 'failed']));
}

function failStorage({storage}, pick) {
  storage.failsReads = pick([true, false, false]);
  storage.failsWrites = pick([true, false, false]);
}

function changePermissionInBackground({lifecycle, permissions}, pick) {
  lifecycle.setState('background');
  permissions.statuses.setState({
    [pick(['camera', 'microphone', 'location', 'motion'])]: pick([
      'granted',
      'granted',
      'denied',
      'blocked',
    ]),
  });
  lifecycle.setState('active');
}

function answerDialogs({permissions}, pick) {
  permissions.dialogs
    .getState()
    .names.forEach(() => permissions.answerDialog(pick(['granted', 'denied'])));
}

const changeAppState = ({lifecycle}, pick) =>
  lifecycle.setState(pick(['active', 'active', 'inactive', 'background']));
const changeBattery = ({battery}, pick) =>
  battery.setState({levelPercent: pick([4, 50, null])});
const selectShortcut = ({shortcuts}, pick) =>
  shortcuts.selectShortcut(pick(['torch', 'sos', 'screen']));

const ACTION_WEIGHTS = [
  [operateControl, 70],
  [emitSamples, 10],
  [typeText, 4],
  [answerDialogs, 4],
  [pressAndroidBack, 3],
  [changePermissionInBackground, 2],
  [changeAppState, 2],
  [failHardware, 2],
  [failStorage, 1],
  [changeBattery, 1],
  [selectShortcut, 1],
];

/** Each action appears once per unit of weight, and takes the fakes and `pick`. */
export const WALK_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array(weight).fill(action),
);
