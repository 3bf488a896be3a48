import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTimers,
  performAccessibilityAction,
  pressButton,
  runAction,
} from '../helpers/actions';
import {openEmergency} from '../helpers/emergency';

const getKey = () => screen.getByRole('button', {name: 'Hold to flash'});
const fireKeyEvent = eventName =>
  runAction(() => fireEvent(getKey(), eventName));

it('lights at full strength while held', async () => {
  const {torch} = await openEmergency({settings: {torchLevel: 1}});

  await fireKeyEvent('responderGrant');

  expect(torch.level).toBe(5);
});

it.each(['responderRelease', 'responderTerminate'])(
  'turns the LED off on %s',
  async eventName => {
    const {torch} = await openEmergency();
    await fireKeyEvent('responderGrant');
    await advanceTimers(60);

    await fireKeyEvent(eventName);

    expect(torch.getDurationsMs()).toEqual([60]);
  },
);

it('stays off when the camera is granted after the key was released', async () => {
  const {permissions, torch} = await openEmergency({
    permissions: {camera: 'denied'},
  });
  await fireKeyEvent('responderGrant');
  await fireKeyEvent('responderTerminate');

  await runAction(() => permissions.answerDialog('granted'));

  expect(torch.calls).toEqual([]);
});

it('lights the screen on a device without a torch', async () => {
  await openEmergency({hasTorch: false});

  await fireKeyEvent('responderGrant');

  expect(screen.getByTestId('light-fill')).toBeOnTheScreen();
});

it('cannot interrupt a running SOS', async () => {
  const {torch} = await openEmergency();
  await pressButton('Send SOS');

  await fireKeyEvent('responderGrant');

  expect(torch.calls).toEqual(['playPattern']);
});

it.each([
  ['dot', 200],
  ['dash', 600],
])(
  'sends a %s of %i ms as an accessibility action',
  async (actionName, expectedMs) => {
    const {torch} = await openEmergency();

    await performAccessibilityAction(getKey(), actionName);
    await advanceTimers(2000);

    expect(torch.getDurationsMs()).toEqual([expectedMs]);
  },
);
