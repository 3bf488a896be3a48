import {screen} from '@testing-library/react-native';
import {createTone, silence} from '../fakes/audioSignals';
import {pressButton, selectOption, setSlider} from '../helpers/actions';
import {playSound} from '../helpers/playSound';
import {getLineEnds} from '../helpers/plots';
import {restartApp} from '../helpers/renderApp';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {openTool} from '../helpers/tools';

const TONE = createTone(1000);

function openSoundMeter(options?: Parameters<typeof renderTool>[1]) {
  return renderTool('Sound Meter', options);
}

function expectLevel(text: string) {
  expectLabel(`Sound level: ${text}`);
}

it('gives 102 dB the stronger warning with its safe time', async () => {
  const {mic} = await openSoundMeter();

  await playSound(mic, TONE, 102);

  expectLevel('approximately 102.0 dB');
  expect(screen.getByText('Dangerously loud')).toBeOnTheScreen();
  expect(screen.getByText(/Safe time: 9 minutes a day/)).toBeOnTheScreen();
});

it('announces a warning once, and no lower band', async () => {
  const {mic, accessibility} = await openSoundMeter();

  for (const levelDb of [50, 75, 88, 92]) {
    await playSound(mic, TONE, levelDb, 250);
  }

  expect(accessibility.announcements).toEqual(['Loud enough to harm hearing']);
});

it('shows sustained clipping as a lower bound without a safe time', async () => {
  const {mic} = await openSoundMeter();

  await playSound(mic, TONE, 160);

  // A full-scale square wave is 20·log10(32768 / 2500) + 90 dB.
  expectLevel('at least 112.3 dB');
  expectLabel('Max: ≥ 112.3');
  expect(screen.getByText('Dangerously loud')).toBeOnTheScreen();
  expect(screen.queryByText(/Safe time/)).toBeNull();
});

it('keeps its statistics through digital silence', async () => {
  const {mic} = await openSoundMeter();
  await playSound(mic, TONE, 60);
  await playSound(mic, TONE, 100);

  await playSound(mic, silence, 0);

  expectLevel('no reading');
  for (const label of ['Min: 60.0', 'Average: 97.0', 'Max: 100.0']) {
    expectLabel(label);
  }
});

it('clears the statistics and the warning on Reset', async () => {
  const {mic} = await openSoundMeter();
  await playSound(mic, TONE, 100);

  await pressButton('Reset');

  expectLabel('Max: –');
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('starts flat and switches to A-weighting', async () => {
  const {mic} = await openSoundMeter();
  await playSound(mic, createTone(2000), 80);
  expectLevel('approximately 80.0 dB');

  await selectOption('A-weighted');

  expectLevel('approximately 81.2 dBA');
  expect(screen.getByText('dBA approximate')).toBeOnTheScreen();
});

it('keeps the weighting after a restart', async () => {
  const services = await openSoundMeter();
  await selectOption('A-weighted');

  const {mic} = await restartApp(services);
  await openTool('Sound Meter');
  await playSound(mic, createTone(2000), 80);

  expectLevel('approximately 81.2 dBA');
});

it('keeps the calibration after a restart', async () => {
  const services = await openSoundMeter();
  await pressButton('Calibrate');
  await setSlider('Adjustment', 93.5);
  await pressButton('Done');

  const {mic} = await restartApp(services);
  await openTool('Sound Meter');
  await playSound(mic, TONE, 70);

  expectLevel('approximately 73.5 dB');
});

it('returns to the default calibration', async () => {
  const {mic} = await openSoundMeter({calibration: {soundOffsetDb: 80}});
  await playSound(mic, TONE, 70);
  expectLevel('approximately 60.0 dB');

  await pressButton('Calibrate');
  await pressButton('Use default');
  await pressButton('Done');

  expectLevel('approximately 70.0 dB');
});

// On the scale of 30 to 120 dB, 48 dB is at 20% and 75 dB at 50%.
describe('history card', () => {
  it('names its period and scale', async () => {
    const {mic} = await openSoundMeter();

    await playSound(mic, TONE, 48);

    expect(screen.getByText('Last minute')).toBeOnTheScreen();
    expect(screen.getByText('30–120 dB')).toBeOnTheScreen();
  });

  it('plots a level from 59 seconds ago to the left of the current one', async () => {
    const {mic} = await openSoundMeter();
    await playSound(mic, TONE, 48);

    await playSound(mic, TONE, 75, 59_000);

    expect(getLineEnds()).toEqual([[20, 50]]);
  });

  it('drops a level from 61 seconds ago', async () => {
    const {mic} = await openSoundMeter();
    await playSound(mic, TONE, 48);

    await playSound(mic, TONE, 75, 61_000);

    expect(getLineEnds()).toEqual([[50, 50]]);
  });
});
