import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/tokens';

/** A row of `Chip`s that scrolls to the edges of its `Screen`. */
export function ChipRow({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {children}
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
