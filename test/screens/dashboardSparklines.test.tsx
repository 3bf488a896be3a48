import {screen} from '@testing-library/react-native';
import {createTone} from '../fakes/audioSignals';
import {advanceTimers, runAction} from '../helpers/actions';
import {createFix} from '../helpers/locationFixes';
import {playSound} from '../helpers/playSound';
import {getLineEnds} from '../helpers/plots';
import {renderTool} from '../helpers/renderTool';
import {emitSensorValues} from '../helpers/tools';

// The heights of a line's two ends, in percent.
const RISING = [0, 100];
const FALLING = [100, 0];
const CONSTANT = [50, 50];

function getSparklineEnds(title: string) {
  return getLineEnds(screen.getByLabelText(new RegExp(`^${title}:`)));
}

/** A one-value sparkline gains a point every 500 ms. */
const waitForNextPoint = () => advanceTimers(1000);

it.each([
  ['Accelerometer', 'accelerometer'],
  ['Gyroscope', 'gyroscope'],
  ['Magnetometer', 'magnetometer'],
])('follows each axis on the %s card', async (title, kind) => {
  const device = await renderTool('Sensor Dashboard');

  await emitSensorValues(device, {[kind]: [1, 9, 4]}, {durationMs: 500});
  await emitSensorValues(device, {[kind]: [9, 1, 4]}, {durationMs: 500});

  expect(getSparklineEnds(title)).toEqual([RISING, FALLING, CONSTANT]);
});

it.each([
  ['Barometer', 'barometer', [1000, 990], FALLING],
  ['Light', 'light', [400, 100], [100, 25]],
  ['Proximity', 'proximity', [0, 1], RISING],
])(
  'follows the value on the %s card',
  async (title, kind, values, expectedEnds) => {
    const device = await renderTool('Sensor Dashboard');

    for (const value of values) {
      await emitSensorValues(device, {[kind]: [value]});
      await waitForNextPoint();
    }

    expect(getSparklineEnds(title)).toEqual([expectedEnds]);
  },
);

it('follows the accuracy on the Location card', async () => {
  const {location} = await renderTool('Sensor Dashboard');

  for (const accuracyM of [40, 4]) {
    await runAction(() => location.emitFix(createFix({accuracyM})));
    await advanceTimers(100);
    await waitForNextPoint();
  }

  expect(getSparklineEnds('Location')).toEqual([[100, 10]]);
});

it.each([
  ['Sound', RISING],
  ['Pitch', FALLING],
])(
  'follows a louder, lower tone on the %s card',
  async (title, expectedEnds) => {
    const {mic} = await renderTool('Sensor Dashboard');

    await playSound(mic, createTone(880), 60);
    await waitForNextPoint();
    await playSound(mic, createTone(440), 90);
    await waitForNextPoint();

    expect(getSparklineEnds(title)).toEqual([expectedEnds]);
  },
);
