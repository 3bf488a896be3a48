import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAccent} from '../../theme/ThemeContext';
import type {AccentName} from '../../theme/themes';
import {sizes, spacing} from '../../theme/tokens';
import {Card} from './Card';
import {Text} from './Text';
import {TextButton} from './TextButton';

interface CalloutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  accentName?: AccentName;
  action?: {label: string; onPress(): void};
  /** False keeps screen readers from speaking each new `title`. */
  isAnnounced?: boolean;
}

/** A hint or warning inside a screen that keeps working. */
export function Callout({
  icon: Icon,
  title,
  message,
  accentName,
  action,
  isAnnounced = true,
}: CalloutProps) {
  const accent = useAccent(accentName);
  useAnnouncement(isAnnounced ? title : null);

  return (
    <Card
      style={[
        styles.callout,
        {backgroundColor: accent.tint, borderColor: accent.outline},
      ]}
    >
      <Icon size={sizes.icon} color={accent.foreground} />
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="supporting" tone="supporting">
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} accentName={accentName} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  callout: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
