import {Divider} from 'react-native-paper';
import {useStore} from 'zustand';
import {useMicStream} from '../../../hooks/useMicStream';
import {useStores} from '../../../hooks/useStores';
import {Card} from '../../common/Card';
import {SectionLabel} from '../../common/SectionLabel';
import {SwitchRow} from '../../common/SwitchRow';
import {MicCallout} from '../MicCallout';
import {PercentSlider} from '../../common/PercentSlider';
import type {SectionProps} from './SectionProps';

export function BeatSyncSection({banner, onChange}: SectionProps) {
  const hasTorch = useStore(
    useStores().light,
    state => state.capability.hasTorch,
  );
  // The editor reads the microphone's status, and never opens it.
  const mic = useMicStream({isEnabled: false, onSamples() {}});

  function setBeatSync(beatSync: boolean) {
    onChange({beatSync});
    if (beatSync && mic.status === 'denied') {
      mic.recover();
    }
  }

  return (
    <>
      <SectionLabel>Music</SectionLabel>
      <Card hasRows>
        <SwitchRow
          label="Beat sync"
          description={
            hasTorch
              ? 'The torch and the effect follow the beat'
              : 'The effect follows the beat. This device has no torch to flash.'
          }
          value={banner.beatSync}
          onChange={setBeatSync}
        />
        {banner.beatSync && (
          <>
            <Divider />
            <PercentSlider
              label="Sensitivity"
              value={banner.sensitivity}
              onChange={sensitivity => onChange({sensitivity})}
            />
          </>
        )}
      </Card>
      {banner.beatSync && <MicCallout mic={mic} />}
    </>
  );
}
