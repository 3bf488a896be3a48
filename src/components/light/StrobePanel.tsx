import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useStrobeTrigger} from '../../hooks/useStrobeTrigger';
import type {TypedStrobeRate} from '../../hooks/useTypedStrobeRate';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import type {StrobeMusicControls} from './StrobeMusicControls';
import {StrobeRateControls} from './StrobeRateControls';

interface StrobePanelProps {
  rate: TypedStrobeRate;
  isRunning: boolean;
  onToggle(): void;
}

/** Required on first use, so launch evaluates no audio module. */
function loadMusicControls(): typeof StrobeMusicControls {
  return require('./StrobeMusicControls').StrobeMusicControls;
}

export function StrobePanel({rate, isRunning, onToggle}: StrobePanelProps) {
  const [trigger, selectTrigger] = useStrobeTrigger();
  const isMusicSelected = trigger === 'music';

  function toggleMusic() {
    rate.commitText();
    selectTrigger(isMusicSelected ? 'rate' : 'music');
  }

  const actions = (
    <>
      <Chip label="Music" isSelected={isMusicSelected} onPress={toggleMusic} />
      <Button
        label={isRunning ? 'Stop' : 'Start'}
        accessibilityLabel={isRunning ? 'Stop strobe' : 'Start strobe'}
        icon={isRunning ? Square : Play}
        isCompact
        onPress={onToggle}
      />
    </>
  );

  if (isMusicSelected) {
    const MusicControls = loadMusicControls();
    return (
      <Card>
        <MusicControls actions={actions} />
      </Card>
    );
  }
  return (
    <Card>
      <StrobeRateControls rate={rate} actions={actions} />
    </Card>
  );
}
