import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type {TypedStrobeRate} from '../../hooks/useTypedStrobeRate';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {StrobeRateControls} from './StrobeRateControls';

interface StrobePanelProps {
  rate: TypedStrobeRate;
  isRunning: boolean;
  onToggle(): void;
}

export function StrobePanel({rate, isRunning, onToggle}: StrobePanelProps) {
  const toggleButton = (
    <Button
      label={isRunning ? 'Stop' : 'Start'}
      accessibilityLabel={isRunning ? 'Stop strobe' : 'Start strobe'}
      icon={isRunning ? Square : Play}
      isCompact
      onPress={onToggle}
    />
  );

  return (
    <Card>
      <StrobeRateControls rate={rate} actions={toggleButton} />
    </Card>
  );
}
