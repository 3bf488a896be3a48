import type {Environment} from '../../dev/simulation/environment';
import type {AppDriver} from './fixtures';

/** Changes the simulated phone's pose or surroundings, and holds it still. */
export function setEnvironment(
  {page}: AppDriver,
  changes: Partial<Environment>,
) {
  return page.evaluate(state => window.environment.setState(state), {
    handMovement: 0,
    vibrationMps2: 0,
    ...changes,
  });
}

export async function openTool(app: AppDriver, title: string) {
  await app.openTab('Tools');
  await app.pressButton(title);
}
