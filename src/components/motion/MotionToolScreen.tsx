import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactNode} from 'react';
import {useStore, type StoreApi} from 'zustand';
import type {MotionMeter} from '../../domain/motion/MotionMeter';
import {useMeasurementStore} from '../../hooks/useMeasurement';
import {useSensorStream} from '../../hooks/useSensorStream';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {SensorToolScreen} from '../tools/SensorToolScreen';

const SENSOR_NAMES = {accelerometer: 'motion sensor', gyroscope: 'gyroscope'};

interface LiveContentProps<Reading> {
  store: StoreApi<{reading: Reading | null}>;
  children(reading: Reading): ReactNode;
}

/** Re-renders with each reading, so that the header and the buttons need not. */
function LiveContent<Reading>({store, children}: LiveContentProps<Reading>) {
  const {reading} = useStore(store);
  return reading !== null && children(reading);
}

interface MotionToolScreenProps<Reading> {
  title: string;
  kind: keyof typeof SENSOR_NAMES;
  rateHz: number;
  createMeter(): MotionMeter<Reading>;
  children(reading: Reading, isPaused: boolean): ReactNode;
}

/** Runs a meter on one sensor, with Reset and Pause. Pausing stops the sensor. */
export function MotionToolScreen<Reading>({
  title,
  kind,
  rateHz,
  createMeter,
  children,
}: MotionToolScreenProps<Reading>) {
  const [isPaused, setIsPaused] = useState(false);
  const {measurement: meter, store} = useMeasurementStore(createMeter);
  const hasReading = useStore(store, ({reading}) => reading !== null);
  const stream = useSensorStream({
    kind,
    rateHz,
    isEnabled: !isPaused,
    onReadings(readings) {
      meter.addReadings(readings);
      store.schedulePublish();
    },
  });

  function resetMeter() {
    meter.resetStatistics();
    store.publish();
  }

  return (
    <SensorToolScreen
      title={title}
      sensorName={SENSOR_NAMES[kind]}
      stream={stream}
      reading={hasReading ? store : null}
      isMeasuring={!isPaused}
      footer={
        <ButtonRow>
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Play : Pause}
            variant={isPaused ? 'filled' : 'outlined'}
            onPress={() => setIsPaused(!isPaused)}
          />
          <Button
            label="Reset"
            icon={RotateCcw}
            variant="outlined"
            onPress={resetMeter}
          />
        </ButtonRow>
      }
    >
      {readingStore => (
        <LiveContent store={readingStore}>
          {reading => children(reading, isPaused)}
        </LiveContent>
      )}
    </SensorToolScreen>
  );
}
