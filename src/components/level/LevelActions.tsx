import Crosshair from 'lucide-react-native/icons/crosshair';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import {Button} from '../common/Button';

interface LevelActionsProps {
  isHeld: boolean;
  isCalibrating: boolean;
  onHeldChange(isHeld: boolean): void;
  onCalibrate(): void;
}

export const LevelActions = memo(
  ({isHeld, isCalibrating, onHeldChange, onCalibrate}: LevelActionsProps) => (
    <View style={styles.row}>
      <Button
        label={isHeld ? 'Resume' : 'Hold'}
        icon={isHeld ? Play : Pause}
        variant={isHeld ? 'filled' : 'outlined'}
        isDisabled={isCalibrating}
        onPress={() => onHeldChange(!isHeld)}
        style={styles.hold}
      />
      <Button
        label={isCalibrating ? 'Keep still…' : 'Calibrate zero'}
        icon={Crosshair}
        variant="outlined"
        isDisabled={isHeld || isCalibrating}
        onPress={onCalibrate}
        style={styles.calibrate}
      />
    </View>
  ),
);

// Unequal widths keep both labels in one row on a 320-point screen.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  hold: {flexGrow: 1, minWidth: '40%'},
  calibrate: {flexGrow: 1, minWidth: '55%'},
});
