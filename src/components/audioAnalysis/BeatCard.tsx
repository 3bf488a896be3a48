import type {SharedValue} from 'react-native-reanimated';
import {useStore, type StoreApi} from 'zustand';
import type {AnalysisReading} from '../../domain/audio/audioAnalysis';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {toolPreferencesEntity} from '../../storage/toolPreferences';
import {Card} from '../common/Card';
import {PercentSlider} from '../common/PercentSlider';
import {BeatRow} from './BeatRow';

interface BeatCardProps {
  store: StoreApi<{reading: AnalysisReading}>;
  pulse: SharedValue<number>;
}

export function BeatCard({store, pulse}: BeatCardProps) {
  const tempoBpm = useStore(store, ({reading}) => reading.tempoBpm);
  const preferences = useStoredEntity(toolPreferencesEntity);

  return (
    <Card hasRows>
      <BeatRow tempoBpm={tempoBpm} pulse={pulse} />
      <PercentSlider
        label="Sensitivity"
        value={preferences.value.analysisSensitivity}
        onChange={analysisSensitivity =>
          preferences.merge({analysisSensitivity})
        }
      />
    </Card>
  );
}
