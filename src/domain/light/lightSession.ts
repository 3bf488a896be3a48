import type {Countdown} from './countdown';

export const MAX_TORCH_LEVEL = 5;

export type LightRequest =
  | {mode: 'steady'}
  /** `music` and `banner` flash on beats; `banner` never uses the screen. */
  | {mode: 'strobe'; trigger: 'rate' | 'music' | 'banner'}
  | {mode: 'sos'}
  /** `text` is normalised and not empty. */
  | {mode: 'morse'; text: string; isRepeating: boolean}
  /** The Morse key: lit at full strength while it is held. */
  | {mode: 'key'}
  | {mode: 'screen'}
  | {mode: 'red'};

/** The modes that the Light tab's power button can start. */
export type TorchMode = 'steady' | 'strobe' | 'sos';

/** Why a request for the LED could not use it. */
export type LedFailure =
  | 'noTorch'
  | 'permissionPending'
  | 'permissionDenied'
  | 'permissionBlocked'
  | 'unavailable'
  | 'failed';

export interface LightSession {
  request: LightRequest;
  output: 'led' | 'screen';
}

/** A question whose acceptance starts `request`. */
export interface LightPrompt {
  kind:
    | 'photosensitivity'
    | 'replaceSos'
    | 'lowBattery'
    | 'signalInterrupted'
    | 'ledUnavailable';
  request: LightRequest;
}

export interface LightState {
  /** Null while the light is off. */
  session: LightSession | null;
  countdown: Countdown | null;
  /** Set when the latest request could not use the LED. */
  ledFailure: LedFailure | null;
  prompt: LightPrompt | null;
}

export function isSignal({mode}: LightRequest): boolean {
  return mode === 'sos' || mode === 'morse';
}

export function isBeatDriven(request: LightRequest): boolean {
  return request.mode === 'strobe' && request.trigger !== 'rate';
}

export function prefersLed({mode}: LightRequest): boolean {
  return mode !== 'screen' && mode !== 'red';
}

export function mustConfirmReplacingSos(request: LightRequest): boolean {
  return request.mode === 'morse' || isBeatDriven(request);
}

/**
 * True for steady, strobe, screen and red light, which take the default timer.
 * Signals, the Morse key and the banner's flashes run until they are stopped.
 */
export function isIllumination(request: LightRequest): boolean {
  return request.mode === 'strobe'
    ? request.trigger !== 'banner'
    : !isSignal(request) && request.mode !== 'key';
}

/** True if `next` keeps the countdown of `running`, which it replaces. */
export function continuesCountdown(
  running: LightRequest,
  next: LightRequest,
): boolean {
  if (running.mode === 'morse' && next.mode === 'morse') {
    return running.text === next.text;
  }
  return (
    (running.mode === 'sos' && next.mode === 'sos') ||
    (isIllumination(running) && isIllumination(next))
  );
}

/** Returns the session that replaces `request` without an LED, if any. */
export function getFallbackSession(request: LightRequest): LightSession | null {
  if (request.mode === 'strobe' && request.trigger === 'banner') {
    return null;
  }
  const isScreenCapable = isSignal(request) || request.mode === 'key';
  return {
    request: isScreenCapable ? request : {mode: 'screen'},
    output: 'screen',
  };
}

/** True if `session` fills the screen. The Morse key stays on its own screen. */
export function isFullscreenSession(session: LightSession | null): boolean {
  return session?.output === 'screen' && session.request.mode !== 'key';
}

export function isRepeatingLedSignal(session: LightSession | null): boolean {
  if (session?.output !== 'led') {
    return false;
  }
  const {request} = session;
  return (
    request.mode === 'sos' || (request.mode === 'morse' && request.isRepeating)
  );
}
