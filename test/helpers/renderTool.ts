import {screen} from '@testing-library/react-native';
import {renderApp} from './renderApp';
import {openTool} from './tools';

/** Starts the app and opens the tool called `title`. */
export async function renderTool(
  title: string,
  options?: Parameters<typeof renderApp>[0],
) {
  const device = await renderApp(options);
  await openTool(title);
  return device;
}

export function expectLabel(label: string | RegExp) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
