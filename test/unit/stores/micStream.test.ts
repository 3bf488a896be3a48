import {createMicStream} from '../../../src/stores/micStream';
import {createFakeServices} from '../../fakes/createFakeServices';

const CHUNK = Int16Array.of(3, -2);

function startStream() {
  const services = createFakeServices();
  const startSpy = jest.spyOn(services.mic, 'start');
  const stream = createMicStream({services});
  const listener = jest.fn();
  const unsubscribe = stream.subscribeToSamples(listener);
  return {mic: services.mic, startSpy, stream, listener, unsubscribe};
}

it('delivers one stream to every listener', () => {
  const {mic, startSpy, stream, listener} = startStream();
  const secondListener = jest.fn();
  stream.subscribeToSamples(secondListener);

  mic.emitSamples(CHUNK);

  expect(listener).toHaveBeenCalledWith(CHUNK);
  expect(secondListener).toHaveBeenCalledWith(CHUNK);
  expect(startSpy).toHaveBeenCalledTimes(1);
});

it('closes the microphone when the last listener leaves', () => {
  const {mic, stream, unsubscribe} = startStream();
  const unsubscribeSecond = stream.subscribeToSamples(jest.fn());

  unsubscribe();
  expect(mic.isRecording).toBe(true);
  unsubscribeSecond();
  expect(mic.isRecording).toBe(false);
});

it('restarts one second after a failure', () => {
  const {mic} = startStream();

  mic.emitError();
  expect(mic.isRecording).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(mic.isRecording).toBe(true);
});

it('stays interrupted until audio arrives again', () => {
  const {mic, stream} = startStream();
  mic.emitError();

  jest.advanceTimersByTime(1000);
  expect(stream.getState().isInterrupted).toBe(true);
  mic.emitSamples(CHUNK);
  expect(stream.getState().isInterrupted).toBe(false);
});

it('does not restart after the last listener has left', () => {
  const {mic, stream, unsubscribe} = startStream();
  mic.emitError();

  unsubscribe();
  jest.advanceTimersByTime(5000);
  stream.restartStream();

  expect(mic.isRecording).toBe(false);
  expect(stream.getState().isInterrupted).toBe(false);
});

it('reports 2 seconds of zeros as an interruption, without a restart', () => {
  const {mic, startSpy, stream} = startStream();

  mic.emitSamples(new Int16Array(88_200));
  jest.advanceTimersByTime(5000);

  expect(stream.getState().isInterrupted).toBe(true);
  expect(startSpy).toHaveBeenCalledTimes(1);
});

it('does not add up separate short silences', () => {
  const {mic, stream} = startStream();

  mic.emitSamples(new Int16Array(66_150));
  mic.emitSamples(CHUNK);
  mic.emitSamples(new Int16Array(66_150));

  expect(stream.getState().isInterrupted).toBe(false);
});
