import {usePresetActions} from '../../../hooks/usePresetActions';
import {CONCERT_TEMPLATES} from '../../../stores/concert/templates';
import {Chip} from '../../common/Chip';
import {ChipRow} from '../../common/ChipRow';

/** The built-in templates. The one whose text equals `text` is highlighted. */
export function TemplateList({text}: {text: string}) {
  const {loadPreset} = usePresetActions();

  return (
    <ChipRow>
      {CONCERT_TEMPLATES.map(template => (
        <Chip
          key={template.id}
          label={template.text}
          accessibilityLabel={`Template: ${template.text}`}
          isSelected={template.text === text}
          onPress={() => loadPreset(template)}
        />
      ))}
    </ChipRow>
  );
}
