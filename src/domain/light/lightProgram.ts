import type {FlashPattern} from '../../ports/TorchPort';
import {encodeMorse} from '../morse/encodeMorse';
import {MAX_SAFE_MORSE_WPM} from '../morse/morseSpeed';
import {
  MAX_TORCH_LEVEL,
  type LightRequest,
  type LightSession,
} from './lightSession';
import {createStrobePattern} from './strobe';

const SOS_TEXT = 'SOS';

interface LightSettings {
  torchLevel: number;
  strobeHz: number;
  morseWpm: number;
  strobeWarningAccepted: boolean;
}

/** What the output does during a session. */
export type LightProgram =
  | {kind: 'idle'}
  | {kind: 'constant'; level: number}
  | ({kind: 'pattern'} & FlashPattern);

/** Screen SOS always stays at a safe speed; a message, until the warning is accepted. */
export function getSignalWpm(
  {request, output}: LightSession,
  {morseWpm, strobeWarningAccepted}: LightSettings,
): number {
  const isLimited =
    output === 'screen' && (request.mode === 'sos' || !strobeWarningAccepted);
  return isLimited ? Math.min(morseWpm, MAX_SAFE_MORSE_WPM) : morseWpm;
}

/** Returns the text of a Morse message, and SOS for any other request. */
export function getSignalText(request: LightRequest | undefined): string {
  return request?.mode === 'morse' ? request.text : SOS_TEXT;
}

export function getLightProgram(
  session: LightSession,
  settings: LightSettings,
): LightProgram {
  const {request} = session;
  const createSignal = (text: string, isRepeating: boolean): LightProgram => ({
    kind: 'pattern',
    durationsMs: encodeMorse(
      text,
      getSignalWpm(session, settings),
      isRepeating,
    ),
    isRepeating,
  });

  switch (request.mode) {
    case 'steady':
      return {kind: 'constant', level: settings.torchLevel};
    case 'key':
      return {kind: 'constant', level: MAX_TORCH_LEVEL};
    case 'strobe':
      return request.trigger === 'rate'
        ? {
            kind: 'pattern',
            durationsMs: createStrobePattern(settings.strobeHz),
            isRepeating: true,
          }
        : {kind: 'idle'};
    case 'sos':
      return createSignal(SOS_TEXT, true);
    case 'morse':
      return createSignal(request.text, request.isRepeating);
    case 'screen':
    case 'red':
      return {kind: 'idle'};
  }
}
