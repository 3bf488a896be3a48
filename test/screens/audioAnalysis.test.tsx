import {screen} from '@testing-library/react-native';
import {createDrumLoop, createTone, whiteNoise} from '../fakes/audioSignals';
import {pressButton, setSlider} from '../helpers/actions';
import {playSound} from '../helpers/playSound';
import {restartApp} from '../helpers/renderApp';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {openTool} from '../helpers/tools';

const A3_LABEL = 'Note: A3, 0 cents, 220.0 Hz';

/** Plays 220 Hz with a stronger 440 Hz. */
async function openWithNote(levelDb = 70) {
  const services = await renderTool('Audio Analysis');
  await playSound(services.mic, createTone(220, [1, 2]), levelDb, 500);
  return services;
}

it('shows the note and the dominant frequency', async () => {
  await openWithNote();

  expectLabel(A3_LABEL);
  expect(screen.getByText('Strongest at 440 Hz')).toBeOnTheScreen();
});

it('shows no note and no beat for noise', async () => {
  const {mic} = await openWithNote();

  await playSound(mic, whiteNoise, 70);

  expectLabel('Note: none');
  expectLabel('Beat: none');
});

it('shows the tempo of a drum loop', async () => {
  const {mic} = await openWithNote();

  await playSound(mic, createDrumLoop(120), 80, 9000);

  expectLabel('Beat: 120 BPM');
});

it('keeps the reading and closes the microphone while paused', async () => {
  const {mic} = await openWithNote();

  await pressButton('Pause');

  expect(mic.isRecording).toBe(false);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expectLabel(A3_LABEL);
});

it('follows the sound again on Resume', async () => {
  const {mic} = await openWithNote();
  await pressButton('Pause');

  await pressButton('Resume');
  await playSound(mic, createTone(441.5), 70, 200);

  expectLabel('Note: A4, +6 cents, 441.5 Hz');
});

it('ignores a quiet note at the lowest sensitivity', async () => {
  await openWithNote(45);

  await setSlider('Sensitivity', 0);

  expectLabel('Note: none');
  expect(screen.getByText('Too quiet')).toBeOnTheScreen();
});

it('keeps the sensitivity after a restart', async () => {
  const services = await openWithNote();
  await setSlider('Sensitivity', 0.8);

  await restartApp(services);
  await openTool('Audio Analysis');

  expect(
    screen.getByRole('adjustable', {name: 'Sensitivity'}),
  ).toHaveAccessibilityValue({text: '80%'});
});
