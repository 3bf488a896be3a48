import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../theme/ThemeContext';
import {radius, spacing} from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** Reduces the vertical padding, for children that are rows with their own. */
  hasRows?: boolean;
}

export function Card({hasRows, style, ...viewProps}: CardProps) {
  const {colors} = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        hasRows && styles.rows,
        {backgroundColor: colors.card, borderColor: colors.outline},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rows: {paddingVertical: 0},
});
