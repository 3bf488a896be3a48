import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  runAction,
  selectOption,
  toggleSwitch,
} from '../helpers/actions';
import {renderApp, restartApp} from '../helpers/renderApp';

async function cycleAppState({lifecycle}) {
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

      await cycleAppState(device);

      expect(device.torch.isOn).toBe(expectedIsOn);
    },
  );

  it('is overridden by a shortcut on a warm start', async () => {
    const {lifecycle, shortcuts, torch} = await renderApp({settings});
    await runAction(() => lifecycle.setState('background'));

    await runAction(() => shortcuts.selectShortcut('screen'));
    await runAction(() => lifecycle.setState('active'));

    expect(torch.calls).toEqual(['turnOn', 'turnOff']);
  });

  it('leaves the torch off on returning after red light', async () => {
    const device = await renderApp({settings});
    await selectOption('Red');

    await cycleAppState(device);

    expect(device.torch.isOn).toBe(false);
  });

  it('is overridden by a shortcut on a cold start', async () => {
    const {torch} = await renderApp({settings, launchShortcut: 'screen'});

    expect(torch.calls).toEqual([]);
  });
});

it('keeps SOS from a shortcut running when the battery then reads 4%', async () => {
  const {battery, lifecycle, shortcuts} = await renderApp({
    prepare: services => jest.spyOn(services.battery, 'getStatus'),
  });
  await runAction(() => lifecycle.setState('background'));
  battery.getStatus.mockReturnValue(new Promise(() => {}));
  await runAction(() => shortcuts.selectShortcut('sos'));
  await runAction(() => lifecycle.setState('active'));

  await runAction(() => battery.setState({levelPercent: 4}));

  expect(screen.getByRole('button', {name: 'Stop SOS'})).toBeOnTheScreen();
});

it('selects Steady for the power button after the torch shortcut', async () => {
  const {shortcuts} = await renderApp();
  await selectOption('Strobe');

  await runAction(() => shortcuts.selectShortcut('torch'));
  await pressButton('Turn off');

  expect(screen.getByRole('radio', {name: 'Steady'})).toBeChecked();
});

it('closes an open sheet that would cover a screen SOS', async () => {
  const {shortcuts} = await renderApp({hasTorch: false});
  await pressButton('Timer off');

  await runAction(() => shortcuts.selectShortcut('sos'));

  expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
});
