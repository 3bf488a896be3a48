import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/ThemeContext';
import {sizes, spacing} from '../../theme/tokens';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** Actions that stay visible below the content. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** The frame of every portrait screen: safe areas, header, keyboard and scrolling. */
export function Screen({
  children,
  backdrop,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenProps) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar covers the bottom inset.
    paddingBottom: headerProps.kind === 'tab' ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.background}]}
    >
      {backdrop}
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={styles.column}>
          <ScreenHeader {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && headerProps.kind === 'tab' && <Divider bold />}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: {flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md},
  footer: {paddingVertical: spacing.sm},
});
