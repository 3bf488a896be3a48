import {createBeep} from '../../../src/native/beep';
import {setPlatform} from '../../helpers/nativeModules';

const play = jest.fn();
const release = jest.fn();
const isLoaded = jest.fn();
const mockSound = Object.assign(
  jest.fn().mockImplementation(() => ({play, release, isLoaded})),
  {MAIN_BUNDLE: 'bundle', setCategory: jest.fn()},
);

jest.mock('react-native-sound', () => ({default: mockSound}));

function completeLoad(error: Error | null) {
  const [, , onLoad] = mockSound.mock.lastCall;
  isLoaded.mockReturnValue(error === null);
  onLoad(error);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  isLoaded.mockReturnValue(false);
});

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

it('releases the file after 1 s without a beep', () => {
  createBeep().play();
  completeLoad(null);

  jest.advanceTimersByTime(1000);

  expect(release).toHaveBeenCalledTimes(1);
});

it('keeps the file loaded while beeps repeat', () => {
  const beep = createBeep();
  beep.play();
  completeLoad(null);

  jest.advanceTimersByTime(700);
  beep.play();
  jest.advanceTimersByTime(700);

  expect(release).not.toHaveBeenCalled();
});

it('does not release a file that is still loading', () => {
  const beep = createBeep();
  beep.play();

  beep.play();
  jest.advanceTimersByTime(1000);

  expect(release).not.toHaveBeenCalled();
});

it('loads again after a release', () => {
  const beep = createBeep();
  beep.play();
  completeLoad(null);
  jest.advanceTimersByTime(1000);

  beep.play();

  expect(mockSound).toHaveBeenCalledTimes(2);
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
