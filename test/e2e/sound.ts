import type {AudioSimulation} from '../../dev/simulation/audioSimulation';
import type {AppDriver} from './fixtures';

/** Changes what the preview's microphone hears. */
export function setSound(
  {page}: AppDriver,
  settings: Partial<ReturnType<AudioSimulation['getState']>>,
) {
  return page.evaluate(state => window.audio.setState(state), settings);
}
