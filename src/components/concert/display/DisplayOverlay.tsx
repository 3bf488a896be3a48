import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeContext} from '../../../theme/ThemeContext';
import {darkTheme} from '../../../theme/themes';
import {spacing} from '../../../theme/tokens';

interface DisplayOverlayProps {
  status: ReactNode;
  controls: ReactNode;
}

/** Positions the display's status and controls in the safe area, in the dark theme. */
export function DisplayOverlay({status, controls}: DisplayOverlayProps) {
  const insets = useSafeAreaInsets();

  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.overlay, insets]}>
        <View style={styles.status}>{status}</View>
        {controls}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  status: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
