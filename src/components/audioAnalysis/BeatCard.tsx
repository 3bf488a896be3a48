import type {SharedValue} from 'react-native-reanimated';
import {useStore, type StoreApi} from 'zustand';
import type {AnalysisReading} from '../../domain/audio/audioAnalysis';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {toolPreferencesEntity} from '../../storage/toolPreferences';
import {Card} from '../common/Card';
import {SliderRow} from '../common/SliderRow';
import {BeatRow} from './BeatRow';

interface BeatCardProps {
  store: StoreApi<{reading: AnalysisReading}>;
  pulse: SharedValue<number>;
}

export function BeatCard({store, pulse}: BeatCardProps) {
  const tempoBpm = useStore(store, ({reading}) => reading.tempoBpm);
  const preferences = useStoredEntity(toolPreferencesEntity);
  const sensitivity = preferences.value.analysisSensitivity;

  return (
    <Card hasRows>
      <BeatRow tempoBpm={tempoBpm} pulse={pulse} />
      <SliderRow
        label="Sensitivity"
        value={sensitivity}
        valueText={`${Math.round(sensitivity * 100)}%`}
        min={0}
        max={1}
        step={0.05}
        onChange={analysisSensitivity =>
          preferences.merge({analysisSensitivity})
        }
      />
    </Card>
  );
}
