import {normalizeMorseText} from '../domain/morse/normalizeMorseText';
import {morseDraftEntity} from '../storage/morseMessages';
import {useStoredEntity} from './useStoredEntity';
import {useStores} from './useStores';

/** The message being composed on the Emergency tab, and how messages are sent. */
export function useMorseDraft() {
  const {light} = useStores();
  const {value: draft, merge} = useStoredEntity(morseDraftEntity);
  const {text: sendableText, unsupportedCharacters} = normalizeMorseText(
    draft.text,
  );

  function setIsRepeating(isRepeating: boolean) {
    merge({isRepeating});
    const request = light.getState().session?.request;
    if (request?.mode === 'morse') {
      light.start({...request, isRepeating});
    }
  }

  return {
    typedText: draft.text,
    sendableText,
    unsupportedCharacters,
    isRepeating: draft.isRepeating,
    setIsRepeating,
    setTypedText: (text: string) => merge({text}),
    /** `text` must be normalised. */
    sendText: (text: string) =>
      light.start({mode: 'morse', text, isRepeating: draft.isRepeating}),
  };
}
