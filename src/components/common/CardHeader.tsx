import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Text} from './Text';

/** A card's small uppercase title, with an optional detail at the trailing edge. */
export function CardHeader({label, detail}: {label: string; detail?: string}) {
  return (
    <View style={styles.header}>
      <Text variant="label" tone="caption">
        {label}
      </Text>
      <Text variant="supporting" tone="supporting" isTabular>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
