import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccent, useTheme} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import type {CardContent} from './cardContent';

interface CardTitleProps {
  title: string;
  icon: LucideIcon;
  isLive: boolean;
}

const CardTitle = memo(({title, icon: Icon, isLive}: CardTitleProps) => {
  const {colors} = useTheme();
  const accent = useAccent();

  return (
    <View style={styles.header}>
      <Icon size={16} color={isLive ? accent.foreground : colors.caption} />
      <Text
        variant="supportingStrong"
        tone="supporting"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
});

interface DashboardCardProps extends CardContent {
  title: string;
  icon: LucideIcon;
  /** Opens the card's tool. A card with an `action` has only that button. */
  onOpen?(): void;
  /** The sparkline, shown with a `value`. */
  children?: ReactNode;
}

export function DashboardCard({
  title,
  icon,
  value,
  unit,
  detail,
  action,
  onOpen,
  children,
}: DashboardCardProps) {
  const isLive = value !== undefined;
  const quantity = [value, unit].filter(Boolean).join(' ');
  const label = `${title}: ${[quantity, detail].filter(Boolean).join('. ')}`;
  const body = (
    <>
      <CardTitle title={title} icon={icon} isLive={isLive} />
      {isLive && <Quantity value={value} unit={unit} />}
      {detail !== undefined && (
        <Text variant="supporting" tone="supporting">
          {detail}
        </Text>
      )}
      {isLive && children}
    </>
  );

  if (onOpen && !action) {
    return (
      <Touchable
        label={label}
        accessibilityHint="Opens the tool"
        onPress={onOpen}
        style={styles.cell}
      >
        <Card style={styles.card}>{body}</Card>
      </Touchable>
    );
  }
  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        <View accessible aria-label={label} style={styles.body}>
          {body}
        </View>
        {action && (
          <Button
            {...action}
            accessibilityLabel={`${action.label}: ${title}`}
            variant="tinted"
            isCompact
            style={styles.action}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexBasis: '40%', flexGrow: 1},
  card: {flexGrow: 1, minHeight: 124, paddingHorizontal: spacing.md},
  body: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.xs,
    marginRight: -spacing.sm,
  },
  title: {flex: 1},
  action: {marginTop: spacing.sm},
});
