import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Text} from './Text';

interface ValueHeaderProps {
  label: string;
  valueText: string;
}

/** The visible name and value of the slider below it, which speaks both itself. */
export function ValueHeader({label, valueText}: ValueHeaderProps) {
  return (
    <View aria-hidden style={styles.header}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Text variant="supporting" tone="supporting" isTabular>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
});
