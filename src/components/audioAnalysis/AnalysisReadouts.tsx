import {useStore, type StoreApi} from 'zustand';
import type {AnalysisReading} from '../../domain/audio/audioAnalysis';
import {SpectrumCard} from './SpectrumCard';
import {Tuner} from './Tuner';

interface AnalysisReadoutsProps {
  store: StoreApi<{reading: AnalysisReading}>;
  isPaused: boolean;
}

export function AnalysisReadouts({store, isPaused}: AnalysisReadoutsProps) {
  const {reading} = useStore(store);

  return (
    <>
      <Tuner pitchHz={reading.pitchHz} />
      <SpectrumCard reading={reading} isPaused={isPaused} />
    </>
  );
}
