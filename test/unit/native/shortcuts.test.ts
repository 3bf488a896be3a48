import {createShortcuts} from '../../../src/native/shortcuts';
import {createFakeLifecycle} from '../../fakes/fakeLifecycle';
import {createNativeEvent, flushPromises} from '../../helpers/nativeModules';

function setUpShortcuts() {
  const lifecycle = createFakeLifecycle();
  const onShortcutPending = createNativeEvent<void>();
  let pendingIdentifier: string | null = null;
  let isObserving = false;

  const native = {
    onShortcutPending,
    startObserving() {
      isObserving = true;
    },
    takePendingShortcut() {
      const identifier = pendingIdentifier;
      pendingIdentifier = null;
      return identifier;
    },
  };

  async function selectShortcut(identifier: string) {
    pendingIdentifier = identifier;
    if (isObserving) {
      onShortcutPending.emit();
    }
    await flushPromises();
  }

  const shortcuts = createShortcuts(native, lifecycle);
  return {shortcuts, lifecycle, selectShortcut, listener: jest.fn()};
}

it.each([
  ['torch', 'torch'],
  ['sos', 'sos'],
  ['screen', 'screen'],
  ['strobe', null],
])('maps the launch identifier %s to %p', async (identifier, expected) => {
  const {shortcuts, selectShortcut} = setUpShortcuts();
  await selectShortcut(identifier);

  expect(await shortcuts.takeLaunchShortcut()).toBe(expected);
});

it('keeps the launch shortcut from a listener that subscribes first', async () => {
  const {shortcuts, selectShortcut, listener} = setUpShortcuts();
  await selectShortcut('sos');

  shortcuts.subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
  expect(await shortcuts.takeLaunchShortcut()).toBe('sos');
});

it('holds the launch shortcut until the app is visible', async () => {
  const {shortcuts, lifecycle, selectShortcut, listener} = setUpShortcuts();
  lifecycle.setState('background');
  await selectShortcut('sos');
  shortcuts.takeLaunchShortcut().then(listener);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();

  lifecycle.setState('inactive');
  await flushPromises();

  expect(listener.mock.calls).toEqual([['sos']]);
});

it('delivers a warm shortcut only to the listener', async () => {
  const {shortcuts, selectShortcut, listener} = setUpShortcuts();
  shortcuts.subscribe(listener);

  await selectShortcut('torch');

  expect(listener.mock.calls).toEqual([['torch']]);
  expect(await shortcuts.takeLaunchShortcut()).toBeNull();
});

it('holds a warm shortcut until the app is visible', async () => {
  const {shortcuts, lifecycle, selectShortcut, listener} = setUpShortcuts();
  shortcuts.subscribe(listener);
  lifecycle.setState('background');
  await selectShortcut('sos');
  expect(listener).not.toHaveBeenCalled();

  lifecycle.setState('active');
  await flushPromises();

  expect(listener.mock.calls).toEqual([['sos']]);
});

it('leaves a held shortcut for the next launch after unsubscribe', async () => {
  const {shortcuts, lifecycle, selectShortcut, listener} = setUpShortcuts();
  const unsubscribe = shortcuts.subscribe(listener);
  lifecycle.setState('background');
  await selectShortcut('sos');

  unsubscribe();
  lifecycle.setState('active');

  expect(await shortcuts.takeLaunchShortcut()).toBe('sos');
  expect(listener).not.toHaveBeenCalled();
});
