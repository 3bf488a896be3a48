import {ScrollView, StyleSheet} from 'react-native';
import {usePresetActions} from '../../../hooks/usePresetActions';
import {CONCERT_TEMPLATES} from '../../../stores/concert/templates';
import {spacing} from '../../../theme/tokens';
import {Chip} from '../../common/Chip';

/** The built-in templates. The one whose text equals `text` is highlighted. */
export function TemplateList({text}: {text: string}) {
  const {loadPreset} = usePresetActions();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {CONCERT_TEMPLATES.map(template => (
        <Chip
          key={template.id}
          label={template.text}
          accessibilityLabel={`Template: ${template.text}`}
          isSelected={template.text === text}
          onPress={() => loadPreset(template)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
