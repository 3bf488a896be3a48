import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useLightSession} from '../../hooks/useLightSession';
import {useMorseDraft} from '../../hooks/useMorseDraft';
import {useSavedMessages} from '../../hooks/useSavedMessages';
import {useStores} from '../../hooks/useStores';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {SavedMessagesSheet} from './SavedMessagesSheet';

/** One chip per message. A tap sends it, and a second tap stops it. */
export function SavedMessages() {
  const {light} = useStores();
  const request = useLightSession()?.request;
  const {sendText} = useMorseDraft();
  const {messages, sendableTexts} = useSavedMessages();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sendingText = request?.mode === 'morse' ? request.text : null;

  return (
    <>
      <ChipRow>
        {messages.length > 0 && (
          <Chip
            label="Edit"
            accessibilityLabel="Edit saved messages"
            icon={Pencil}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {sendableTexts.map(text => {
          const isSending = text === sendingText;
          return (
            <Chip
              key={text}
              label={text}
              accessibilityLabel={`${isSending ? 'Stop' : 'Send'} “${text}”`}
              isSelected={isSending}
              onPress={() => (isSending ? light.stop() : sendText(text))}
            />
          );
        })}
      </ChipRow>
      {isSheetOpen && (
        <SavedMessagesSheet onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
