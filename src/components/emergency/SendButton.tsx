import Send from 'lucide-react-native/icons/send';
import Square from 'lucide-react-native/icons/square';
import {Keyboard} from 'react-native';
import {useLightSession} from '../../hooks/useLightSession';
import {useMorseDraft} from '../../hooks/useMorseDraft';
import {useStores} from '../../hooks/useStores';
import {Button} from '../common/Button';

export function SendButton() {
  const {light} = useStores();
  const isSending = useLightSession()?.request.mode === 'morse';
  const {sendableText, sendText} = useMorseDraft();

  function sendDraft() {
    Keyboard.dismiss();
    sendText(sendableText);
  }

  return isSending ? (
    <Button
      label="Stop"
      accessibilityLabel="Stop message"
      icon={Square}
      onPress={() => light.stop()}
    />
  ) : (
    <Button
      label="Send"
      accessibilityLabel="Send message"
      icon={Send}
      isDisabled={sendableText === ''}
      onPress={sendDraft}
    />
  );
}
