import CircleOff from 'lucide-react-native/icons/circle-off';
import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type {SensorStream} from '../../hooks/useSensorStream';
import {StateMessage} from '../common/StateMessage';

/** A working sensor reports sooner, so the waiting message does not flash. */
const WAITING_DELAY_MS = 400;

export interface SensorStateMessageProps {
  /** In lower case, as it reads inside a sentence: "motion sensor". */
  sensorName: string;
  stream: SensorStream;
  /** What the user can do if the first reading is slow to arrive. */
  waitingHint?: string;
}

/** Explains why a tool has no reading: its sensor is missing, failed or starting. */
export function SensorStateMessage({
  sensorName,
  stream,
  waitingHint = 'If nothing appears, reopen the tool.',
}: SensorStateMessageProps) {
  switch (stream.status) {
    case 'missing':
      return (
        <StateMessage
          icon={CircleOff}
          title="Not available on this device"
          message={`This device has no ${sensorName}, which this tool needs.`}
        />
      );
    case 'failed':
      return (
        <StateMessage
          icon={TriangleAlert}
          title="The sensor stopped"
          message={`The ${sensorName} is not responding.`}
          action={{label: 'Try again', onPress: stream.retry}}
        />
      );
    case 'available':
      return (
        <WaitingMessage
          message={`The ${sensorName} is starting. ${waitingHint}`}
        />
      );
  }
}

function WaitingMessage({message}: {message: string}) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withDelay(WAITING_DELAY_MS, withTiming(1)));
  }, [opacity]);

  return (
    <Animated.View style={[styles.fill, {opacity}]}>
      <StateMessage
        icon={Radar}
        title="Waiting for a reading"
        message={message}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
});
