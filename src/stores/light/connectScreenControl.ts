import {shallow} from 'zustand/vanilla/shallow';
import {isSignal, type LightState} from '../../domain/light/lightSession';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {Settings} from '../../storage/settings';
import {combineSubscriptions} from '../combineSubscriptions';
import type {EntityStore} from '../entityStore';
import type {ScreenControlStore} from '../screenControlStore';
import type {LightStore} from './lightStore';

type ScreenRequest = {brightness: number | null} | null;

function getScreenRequest(
  {session, prompt}: LightState,
  {redDimness}: Settings,
): ScreenRequest {
  if (session === null) {
    const isSignalCutOff =
      prompt?.kind === 'lowBattery' && isSignal(prompt.request);
    return isSignalCutOff ? {brightness: null} : null;
  }
  if (session.output === 'led') {
    return {brightness: null};
  }
  return {brightness: session.request.mode === 'red' ? redDimness : 1};
}

/** Keeps the screen awake in every mode, because auto-lock would end the light. */
export function connectScreenControl(
  light: LightStore,
  settings: EntityStore<Settings>,
  screenControl: ScreenControlStore,
): Unsubscribe {
  let heldRequest: ScreenRequest = null;
  let release: Unsubscribe | null = null;

  function updateRequest() {
    const request = getScreenRequest(light.getState(), settings.getValue());
    if (shallow(request, heldRequest)) {
      return;
    }
    // Acquiring before releasing avoids a frame at the system's brightness.
    const releasePrevious = release;
    heldRequest = request;
    release = request && screenControl.acquire(request.brightness);
    releasePrevious?.();
  }

  return combineSubscriptions(
    light.subscribe(updateRequest),
    settings.subscribe(updateRequest),
  );
}
