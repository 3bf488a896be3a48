import type {ReactNode} from 'react';
import {
  SensorStateMessage,
  type SensorStateMessageProps,
} from './SensorStateMessage';
import {ToolScreen, type ToolScreenProps} from './ToolScreen';

interface SensorToolScreenProps<Reading>
  extends SensorStateMessageProps, Omit<ToolScreenProps, 'children'> {
  /** Null until the first valid sample. */
  reading: Reading | null;
  children(reading: Reading): ReactNode;
}

/** A `ToolScreen` that shows its content and actions only while it has a reading. */
export function SensorToolScreen<Reading>({
  sensorName,
  stream,
  waitingHint,
  reading,
  children,
  ...screenProps
}: SensorToolScreenProps<Reading>) {
  const isAvailable = stream.status === 'available';

  if (isAvailable && reading !== null) {
    return <ToolScreen {...screenProps}>{children(reading)}</ToolScreen>;
  }
  return (
    <ToolScreen title={screenProps.title} isMeasuring={isAvailable}>
      <SensorStateMessage
        sensorName={sensorName}
        stream={stream}
        waitingHint={waitingHint}
      />
    </ToolScreen>
  );
}
