import {screen} from '@testing-library/react-native';
import {createTone} from '../fakes/audioSignals';
import {pressButton} from '../helpers/actions';
import {playSound} from '../helpers/playSound';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {emitSensorValues} from '../helpers/tools';

it('Acceptance 8: without the microphone the Sound Meter explains why, and the Level works', async () => {
  const services = await renderTool('Sound Meter', {
    permissions: {microphone: 'denied'},
  });
  expect(screen.getByText(/This tool listens to the sound/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Grant'})).toBeOnTheScreen();
  expect(services.mic.isRecording).toBe(false);

  await pressButton('Back');
  await pressButton('Level');
  // 9.81 m/s² tilted by 10°.
  await emitSensorValues(services, {accelerometer: [0, 1.7035, 9.661]});
  expectLabel(/^Pitch: −?10\.0°/);
});

it('Acceptance 9: a 90 dB source enters the 85+ band and shows the warning', async () => {
  const {mic} = await renderTool('Sound Meter');

  await playSound(mic, createTone(1000), 90);

  expectLabel('Sound level: approximately 90.0 dB');
  expect(screen.getByText('Loud enough to harm hearing')).toBeOnTheScreen();
  expect(screen.getByText(/Safe time: 2.5 hours a day/)).toBeOnTheScreen();
});
