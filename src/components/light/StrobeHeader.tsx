import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';

interface StrobeHeaderProps {
  /** The rate or the tempo. */
  children: ReactNode;
  actions: ReactNode;
}

export function StrobeHeader({children, actions}: StrobeHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.reading}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  reading: {flexGrow: 1},
});
