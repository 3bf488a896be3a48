import type {LucideIcon} from 'lucide-react-native';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useModalPresence} from '../../hooks/useModalPresence';
import {AccentContext, useTheme} from '../../theme/ThemeContext';
import {fixedColors, radius, sizes, spacing} from '../../theme/tokens';
import {IconTile} from './IconTile';
import {Text} from './Text';

const MARGIN = spacing.md;

export interface SheetProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  onDismiss(): void;
  /** Rendered in a portal, outside the navigator: navigation hooks do not work. */
  children: ReactNode;
  /** Stays visible below content that scrolls. */
  footer?: ReactNode;
}

function SheetCard({
  title,
  message,
  icon,
  children,
  footer,
  maxHeight,
}: SheetProps & {maxHeight: number}) {
  const {colors} = useTheme();

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[
        styles.card,
        {maxHeight, backgroundColor: colors.card, borderColor: colors.outline},
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {icon && <IconTile icon={icon} size={52} />}
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text tone="supporting">{message}</Text>}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** A modal card at the bottom of the screen. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  const accentName = useContext(AccentContext);
  const insets = useSafeAreaInsets();
  // On iOS, Paper's surface does not shrink its content, so the limit is measured.
  const [{height}, handleLayout] = useMeasuredSize(useSafeAreaFrame());
  const maxHeight = height - insets.top - insets.bottom - 2 * MARGIN;
  useModalPresence(props.title, props.onDismiss);

  return (
    <Portal>
      <AccentContext value={accentName}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View onLayout={handleLayout} style={styles.fill}>
            <Modal
              visible
              onDismiss={props.onDismiss}
              overlayAccessibilityLabel="Dismiss"
              style={styles.modal}
              contentContainerStyle={styles.surface}
            >
              <SheetCard {...props} maxHeight={maxHeight} />
            </Modal>
          </View>
        </KeyboardAvoidingView>
      </AccentContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  modal: {justifyContent: 'flex-end', padding: MARGIN},
  surface: {shadowColor: fixedColors.transparent},
  card: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  footer: {padding: spacing.lg, paddingTop: spacing.sm},
  content: {gap: spacing.md, padding: spacing.lg},
});
