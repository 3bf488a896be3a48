import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {MicToolScreen} from '../components/audio/MicToolScreen';
import {AnalysisReadouts} from '../components/audioAnalysis/AnalysisReadouts';
import {BeatCard} from '../components/audioAnalysis/BeatCard';
import {IconButton} from '../components/common/IconButton';
import {useAudioAnalysis} from '../hooks/useAudioAnalysis';
import {useBeatIndicator} from '../hooks/useBeatIndicator';

export function AudioAnalysisScreen() {
  const {pulse, schedulePulse} = useBeatIndicator();
  const {stream, store, isPaused, togglePause} =
    useAudioAnalysis(schedulePulse);

  return (
    <MicToolScreen
      title="Audio Analysis"
      stream={stream}
      isMeasuring={!isPaused}
      headerAction={
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          onPress={togglePause}
        />
      }
    >
      <AnalysisReadouts store={store} isPaused={isPaused} />
      <BeatCard store={store} pulse={pulse} />
    </MicToolScreen>
  );
}
