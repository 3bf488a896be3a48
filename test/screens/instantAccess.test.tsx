import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  runAction,
  toggleSwitch,
} from '../helpers/actions';
import {renderApp, restartApp} from '../helpers/renderApp';

async function leaveAndReturn({lifecycle}) {
  await runAction(() => lifecycle.setState('background'));
  await runAction(() => lifecycle.setState('active'));
}

describe.each([
  ['torch', 'Turn off'],
  ['sos', 'Stop SOS'],
  ['screen', 'Show controls'],
])('the %s shortcut', (shortcut, expectedButton) => {
  it('starts its light from a cold start', async () => {
    await renderApp({launchShortcut: shortcut});

    expect(
      screen.getByRole('button', {name: expectedButton}),
    ).toBeOnTheScreen();
  });

  it('starts its light from a warm start on another screen', async () => {
    const {lifecycle, shortcuts} = await renderApp();
    await openTab('Settings');
    await pressButton('Licences');
    await runAction(() => lifecycle.setState('background'));

    await runAction(() => shortcuts.selectShortcut(shortcut));
    await runAction(() => lifecycle.setState('active'));

    expect(
      screen.getByRole('button', {name: expectedButton}),
    ).toBeOnTheScreen();
  });
});

describe('the SOS shortcut on the first launch ever', () => {
  const options = {launchShortcut: 'sos', permissions: {camera: 'denied'}};

  it('signals on the screen with no tap', async () => {
    await renderApp(options);

    expect(screen.getByTestId('light-fill')).toHaveStyle({
      backgroundColor: '#ffffff',
    });
  });

  it('moves to the LED when the camera is granted', async () => {
    const {permissions, torch} = await renderApp(options);

    await runAction(() => permissions.answerDialog('granted'));

    expect(torch.calls).toEqual(['playPattern']);
    expect(screen.queryByTestId('light-fill')).toBeNull();
  });
});

describe('"Torch on when opened"', () => {
  const settings = {isTorchOnAtLaunch: true};

  it('is off by default', async () => {
    const {torch} = await renderApp();

    expect(torch.calls).toEqual([]);
  });

  it('lights the torch at the next launch', async () => {
    const device = await renderApp();
    await openTab('Settings');
    await toggleSwitch('Torch on when opened');

    const {torch} = await restartApp(device);

    expect(torch.isOn).toBe(true);
  });

  it.each([
    ['Light', true],
    ['Settings', false],
  ])(
    'on returning to the %s tab, lights the torch: %s',
    async (tabName, expectedIsOn) => {
      const device = await renderApp({settings});
      await openTab(tabName);

      await leaveAndReturn(device);

      expect(device.torch.isOn).toBe(expectedIsOn);
    },
  );

  it('is overridden by a shortcut', async () => {
    const {torch} = await renderApp({settings, launchShortcut: 'screen'});

    expect(torch.calls).toEqual([]);
  });
});
