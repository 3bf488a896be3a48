import Trash from 'lucide-react-native/icons/trash';
import {Fragment} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {normalizeMorseText} from '../../domain/morse/normalizeMorseText';
import {useSavedMessages} from '../../hooks/useSavedMessages';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {RowContent} from '../common/RowContent';
import {Sheet} from '../common/Sheet';

export function SavedMessagesSheet({onDismiss}: {onDismiss(): void}) {
  const {messages, deleteMessage} = useSavedMessages();

  return (
    <Sheet
      title="Your messages"
      message={
        messages.length === 0
          ? 'None left. The built-in messages are always there.'
          : undefined
      }
      onDismiss={onDismiss}
      footer={<Button label="Done" variant="outlined" onPress={onDismiss} />}
    >
      <View>
        {messages.map(message => {
          const {text} = normalizeMorseText(message.text);
          return (
            <Fragment key={message.id}>
              <Divider />
              <RowContent label={text}>
                <IconButton
                  label={`Delete “${text}”`}
                  icon={Trash}
                  isPlain
                  onPress={() => deleteMessage(message)}
                />
              </RowContent>
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}
