import {StyleSheet, View} from 'react-native';
import {
  formatFixAge,
  formatLength,
  type LengthUnit,
} from '../../domain/location/formatLocation';
import {useAltimeter, type AltimeterState} from '../../hooks/useAltimeter';
import type {LocationState} from '../../hooks/useLocation';
import {spacing} from '../../theme/tokens';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';
import {UnitToggle} from './UnitToggle';

const BAROMETER_BUTTONS = {
  available: null,
  unavailable: null,
  denied: {label: 'Allow', accessibilityLabel: 'Allow barometer'},
  blocked: {label: 'Settings', accessibilityLabel: 'Settings for barometer'},
  failed: {label: 'Retry', accessibilityLabel: 'Retry barometer'},
};

interface AltitudeCardProps {
  location: LocationState;
  unit: LengthUnit;
  onUnitChange(unit: LengthUnit): void;
}

interface AltitudeProps {
  source: string;
  altitudeM: number | null;
  unit: LengthUnit;
  detail: string;
}

function describeGps({fix, staleAgeMs}: LocationState): string {
  if (fix === null || fix.altitudeM === null) {
    return fix ? 'Not reported' : 'No location';
  }
  return staleAgeMs === null ? 'Above sea level' : formatFixAge(staleAgeMs);
}

function describeBarometer({status, reading}: AltimeterState): string {
  if (reading === null) {
    return status === 'available' ? 'Waiting…' : 'Not available on this device';
  }
  return reading.isCalibrated ? 'Calibrated by GPS' : 'Standard pressure';
}

function Altitude({source, altitudeM, unit, detail}: AltitudeProps) {
  const value = formatLength(altitudeM, unit);
  const spokenValue = altitudeM === null ? '' : `${value} ${unit}. `;

  return (
    <View
      accessible
      aria-label={`${source}: ${spokenValue}${detail}`}
      style={styles.column}
    >
      <Text variant="label" tone="caption">
        {source}
      </Text>
      <Quantity value={value} unit={altitudeM === null ? undefined : unit} />
      <Text variant="caption" tone="supporting">
        {detail}
      </Text>
    </View>
  );
}

/** Both altitudes, each with its source. */
export function AltitudeCard({
  location,
  unit,
  onUnitChange,
}: AltitudeCardProps) {
  const altimeter = useAltimeter(location.fix);
  const barometerButton = BAROMETER_BUTTONS[altimeter.status];

  return (
    <Card style={styles.card}>
      <Altitude
        source="GPS altitude"
        altitudeM={location.fix?.altitudeM ?? null}
        unit={unit}
        detail={describeGps(location)}
      />
      {barometerButton ? (
        <View style={styles.column}>
          <Text variant="label" tone="caption">
            Barometer
          </Text>
          <Button
            {...barometerButton}
            variant="tinted"
            isCompact
            onPress={altimeter.recover}
          />
        </View>
      ) : (
        <Altitude
          source="Barometer"
          altitudeM={altimeter.reading?.altitudeM ?? null}
          unit={unit}
          detail={describeBarometer(altimeter)}
        />
      )}
      <UnitToggle unit={unit} onChange={onUnitChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.xs},
  column: {flex: 1, alignItems: 'flex-start', gap: 2},
});
