import {screen} from '@testing-library/react-native';
import type {PermissionStatus} from '../../src/ports/PermissionPort';
import {createTone} from '../fakes/audioSignals';
import {advanceTimers, pressButton, runAction} from '../helpers/actions';
import {playSound} from '../helpers/playSound';
import {expectLabel, renderTool} from '../helpers/renderTool';

function openWithPermission(microphone: PermissionStatus) {
  return renderTool('Sound Meter', {permissions: {microphone}});
}

it('asks for the permission only when Grant is pressed, then measures', async () => {
  const {mic, permissions} = await openWithPermission('denied');
  expect(permissions.requests).toEqual([]);

  await pressButton('Grant');
  await runAction(() => permissions.answerDialog('granted'));

  expect(mic.isRecording).toBe(true);
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('offers the system settings once the permission is blocked', async () => {
  const {permissions} = await openWithPermission('denied');
  await pressButton('Grant');
  await runAction(() => permissions.answerDialog('blocked'));

  await pressButton('Open settings');

  expect(permissions.openSettingsCount).toBe(1);
});

it('starts on return from granting the permission in the settings', async () => {
  const {mic, lifecycle, permissions} = await openWithPermission('blocked');
  await runAction(() => lifecycle.setState('background'));
  permissions.statuses.setState({microphone: 'granted'});

  await runAction(() => lifecycle.setState('active'));

  expect(mic.isRecording).toBe(true);
});

it('says when the device has no microphone', async () => {
  await openWithPermission('unavailable');

  expect(screen.getByText('Microphone not available')).toBeOnTheScreen();
});

it('lets the screen sleep without a microphone', async () => {
  const {screenControl} = await openWithPermission('unavailable');

  expect(screenControl.getState().isKeptAwake).toBe(false);
});

it('recovers from an interruption by itself, with its statistics', async () => {
  const {mic} = await openWithPermission('granted');
  await playSound(mic, createTone(1000), 80);
  await runAction(() => mic.emitError());
  expect(screen.getByText('Microphone interrupted')).toBeOnTheScreen();

  await advanceTimers(1000);
  await playSound(mic, createTone(1000), 60);

  expectLabel('Max: 80.0');
});

it('records only while the app is visible', async () => {
  const {mic, lifecycle} = await openWithPermission('granted');

  await runAction(() => lifecycle.setState('background'));
  expect(mic.isRecording).toBe(false);
  await runAction(() => lifecycle.setState('active'));
  expect(mic.isRecording).toBe(true);
});

it('closes the microphone when the tool closes', async () => {
  const {mic} = await openWithPermission('granted');

  await pressButton('Back');

  expect(mic.isRecording).toBe(false);
});
