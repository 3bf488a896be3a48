import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {MicToolScreen} from '../components/audio/MicToolScreen';
import {IconButton} from '../components/common/IconButton';
import {MeterControls} from '../components/soundMeter/MeterControls';
import {SoundReadouts} from '../components/soundMeter/SoundReadouts';
import {useSoundMeter} from '../hooks/useSoundMeter';

export function SoundMeterScreen() {
  const {stream, store, resetStats} = useSoundMeter();

  return (
    <MicToolScreen
      title="Sound Meter"
      stream={stream}
      headerAction={
        <IconButton label="Reset" icon={RotateCcw} onPress={resetStats} />
      }
      footer={<MeterControls store={store} />}
    >
      <SoundReadouts store={store} />
    </MicToolScreen>
  );
}
