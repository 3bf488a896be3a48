import {useMemo} from 'react';
import uuid from 'react-native-uuid';
import {normalizeMorseText} from '../domain/morse/normalizeMorseText';
import {
  customMessagesEntity,
  type CustomMessage,
} from '../storage/morseMessages';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

const BUILT_IN_TEXTS = ['HELP', 'INJURED', 'NEED WATER', 'LOST', 'ALL OK'];
const MAX_MESSAGE_COUNT = 50;

export function useSavedMessages() {
  const {notices} = useStores();
  const {value: messages, update} = useStoredEntity(customMessagesEntity);

  /** The normalised texts of the user's messages, then the built-in ones. */
  const sendableTexts = useMemo(
    () => [
      ...new Set([
        ...messages.map(({text}) => normalizeMorseText(text).text),
        ...BUILT_IN_TEXTS,
      ]),
    ],
    [messages],
  );

  function insertMessage(message: CustomMessage) {
    update(others =>
      [message, ...others].sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    );
  }

  function saveMessage(typedText: string) {
    if (sendableTexts.includes(normalizeMorseText(typedText).text)) {
      notices.show('That message is already saved.');
    } else if (messages.length >= MAX_MESSAGE_COUNT) {
      notices.show(
        `You have ${MAX_MESSAGE_COUNT} messages. Delete one to save another.`,
      );
    } else {
      insertMessage({
        id: uuid.v4(),
        text: typedText.trim(),
        createdAt: new Date().toISOString(),
      });
      notices.show('Message saved.');
    }
  }

  function deleteMessage(message: CustomMessage) {
    update(others => others.filter(({id}) => id !== message.id));
    notices.show('Message deleted.', {
      label: 'Undo',
      onPress: () => insertMessage(message),
    });
  }

  return {messages, sendableTexts, saveMessage, deleteMessage};
}
