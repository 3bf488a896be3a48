import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Text} from './Text';

/** The heading of the group that follows it in a `Screen`. */
export function SectionLabel({children}: {children: string}) {
  return (
    <Text role="heading" variant="label" tone="caption" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginLeft: spacing.xs,
  },
});
