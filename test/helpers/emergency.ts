import {openTab, pressButton, typeText} from './actions';
import {renderApp} from './renderApp';

export async function openEmergency(options?: Parameters<typeof renderApp>[0]) {
  const device = await renderApp(options);
  await openTab('Emergency');
  return device;
}

export function typeMessage(text: string) {
  return typeText('Morse message', text);
}

export async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton('Send message');
}
