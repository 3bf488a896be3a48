import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import {
  formatCoordinates,
  formatFixAge,
  formatLength,
  type LengthUnit,
} from '../../domain/location/formatLocation';
import {formatNumber} from '../../domain/text/formatNumber';
import {useAltimeter} from '../../hooks/useAltimeter';
import {useLocation, type LocationState} from '../../hooks/useLocation';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {toolPreferencesEntity} from '../../storage/toolPreferences';
import {describeProblem, WAITING_CONTENT} from './cardContent';
import {DashboardCard} from './DashboardCard';
import {ValueSparkline} from './Sparkline';

const MIN_PRESSURE_SPAN_HPA = 0.3;
const MIN_ACCURACY_SPAN_M = 10;

interface PositionCardProps {
  location: LocationState;
  unit: LengthUnit;
  onOpen(): void;
}

function BarometerCard({location, unit, onOpen}: PositionCardProps) {
  const {status, recover, reading} = useAltimeter(location.fix);
  const card = {title: 'Barometer', icon: Mountain, onOpen};

  if (status !== 'available') {
    return <DashboardCard {...card} {...describeProblem(status, recover)} />;
  }
  if (reading === null) {
    return <DashboardCard {...card} {...WAITING_CONTENT} />;
  }
  const {pressureHpa, altitudeM, isCalibrated} = reading;
  const source = isCalibrated ? 'Calibrated by GPS' : 'Standard pressure';

  return (
    <DashboardCard
      {...card}
      value={formatNumber(pressureHpa, 1)}
      unit="hPa"
      detail={`Altitude ${formatLength(altitudeM, unit)} ${unit}\n${source}`}
    >
      <ValueSparkline value={pressureHpa} minSpan={MIN_PRESSURE_SPAN_HPA} />
    </DashboardCard>
  );
}

function FixCard({location, unit, onOpen}: PositionCardProps) {
  const {status, recover, fix, staleAgeMs} = location;
  const card = {title: 'Location', icon: MapPin, onOpen};

  if (status === 'unavailable') {
    return (
      <DashboardCard
        {...card}
        detail="Turned off or not available on this device"
      />
    );
  }
  if (status !== 'watching') {
    return <DashboardCard {...card} {...describeProblem(status, recover)} />;
  }
  if (fix === null) {
    return <DashboardCard {...card} {...WAITING_CONTENT} />;
  }
  const elevation =
    fix.altitudeM === null
      ? 'No elevation'
      : `Elevation ${formatLength(fix.altitudeM, unit)} ${unit}`;
  const note = staleAgeMs === null ? elevation : formatFixAge(staleAgeMs);

  return (
    <DashboardCard
      {...card}
      value={`±${formatLength(fix.accuracyM, unit)}`}
      unit={unit}
      detail={`${formatCoordinates(fix)}\n${note}`}
    >
      <ValueSparkline
        value={fix.accuracyM}
        minSpan={MIN_ACCURACY_SPAN_M}
        isZeroBased
      />
    </DashboardCard>
  );
}

/** The barometer and location cards, which share one location watch. */
export function PositionCards({onOpen}: {onOpen(): void}) {
  const location = useLocation();
  const unit = useStoredEntity(toolPreferencesEntity).value.altitudeUnit;

  return (
    <>
      <BarometerCard location={location} unit={unit} onOpen={onOpen} />
      <FixCard location={location} unit={unit} onOpen={onOpen} />
    </>
  );
}
