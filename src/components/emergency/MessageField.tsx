import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {MAX_MESSAGE_LENGTH} from '../../domain/morse/normalizeMorseText';
import {truncateGraphemes} from '../../domain/text/graphemes';
import {useMorseDraft} from '../../hooks/useMorseDraft';
import {useSavedMessages} from '../../hooks/useSavedMessages';
import {useStores} from '../../hooks/useStores';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';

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
  const {notices} = useStores();
  const {typedText, sendableText, unsupportedCharacters, setTypedText} =
    useMorseDraft();
  const {saveMessage} = useSavedMessages();
  const hasSendableText = sendableText !== '';

  function handleChangeText(text: string) {
    const truncatedText = truncateGraphemes(text, MAX_MESSAGE_LENGTH);
    if (truncatedText !== text) {
      notices.show(
        `A message can have up to ${MAX_MESSAGE_LENGTH} characters.`,
      );
    }
    setTypedText(truncatedText);
  }

  return (
    <TextField
      label="Morse message"
      placeholder="Type a message"
      value={typedText}
      onChangeText={handleChangeText}
      autoCapitalize="characters"
      autoCorrect={false}
      suffix={`${countGraphemes(typedText)}/${MAX_MESSAGE_LENGTH}`}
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
