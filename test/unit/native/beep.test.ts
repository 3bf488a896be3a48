import {createBeep} from '../../../src/native/beep';
import {setPlatform} from '../../helpers/nativeModules';

const play = jest.fn();
const mockSound = Object.assign(
  jest.fn().mockImplementation(() => ({play})),
  {MAIN_BUNDLE: 'bundle', setCategory: jest.fn()},
);

jest.mock('react-native-sound', () => ({default: mockSound}));

function completeLoad(error: Error | null) {
  const [, , onLoad] = mockSound.mock.lastCall;
  onLoad(error);
}

beforeEach(() => jest.clearAllMocks());

it('loads nothing before the first beep', () => {
  createBeep();

  expect(mockSound).not.toHaveBeenCalled();
});

it('plays the first beep when its file has loaded', () => {
  createBeep().play();

  completeLoad(null);

  expect(play).toHaveBeenCalledTimes(1);
});

it('reuses the loaded file', () => {
  const beep = createBeep();
  beep.play();
  completeLoad(null);

  beep.play();

  expect(mockSound.mock.calls).toEqual([
    ['beep.wav', 'bundle', expect.any(Function)],
  ]);
  expect(play).toHaveBeenCalledTimes(2);
});

it('loads again after a failure', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const beep = createBeep();
  beep.play();
  completeLoad(new Error('Simulated load failure'));

  beep.play();

  expect(mockSound).toHaveBeenCalledTimes(2);
  expect(play).not.toHaveBeenCalled();
});

it.each([
  ['android', ['Playback', true]],
  ['ios', ['Ambient']],
] as const)('sets the %s category to %j', (platform, expected) => {
  setPlatform(platform);

  createBeep().play();

  expect(mockSound.setCategory.mock.calls).toEqual([expected]);
});
