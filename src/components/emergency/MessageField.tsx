import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {MAX_MESSAGE_LENGTH} from '../../domain/morse/normalizeMorseText';
import {useMorseDraft} from '../../hooks/useMorseDraft';
import {useSavedMessages} from '../../hooks/useSavedMessages';
import {IconButton} from '../common/IconButton';
import {LimitedTextField} from '../common/LimitedTextField';

function describeUnsupported(
  characters: string[],
  hasSendableText: boolean,
): string | null {
  if (characters.length === 0) {
    return null;
  }
  const list = characters.map(character => `“${character}”`).join(' ');
  return hasSendableText
    ? `${list} will be left out. Use A–Z, 0–9 and spaces.`
    : `Nothing to send: ${list} can’t be flashed. Use A–Z and 0–9.`;
}

export function MessageField() {
  const {typedText, sendableText, unsupportedCharacters, setTypedText} =
    useMorseDraft();
  const {saveMessage} = useSavedMessages();
  const hasSendableText = sendableText !== '';

  return (
    <LimitedTextField
      label="Morse message"
      placeholder="Type a message"
      value={typedText}
      onChangeText={setTypedText}
      autoCapitalize="characters"
      autoCorrect={false}
      maxGraphemes={MAX_MESSAGE_LENGTH}
      message={describeUnsupported(unsupportedCharacters, hasSendableText)}
      action={
        hasSendableText && (
          <IconButton
            label="Save message"
            icon={BookmarkPlus}
            isPlain
            onPress={() => saveMessage(typedText)}
          />
        )
      }
    />
  );
}
