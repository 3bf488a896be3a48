import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  dismissLabel: string;
  onConfirm(): void;
}

export function ConfirmSheet({
  confirmLabel,
  dismissLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.actions}>
        <Button label={confirmLabel} onPress={onConfirm} />
        <Button
          label={dismissLabel}
          variant="outlined"
          onPress={sheetProps.onDismiss}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.xs},
});
