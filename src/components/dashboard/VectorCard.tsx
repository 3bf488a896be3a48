import Gauge from 'lucide-react-native/icons/gauge';
import Magnet from 'lucide-react-native/icons/magnet';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import {StyleSheet, View} from 'react-native';
import {convertToDegrees} from '../../domain/math/angles';
import {createVectorMonitor} from '../../domain/sensors/sensorMonitors';
import {formatNumber} from '../../domain/text/formatNumber';
import {useSensorMonitor} from '../../hooks/useSensorMonitor';
import {useTheme} from '../../theme/ThemeContext';
import {Text} from '../common/Text';
import {AXES} from '../motion/axes';
import {describeProblem, WAITING_CONTENT} from './cardContent';
import {DashboardCard} from './DashboardCard';
import {Sparkline} from './Sparkline';

const VECTOR_SENSORS = {
  accelerometer: {
    title: 'Accelerometer',
    icon: Gauge,
    unit: 'm/s²',
    unitFactor: 1,
    isZeroValid: false,
    fractionDigits: 2,
    minSpan: 0.5,
  },
  gyroscope: {
    title: 'Gyroscope',
    icon: Rotate3d,
    unit: '°/s',
    unitFactor: convertToDegrees(1),
    isZeroValid: true,
    fractionDigits: 1,
    minSpan: 5,
  },
  magnetometer: {
    title: 'Magnetometer',
    icon: Magnet,
    unit: 'µT',
    unitFactor: 1,
    isZeroValid: false,
    fractionDigits: 1,
    minSpan: 5,
  },
};

interface VectorCardProps {
  kind: keyof typeof VECTOR_SENSORS;
  onOpen(): void;
}

/** The magnitude of a three-axis sensor, with each axis as a number and a line. */
export function VectorCard({kind, onOpen}: VectorCardProps) {
  const sensor = VECTOR_SENSORS[kind];
  const {title, icon, unit, fractionDigits, minSpan} = sensor;
  const {accents} = useTheme();
  const {status, retry, reading} = useSensorMonitor(kind, () =>
    createVectorMonitor(sensor),
  );
  const card = {title, icon, onOpen};

  if (status !== 'available') {
    return <DashboardCard {...card} {...describeProblem(status, retry)} />;
  }
  if (reading === null) {
    return <DashboardCard {...card} {...WAITING_CONTENT} />;
  }
  const series = AXES.map(({accentName}, index) => ({
    values: reading.variations[index],
    color: accents[accentName].foreground,
  }));

  return (
    <DashboardCard
      {...card}
      value={formatNumber(reading.magnitude, fractionDigits)}
      unit={unit}
    >
      <View style={styles.axes}>
        {AXES.map(({name}, index) => (
          <Text
            key={name}
            variant="caption"
            color={series[index].color}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.axis}
          >
            {name} {formatNumber(reading.vector[index], fractionDigits - 1)}
          </Text>
        ))}
      </View>
      <Sparkline series={series} minSpan={minSpan} />
    </DashboardCard>
  );
}

const styles = StyleSheet.create({
  axes: {flexDirection: 'row', marginVertical: 2},
  axis: {flex: 1},
});
