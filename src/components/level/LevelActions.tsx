import Crosshair from 'lucide-react-native/icons/crosshair';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';

interface LevelActionsProps {
  isHeld: boolean;
  isCalibrating: boolean;
  onHeldChange(isHeld: boolean): void;
  onCalibrate(): void;
}

export const LevelActions = memo(
  ({isHeld, isCalibrating, onHeldChange, onCalibrate}: LevelActionsProps) => (
    <ButtonRow>
      <Button
        label={isHeld ? 'Resume' : 'Hold'}
        icon={isHeld ? Play : Pause}
        variant={isHeld ? 'filled' : 'outlined'}
        isDisabled={isCalibrating}
        onPress={() => onHeldChange(!isHeld)}
      />
      <Button
        label={isCalibrating ? 'Keep still…' : 'Calibrate zero'}
        icon={Crosshair}
        variant="outlined"
        isDisabled={isHeld || isCalibrating}
        onPress={onCalibrate}
      />
    </ButtonRow>
  ),
);
