import Sun from 'lucide-react-native/icons/sun';
import {describeIlluminance} from '../../domain/sensors/illuminance';
import {createScalarMonitor} from '../../domain/sensors/sensorMonitors';
import {formatNumber} from '../../domain/text/formatNumber';
import {useSensorMonitor} from '../../hooks/useSensorMonitor';
import {describeProblem, WAITING_CONTENT} from './cardContent';
import {DashboardCard} from './DashboardCard';
import {ValueSparkline} from './Sparkline';

const CARD = {title: 'Light', icon: Sun};
const MIN_SPAN_LUX = 20;

export function LightCard() {
  const {
    status,
    retry,
    reading: illuminanceLux,
  } = useSensorMonitor('light', createScalarMonitor);

  if (status !== 'available') {
    return <DashboardCard {...CARD} {...describeProblem(status, retry)} />;
  }
  if (illuminanceLux === null) {
    return <DashboardCard {...CARD} {...WAITING_CONTENT} />;
  }
  return (
    <DashboardCard
      {...CARD}
      value={formatNumber(illuminanceLux)}
      unit="lux"
      detail={describeIlluminance(illuminanceLux)}
    >
      <ValueSparkline
        value={illuminanceLux}
        minSpan={MIN_SPAN_LUX}
        isZeroBased
      />
    </DashboardCard>
  );
}
