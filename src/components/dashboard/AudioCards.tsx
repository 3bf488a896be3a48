import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import {formatPitch} from '../../domain/audio/notes';
import {createSoundSummary} from '../../domain/audio/soundSummary';
import {formatNumber} from '../../domain/text/formatNumber';
import {useMeasurement} from '../../hooks/useMeasurement';
import {useMicStream} from '../../hooks/useMicStream';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {useStores} from '../../hooks/useStores';
import {calibrationEntity} from '../../storage/calibration';
import {describeProblem, WAITING_CONTENT} from './cardContent';
import {DashboardCard} from './DashboardCard';
import {ValueSparkline} from './Sparkline';

const UPDATE_INTERVAL_MS = 250;
const MIN_LEVEL_SPAN_DB = 10;
const MIN_PITCH_SPAN_HZ = 20;

interface AudioCardsProps {
  onOpenSound(): void;
  onOpenPitch(): void;
}

/** The sound and pitch cards, which share one microphone stream. */
export function AudioCards({onOpenSound, onOpenPitch}: AudioCardsProps) {
  const {mic} = useStores().services;
  const {soundOffsetDb} = useStoredEntity(calibrationEntity).value;
  const {measurement, reading, schedulePublish} = useMeasurement(
    () => createSoundSummary(mic),
    UPDATE_INTERVAL_MS,
  );
  const {status, recover} = useMicStream({
    onSamples(samples) {
      measurement.addSamples(samples);
      schedulePublish();
    },
  });
  const {relativeLevelDb, isClipped, pitchHz} = reading;
  const soundCard = {title: 'Sound', icon: Mic, onOpen: onOpenSound};
  const pitchCard = {title: 'Pitch', icon: Music, onOpen: onOpenPitch};

  if (status !== 'available' || relativeLevelDb === null) {
    const content =
      status === 'available'
        ? WAITING_CONTENT
        : describeProblem(status, recover);
    return (
      <>
        <DashboardCard {...soundCard} {...content} />
        <DashboardCard {...pitchCard} {...content} />
      </>
    );
  }
  const levelDb = relativeLevelDb + soundOffsetDb;

  return (
    <>
      <DashboardCard
        {...soundCard}
        value={`${isClipped ? '≥ ' : ''}${formatNumber(levelDb)}`}
        unit="dB"
        detail="Approximate"
      >
        <ValueSparkline value={levelDb} minSpan={MIN_LEVEL_SPAN_DB} />
      </DashboardCard>
      <DashboardCard
        {...pitchCard}
        value={formatNumber(pitchHz, 1)}
        unit="Hz"
        detail={pitchHz === null ? 'No clear note' : formatPitch(pitchHz)}
      >
        <ValueSparkline value={pitchHz} minSpan={MIN_PITCH_SPAN_HZ} />
      </DashboardCard>
    </>
  );
}
