import type {LucideIcon} from 'lucide-react-native';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useModalPresence} from '../../hooks/useModalPresence';
import {AccentContext, useTheme} from '../../theme/ThemeContext';
import {radius, sizes, spacing} from '../../theme/tokens';
import {IconTile} from './IconTile';
import {Text} from './Text';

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

/** A modal card at the bottom of the screen. It is open while it is mounted. */
export function Sheet({
  title,
  message,
  icon,
  onDismiss,
  children,
  footer,
}: SheetProps) {
  const {colors} = useTheme();
  const accentName = useContext(AccentContext);
  useModalPresence(title);

  return (
    <Portal>
      <AccentContext value={accentName}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <Modal
              visible
              onDismiss={onDismiss}
              overlayAccessibilityLabel="Dismiss"
              style={styles.modal}
              contentContainerStyle={[
                styles.sheet,
                {backgroundColor: colors.card, borderColor: colors.outline},
              ]}
            >
              <ScrollView
                role="dialog"
                aria-label={title}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {icon && <IconTile icon={icon} size={52} />}
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text tone="supporting">{message}</Text>
                )}
                {children}
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </Modal>
          </View>
        </KeyboardAvoidingView>
      </AccentContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  modal: {
    justifyContent: 'flex-end',
    alignItems: 'center',
    padding: spacing.md,
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  footer: {padding: spacing.lg, paddingTop: spacing.sm},
  content: {gap: spacing.md, padding: spacing.lg},
});
