import {useStore, type StoreApi} from 'zustand';
import type {SoundReading} from '../../domain/audio/soundMeter';
import {formatNumber} from '../../domain/text/formatNumber';
import {InstrumentArea} from '../common/InstrumentArea';
import {StatCard} from '../common/StatCard';
import {ExposureCallout} from './ExposureCallout';
import {HistoryCard} from './HistoryCard';
import {SoundGauge} from './SoundGauge';

export function SoundReadouts({
  store,
}: {
  store: StoreApi<{reading: SoundReading}>;
}) {
  const {reading} = useStore(store);
  const formatLowerBound = (levelDb: number | null) =>
    `${reading.hasClipped ? '≥ ' : ''}${formatNumber(levelDb, 1)}`;

  return (
    <>
      <InstrumentArea minSize={220} maxSize={380}>
        {size => <SoundGauge size={size} reading={reading} />}
      </InstrumentArea>
      <ExposureCallout reading={reading} />
      <StatCard
        stats={[
          {label: 'Min', value: formatNumber(reading.minDb, 1)},
          {label: 'Average', value: formatLowerBound(reading.averageDb)},
          {label: 'Max', value: formatLowerBound(reading.maxDb)},
        ]}
      />
      <HistoryCard historyDb={reading.historyDb} unit={reading.unit} />
    </>
  );
}
