import ScanFace from 'lucide-react-native/icons/scan-face';
import {useState} from 'react';
import {createScalarMonitor} from '../../domain/sensors/sensorMonitors';
import {useSensorMonitor} from '../../hooks/useSensorMonitor';
import {useStores} from '../../hooks/useStores';
import {describeProblem, WAITING_CONTENT} from './cardContent';
import {DashboardCard} from './DashboardCard';
import {ValueSparkline} from './Sparkline';

const CARD = {title: 'Proximity', icon: ScanFace};

/** Where covering the sensor blanks the screen, it runs only on request. */
export function ProximityCard() {
  const {proximityBlanksScreen} = useStores().services.sensors;
  const [isEnabled, setIsEnabled] = useState(!proximityBlanksScreen);
  const {status, retry, reading} = useSensorMonitor(
    'proximity',
    createScalarMonitor,
    isEnabled,
  );

  if (status !== 'available') {
    return <DashboardCard {...CARD} {...describeProblem(status, retry)} />;
  }
  if (!isEnabled) {
    return (
      <DashboardCard
        {...CARD}
        detail="Turns the screen off while covered"
        action={{label: 'Start', onPress: () => setIsEnabled(true)}}
      />
    );
  }
  const action = proximityBlanksScreen
    ? {label: 'Stop', onPress: () => setIsEnabled(false)}
    : undefined;
  if (reading === null) {
    return <DashboardCard {...CARD} {...WAITING_CONTENT} action={action} />;
  }

  return (
    <DashboardCard
      {...CARD}
      value={reading === 1 ? 'Near' : 'Far'}
      detail="Cover top to test"
      action={action}
    >
      <ValueSparkline value={reading} minSpan={1} isZeroBased />
    </DashboardCard>
  );
}
