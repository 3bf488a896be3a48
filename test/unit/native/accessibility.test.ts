import {AccessibilityInfo} from 'react-native';
import {createAccessibility} from '../../../src/native/accessibility';
import {createNativeEvent, flushPromises} from '../../helpers/nativeModules';

const infoMock = jest.mocked(AccessibilityInfo);

function subscribeToPreferences() {
  const screenReaderChanged = createNativeEvent<boolean>();
  const reduceMotionChanged = createNativeEvent<boolean>();
  const events: Record<string, jest.Mock> = {
    screenReaderChanged,
    reduceMotionChanged,
  };
  infoMock.addEventListener.mockImplementation((name, listener) =>
    events[name](listener),
  );
  const preferences = {};
  const unsubscribe = createAccessibility().subscribe(change =>
    Object.assign(preferences, change),
  );
  return {preferences, unsubscribe, screenReaderChanged, reduceMotionChanged};
}

beforeEach(() => {
  infoMock.isScreenReaderEnabled.mockResolvedValue(true);
  infoMock.isReduceMotionEnabled.mockResolvedValue(false);
});

it('reports the current preferences', async () => {
  const {preferences} = subscribeToPreferences();

  await flushPromises();

  expect(preferences).toEqual({
    isScreenReaderEnabled: true,
    isMotionReduced: false,
  });
});

it('reports a preference as off when its query fails', async () => {
  infoMock.isScreenReaderEnabled.mockRejectedValue(
    new Error('Simulated query failure'),
  );
  const {preferences} = subscribeToPreferences();

  await flushPromises();

  expect(preferences).toMatchObject({isScreenReaderEnabled: false});
});

it('keeps a change that precedes the result of the initial query', async () => {
  const {preferences, reduceMotionChanged} = subscribeToPreferences();

  reduceMotionChanged.emit(true);
  await flushPromises();

  expect(preferences).toMatchObject({isMotionReduced: true});
});

it('reports nothing after unsubscribe', async () => {
  const {preferences, unsubscribe, screenReaderChanged} =
    subscribeToPreferences();

  unsubscribe();
  screenReaderChanged.emit(true);
  await flushPromises();

  expect(preferences).toEqual({});
});

it('queues an announcement behind the current speech', () => {
  createAccessibility().announce('Torch on');

  expect(infoMock.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Torch on',
    {queue: true},
  );
});
