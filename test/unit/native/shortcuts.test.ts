import {createShortcuts} from '../../../src/native/shortcuts';
import {createNativeEvent, flushPromises} from '../../helpers/nativeModules';

function setUpShortcuts() {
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

  const shortcuts = createShortcuts(native);
  return {shortcuts, selectShortcut, listener: jest.fn()};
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

it('delivers a warm shortcut only to the listener', async () => {
  const {shortcuts, selectShortcut, listener} = setUpShortcuts();
  shortcuts.subscribe(listener);

  await selectShortcut('torch');

  expect(listener.mock.calls).toEqual([['torch']]);
  expect(await shortcuts.takeLaunchShortcut()).toBeNull();
});
