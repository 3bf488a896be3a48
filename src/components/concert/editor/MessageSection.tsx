import X from 'lucide-react-native/icons/x';
import {MAX_TEXT_GRAPHEMES} from '../../../domain/concert/banner';
import {IconButton} from '../../common/IconButton';
import {LimitedTextField} from '../../common/LimitedTextField';
import type {SectionProps} from './SectionProps';
import {TemplateList} from './TemplateList';

export function MessageSection({banner, onChange}: SectionProps) {
  return (
    <>
      <LimitedTextField
        label="Banner text"
        placeholder="Type your message"
        value={banner.text}
        maxGraphemes={MAX_TEXT_GRAPHEMES}
        onChangeText={text => onChange({text})}
        autoCapitalize="characters"
        autoCorrect={false}
        action={
          banner.text !== '' && (
            <IconButton
              label="Clear text"
              icon={X}
              isPlain
              onPress={() => onChange({text: ''})}
            />
          )
        }
      />
      <TemplateList text={banner.text} />
    </>
  );
}
