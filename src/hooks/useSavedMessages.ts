import {useMemo} from 'react';
import uuid from 'react-native-uuid';
import {normalizeMorseText} from '../domain/morse/normalizeMorseText';
import {
  insertMessage,
  listSendableTexts,
  MAX_MESSAGE_COUNT,
  type CustomMessage,
} from '../domain/morse/savedMessages';
import {customMessagesEntity} from '../storage/morseMessages';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

export function useSavedMessages() {
  const {notices} = useStores();
  const {value: messages, update} = useStoredEntity(customMessagesEntity);
  const sendableTexts = useMemo(() => listSendableTexts(messages), [messages]);

  function addMessage(message: CustomMessage) {
    update(others => insertMessage(others, message));
  }

  function saveMessage(typedText: string) {
    if (sendableTexts.includes(normalizeMorseText(typedText).text)) {
      notices.show('That message is already saved.');
    } else if (messages.length >= MAX_MESSAGE_COUNT) {
      notices.show(
        `You have ${MAX_MESSAGE_COUNT} messages. Delete one to save another.`,
      );
    } else {
      addMessage({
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
      onPress: () => addMessage(message),
    });
  }

  return {messages, sendableTexts, saveMessage, deleteMessage};
}
