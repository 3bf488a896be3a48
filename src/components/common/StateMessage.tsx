import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAccent} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Button} from './Button';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: {label: string; onPress(): void};
}

/** Fills a screen that is empty, waiting, or lacks hardware or a permission. */
export function StateMessage({
  icon,
  title,
  message,
  action,
}: StateMessageProps) {
  const accent = useAccent();

  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <View style={[styles.halo, {backgroundColor: accent.fill}]} />
        <IconTile icon={icon} size={84} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text tone="supporting" isCentered>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  icon: {padding: 14, marginBottom: spacing.md},
  halo: {...StyleSheet.absoluteFill, borderRadius: 38, opacity: 0.07},
  action: {minWidth: 180, marginTop: spacing.lg},
});
