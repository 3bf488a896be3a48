import fc from 'fast-check';
import {createStores} from '../../../src/stores/createStores';
import {createFakeServices} from '../../fakes/createFakeServices';

const LONGEST_MORSE_GAP_MS = 1400;
const IDLE_TIMEOUT_MS = 300;

const requestArbitrary = fc.constantFrom(
  {mode: 'steady'},
  {mode: 'strobe', trigger: 'rate'},
  {mode: 'strobe', trigger: 'music'},
  {mode: 'strobe', trigger: 'banner'},
  {mode: 'sos'},
  {mode: 'morse', text: 'HI', isRepeating: true},
  {mode: 'key'},
  {mode: 'screen'},
  {mode: 'red'},
);

/** Maps each action's name to the arbitrary of its argument and to its effect. */
const ACTIONS = {
  start: [requestArbitrary, ({light}, request) => light.start(request)],
  stop: [fc.constant(null), ({light}) => light.stop()],
  flashOnBeat: [
    fc.constantFrom(0, 40),
    ({lightOutput}, delayMs) => lightOutput.flashLed(delayMs, 50),
  ],
  answerPrompt: [
    fc.boolean(),
    ({light}, isAccepted) =>
      isAccepted ? light.acceptPrompt() : light.dismissPrompt(),
  ],
  selectTimer: [
    fc.constantFrom(0, 5),
    ({light}, timerMin) => light.selectTimer(timerMin),
  ],
  setLevel: [
    fc.integer({min: 1, max: 5}),
    ({settings}, torchLevel) => settings.merge({torchLevel}),
  ],
  setBattery: [
    fc.constantFrom(3, 5, 6, null),
    ({services}, levelPercent) => services.battery.setState({levelPercent}),
  ],
  setAppState: [
    fc.constantFrom('active', 'inactive', 'background'),
    ({services}, appState) => services.lifecycle.setState(appState),
  ],
  setTorchFailure: [
    fc.constantFrom(null, 'failed', 'unavailable'),
    ({services}, failure) => (services.torch.failure = failure),
  ],
  interruptTorch: [
    fc.constantFrom('external', 'unavailable', 'failed'),
    ({services}, reason) => services.torch.interrupt(reason),
  ],
  answerDialog: [
    fc.constantFrom('granted', 'denied', 'blocked'),
    ({services: {permissions}}, status) =>
      permissions.dialogs
        .getState()
        .names.forEach(() => permissions.answerDialog(status)),
  ],
  advanceTime: [
    fc.constantFrom(0, 30, 700, 300_000),
    (_stores, durationMs) => jest.advanceTimersByTime(durationMs),
  ],
};

const actionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [argumentArbitrary]]) => ({
    arbitrary: fc.tuple(fc.constant(name), argumentArbitrary),
    weight: name === 'start' ? 4 : 1,
  })),
);

const scenarioArbitrary = fc.record({
  camera: fc.constantFrom('granted', 'denied'),
  latencyMs: fc.constantFrom(0, 80),
  actions: fc.array(actionArbitrary, {maxLength: 25, size: 'max'}),
});

/** Runs random scenarios, and calls `assertInvariant` once the torch is idle. */
function checkInvariant(assertInvariant) {
  return fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ({camera, latencyMs, actions}) => {
        jest.clearAllTimers();
        const stores = createStores(
          createFakeServices({permissions: {camera}, torch: {latencyMs}}),
        );
        stores.connect();
        await jest.advanceTimersByTimeAsync(0);
        for (const [name, argument] of actions) {
          const [, applyAction] = ACTIONS[name];
          await applyAction(stores, argument);
        }
        await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
        await assertInvariant(stores.light.getState(), stores);
      },
    ),
    {numRuns: 300},
  );
}

async function observeLed(torch) {
  const transitionCount = torch.transitionTimesMs.length;
  await jest.advanceTimersByTimeAsync(LONGEST_MORSE_GAP_MS);
  return torch.transitionTimesMs.length > transitionCount
    ? 'flashing'
    : torch.level;
}

it('drives the LED only as the one current session requires', () =>
  checkInvariant(async ({session}, {services, settings}) => {
    const expectedByMode = {
      steady: settings.getValue().torchLevel,
      key: 5,
      strobe: session?.request.trigger === 'rate' ? 'flashing' : 0,
      sos: 'flashing',
      morse: 'flashing',
    };
    const expected =
      session?.output === 'led' ? expectedByMode[session.request.mode] : 0;

    expect(await observeLed(services.torch)).toBe(expected);
  }));

it('overrides brightness only while the screen is the light', () =>
  checkInvariant(({session}, {services}) => {
    const screenBrightness = session?.request.mode === 'red' ? 0.45 : 1;

    expect(services.screenControl.getState().brightness).toBe(
      session?.output === 'screen' ? screenBrightness : null,
    );
  }));

it('keeps the screen awake only for a light or a signal cut off by the battery', () =>
  checkInvariant(({session, prompt}, {services}) => {
    const isSignalCutOff =
      prompt?.kind === 'lowBattery' &&
      ['sos', 'morse'].includes(prompt.request.mode);

    expect(services.screenControl.getState().isKeptAwake).toBe(
      session !== null || isSignalCutOff,
    );
  }));

it('has no session in the background', () =>
  checkInvariant(({session}, {services}) => {
    expect(
      session !== null && services.lifecycle.getState() === 'background',
    ).toBe(false);
  }));
