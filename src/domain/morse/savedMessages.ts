import {normalizeMorseText} from './normalizeMorseText';

export const MAX_MESSAGE_COUNT = 50;

const BUILT_IN_TEXTS = ['HELP', 'INJURED', 'NEED WATER', 'LOST', 'ALL OK'];

export interface CustomMessage {
  id: string;
  /** As typed, before normalisation. */
  text: string;
  createdAt: string;
}

/** Returns the normalised texts of `messages`, then the built-in ones, each once. */
export function listSendableTexts(messages: CustomMessage[]): string[] {
  const texts = messages.map(({text}) => normalizeMorseText(text).text);
  return [...new Set([...texts, ...BUILT_IN_TEXTS])];
}

/** Keeps the newest first, so a restored message returns to its index. */
export function insertMessage(
  messages: CustomMessage[],
  message: CustomMessage,
): CustomMessage[] {
  return [message, ...messages].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
