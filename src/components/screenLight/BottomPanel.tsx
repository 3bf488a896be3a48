import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';

/** Holds controls at the bottom of a fullscreen light, without dimming the rest. */
export function BottomPanel({children}: {children: ReactNode}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.area, {top: insets.top, bottom: insets.bottom}]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[
          styles.panel,
          {backgroundColor: colors.card, borderColor: colors.outline},
        ]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  content: {gap: spacing.md, padding: spacing.lg},
});
