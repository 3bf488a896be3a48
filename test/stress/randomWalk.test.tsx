import fc from 'fast-check';
import {advanceTimers, pressButton, runAction} from '../helpers/actions';
import {renderApp} from '../helpers/renderApp';
import {WALK_ACTIONS} from './walkActions';

const STEP_COUNT = Number(process.env.WALK_STEPS ?? 300);
const SEED = Number(process.env.WALK_SEED ?? 1);
const TIMEOUT_PER_STEP_MS = 3000;
const TORCH_LATENCY_MS = 30;
const FRAME_MS = 17;

const FAVOURITES = ['first', 'second'].map(id => ({id, text: id}));

/** Returns a seeded function that picks one item of a list. */
function createPicker() {
  const numbers = fc.sample(fc.noBias(fc.nat()), {
    seed: SEED,
    numRuns: STEP_COUNT * 20,
  });
  return items => items[numbers.pop() % items.length];
}

function readFavouriteIds({storage}) {
  return JSON.parse(storage.items.get('candela.favourites')).data.map(
    ({id}) => id,
  );
}

/** Every light session keeps the screen awake, and none runs in the background. */
function hasOrphanedLed({lifecycle, screenControl, torch}) {
  return (
    torch.isOn &&
    (lifecycle.getState() === 'background' ||
      !screenControl.getState().isKeptAwake)
  );
}

/** Ends on the Light tab in the foreground, so that a leak is not hidden by leaving. */
async function turnOffFromLightTab({lifecycle, permissions, shortcuts, torch}) {
  torch.failure = null;
  await runAction(() => lifecycle.setState('active'));
  await runAction(() => shortcuts.selectShortcut('torch'));
  await runAction(() =>
    permissions.dialogs
      .getState()
      .names.forEach(() => permissions.answerDialog('granted')),
  );
  await pressButton('Turn off');
  await advanceTimers(10_000);
  // Expired notices unmount when that step ends, which requests one more frame.
  await advanceTimers(FRAME_MS);
}

it(
  `survives a random walk of ${STEP_COUNT} steps with seed ${SEED}`,
  async () => {
    const logError = jest.spyOn(console, 'error');
    const pick = createPicker();
    const device = await renderApp({
      favourites: FAVOURITES,
      torch: {latencyMs: TORCH_LATENCY_MS},
    });
    const savedIds = new Set();
    const orphanedLedSteps = [];

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      readFavouriteIds(device).forEach(id => savedIds.add(id));
      await runAction(() => pick(WALK_ACTIONS)(device, pick));
      const waitMs = pick([0, 0, 20, 80, 300]);
      await advanceTimers(waitMs);
      if (waitMs > 2 * TORCH_LATENCY_MS && hasOrphanedLed(device)) {
        orphanedLedSteps.push(stepIndex);
      }
    }
    await turnOffFromLightTab(device);

    expect({
      errors: logError.mock.calls,
      orphanedLedSteps,
      isLedOn: device.torch.isOn,
      screen: device.screenControl.getState(),
      sensorStreams: [...device.sensors.streams.keys()],
      locationWatchCount: device.location.listeners.size,
      isRecording: device.mic.isRecording,
      timerCount: jest.getTimerCount(),
      lostFavouriteIds: [...savedIds].filter(
        id => !readFavouriteIds(device).includes(id),
      ),
    }).toEqual({
      errors: [],
      orphanedLedSteps: [],
      isLedOn: false,
      screen: {isKeptAwake: false, brightness: null},
      sensorStreams: [],
      locationWatchCount: 0,
      isRecording: false,
      timerCount: 0,
      lostFavouriteIds: [],
    });
  },
  STEP_COUNT * TIMEOUT_PER_STEP_MS,
);
