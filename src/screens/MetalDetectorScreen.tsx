import {Button} from '../components/common/Button';
import {InstrumentArea} from '../components/common/InstrumentArea';
import {StatCard} from '../components/common/StatCard';
import {Text} from '../components/common/Text';
import {AlertCard} from '../components/metal/AlertCard';
import {BaselinePrompt} from '../components/metal/BaselinePrompt';
import {DetectorDial} from '../components/metal/DetectorDial';
import {StrengthGauge} from '../components/metal/StrengthGauge';
import {SensorToolScreen} from '../components/tools/SensorToolScreen';
import {formatNumber} from '../domain/text/formatNumber';
import {useMetalDetector} from '../hooks/useMetalDetector';

export function MetalDetectorScreen() {
  const detector = useMetalDetector();

  return (
    <SensorToolScreen
      title="Metal Detector"
      sensorName="magnetic sensor"
      waitingHint="Wave the phone in a figure of eight."
      stream={detector.stream}
      reading={detector.reading}
      footer={<Button label="Set baseline" onPress={detector.storeBaseline} />}
    >
      {reading => (
        <>
          <InstrumentArea minSize={190} maxSize={380}>
            {size => <DetectorDial size={size} reading={reading} />}
          </InstrumentArea>
          <Text variant="supporting" tone="caption" isCentered>
            {
              'Finds a stud by its screws.\nIt cannot show that drilling is safe.'
            }
          </Text>
          {reading.differenceUT === null ? (
            <BaselinePrompt isStale={reading.status === 'staleBaseline'} />
          ) : (
            <StrengthGauge strength={reading.strength} />
          )}
          <StatCard
            stats={[
              {
                label: 'Field',
                value: formatNumber(reading.fieldUT, 1),
                unit: 'µT',
              },
              {
                label: 'Baseline',
                value: formatNumber(detector.baselineUT, 1),
                unit: detector.baselineUT === null ? undefined : 'µT',
              },
            ]}
          />
          <AlertCard />
        </>
      )}
    </SensorToolScreen>
  );
}
