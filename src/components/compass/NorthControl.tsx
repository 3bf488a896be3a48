import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NorthReference} from '../../domain/compass/heading';
import {formatNumber} from '../../domain/text/formatNumber';
import {usePermission} from '../../hooks/usePermission';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {toolPreferencesEntity} from '../../storage/toolPreferences';
import {spacing} from '../../theme/tokens';
import {SegmentedControl} from '../common/SegmentedControl';
import {Text} from '../common/Text';

const NORTH_OPTIONS = [
  {value: 'magnetic', label: 'Magnetic'},
  {value: 'true', label: 'True north'},
] as const;

interface NorthControlProps {
  /** Null while the location is unknown. */
  declinationDeg: number | null;
}

function describeDeclination(declinationDeg: number | null): string {
  if (declinationDeg === null) {
    return 'True north needs your location';
  }
  const direction = declinationDeg < 0 ? 'west' : 'east';
  return `Declination ${formatNumber(Math.abs(declinationDeg), 1)}° ${direction}`;
}

export const NorthControl = memo(({declinationDeg}: NorthControlProps) => {
  const preferences = useStoredEntity(toolPreferencesEntity);
  const locationPermission = usePermission('location');

  function selectNorthReference(northReference: NorthReference) {
    preferences.merge({northReference});
    if (northReference === 'true' && locationPermission.status === 'denied') {
      locationPermission.request();
    }
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        label="North reference"
        options={NORTH_OPTIONS}
        value={preferences.value.northReference}
        onChange={selectNorthReference}
        style={styles.control}
      />
      <Text variant="supporting" tone="caption" isCentered>
        {describeDeclination(declinationDeg)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.xs},
  control: {width: 252},
});
