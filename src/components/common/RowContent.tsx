import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {IconTile} from './IconTile';
import {Text} from './Text';

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  labelTone?: 'primary' | 'accent';
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

/** The layout of a row in a `Card` with `hasRows`. */
export function RowContent({
  label,
  description,
  icon,
  labelTone,
  children,
}: RowContentProps) {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" tone={labelTone}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="supporting" tone="supporting">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});
