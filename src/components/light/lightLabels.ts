import type {LightRequest} from '../../domain/light/lightSession';

/** The name of each mode in sentences such as "Torch is on". */
export const LIGHT_NAMES: Record<LightRequest['mode'], string> = {
  steady: 'Torch',
  strobe: 'Strobe',
  sos: 'SOS',
  morse: 'Morse signal',
  key: 'Morse key',
  screen: 'Screen light',
  red: 'Red light',
};
