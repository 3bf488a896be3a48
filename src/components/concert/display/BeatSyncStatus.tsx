import AudioLines from 'lucide-react-native/icons/audio-lines';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Zap from 'lucide-react-native/icons/zap';
import {StyleSheet} from 'react-native';
import type {BannerBeatSync} from '../../../hooks/useBannerBeatSync';
import {useIdleTimeout} from '../../../hooks/useIdleTimeout';
import {useIsScreenActive} from '../../../hooks/useIsScreenActive';
import {useStores} from '../../../hooks/useStores';
import {BANNER_STROBE} from '../../../stores/concert/connectBannerStrobe';
import {Callout} from '../../common/Callout';
import {Pill} from '../../common/Pill';
import {LedFailureCallout} from '../../screenLight/LedFailureCallout';
import {MicCallout} from '../MicCallout';
import {FadingView} from './FadingView';

const STATUS_TIMEOUT_MS = 8000;
const NO_FLASH_MESSAGE = 'The banner plays without flashes.';

interface BeatSyncStatusProps extends BannerBeatSync {
  areControlsVisible: boolean;
}

/** The tempo and any problem fade, for filming, and return with the controls. */
export function BeatSyncStatus({
  mic,
  tempoBpm,
  ledProblem,
  areControlsVisible,
}: BeatSyncStatusProps) {
  const {light} = useStores();
  const isListening = mic.status === 'available';
  const isLocked = tempoBpm !== null;
  const hasProblem = !isListening || ledProblem !== null;
  const tempoTimeout = useIdleTimeout(isLocked, STATUS_TIMEOUT_MS);
  const problemTimeout = useIdleTimeout(
    useIsScreenActive() && hasProblem,
    STATUS_TIMEOUT_MS,
  );

  return (
    <>
      <FadingView
        isVisible={areControlsVisible || !problemTimeout.isIdle}
        style={styles.problem}
      >
        <MicCallout mic={mic} />
        {isListening && ledProblem === 'failed' && (
          <LedFailureCallout
            ledRequest={BANNER_STROBE}
            fallbackMessage={NO_FLASH_MESSAGE}
          />
        )}
        {isListening && ledProblem === 'stopped' && (
          <Callout
            icon={FlashlightOff}
            title="Torch flashes are off"
            message={NO_FLASH_MESSAGE}
            action={{
              label: 'Turn on',
              onPress: () => light.start(BANNER_STROBE),
            }}
          />
        )}
      </FadingView>
      {isListening && (
        <FadingView isVisible={areControlsVisible || !tempoTimeout.isIdle}>
          <Pill
            icon={isLocked ? Zap : AudioLines}
            label={
              isLocked ? `Beat sync · ${tempoBpm} BPM` : 'Listening for a beat'
            }
            isHighlighted={isLocked}
          />
        </FadingView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: {width: 440, maxWidth: '100%', flexShrink: 1, marginEnd: 'auto'},
});
