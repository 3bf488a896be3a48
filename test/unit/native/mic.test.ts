import AudioRecord from 'react-native-audio-record';
import {createMic} from '../../../src/native/mic';

jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function startMic() {
  const listener = {onSamples: jest.fn(), onError: jest.fn()};
  const stopMic = createMic().start(listener);
  const [, onData] = jest.mocked(AudioRecord.on).mock.lastCall;
  const emitBytes = (...bytes: number[]) =>
    onData(Buffer.from(bytes).toString('base64'));
  return {...listener, stopMic, emitBytes};
}

it('records 16-bit mono from the source without gain control', () => {
  startMic();

  expect(AudioRecord.init).toHaveBeenCalledWith({
    sampleRate: 44_100,
    channels: 1,
    bitsPerSample: 16,
    audioSource: 6,
    wavFile: '',
  });
  expect(AudioRecord.start).toHaveBeenCalledTimes(1);
});

it('initialises the recorder before every start', () => {
  startMic().stopMic();
  startMic();

  expect(AudioRecord.init).toHaveBeenCalledTimes(2);
});

it('decodes signed little-endian samples', () => {
  const {emitBytes, onSamples} = startMic();

  emitBytes(0x01, 0x02, 0xff, 0xff, 0xff, 0x7f, 0x00, 0x80);

  expect(onSamples).toHaveBeenCalledWith(
    Int16Array.of(513, -1, 32_767, -32_768),
  );
});

it('ignores a trailing odd byte', () => {
  const {emitBytes, onSamples} = startMic();

  emitBytes(5, 0, 9);

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(5));
});

it('reports an error when the first chunk never arrives', () => {
  const {onError} = startMic();

  jest.advanceTimersByTime(2000);

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports an error 2 seconds after the last chunk', () => {
  const {emitBytes, onError} = startMic();
  jest.advanceTimersByTime(1500);
  emitBytes(1, 0);

  jest.advanceTimersByTime(1999);
  expect(onError).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports nothing after it stops', () => {
  const {emitBytes, onSamples, onError, stopMic} = startMic();

  stopMic();
  emitBytes(1, 0);
  jest.advanceTimersByTime(5000);

  expect(AudioRecord.stop).toHaveBeenCalledTimes(1);
  expect(onSamples).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});
