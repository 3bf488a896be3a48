import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import {StyleSheet, View} from 'react-native';
import {findHighSide} from '../../domain/level/bubble';
import type {LevelReading} from '../../domain/level/level';
import {isEdgePlacement} from '../../domain/level/placement';
import {formatNumber} from '../../domain/text/formatNumber';
import {spacing} from '../../theme/tokens';
import {Pill} from '../common/Pill';
import {Text} from '../common/Text';

const HIGH_SIDE_LABELS = {
  left: 'Left is high',
  right: 'Right is high',
  top: 'Top is high',
  bottom: 'Bottom is high',
};

export interface LevelReadoutProps {
  reading: LevelReading;
  isHeld: boolean;
}

export function LevelReadout({reading, isHeld}: LevelReadoutProps) {
  const {inclinationDeg, placement, isLevel, isCalibrated} = reading;
  const angleText = `${formatNumber(inclinationDeg, 1)}°`;
  const statusText = isLevel
    ? 'Level'
    : HIGH_SIDE_LABELS[findHighSide(reading, placement)];
  const placementText = isEdgePlacement(placement) ? 'On edge' : 'Flat';

  return (
    <View style={styles.readout}>
      <View
        accessible
        aria-label={`Tilt ${angleText}. ${statusText}${isHeld ? '. Held' : ''}`}
      >
        <Text variant="reading" isCentered>
          {angleText}
        </Text>
        <View style={styles.pills}>
          <Pill
            label={statusText}
            icon={isLevel ? Check : undefined}
            isHighlighted={isLevel}
          />
          {isHeld && (
            <Pill label="Held" icon={Pause} isHighlighted accentName="blue" />
          )}
        </View>
      </View>
      <Text variant="supporting" tone="caption" isCentered>
        {isCalibrated ? `${placementText} · from your zero` : placementText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {gap: spacing.xs},
  pills: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
});
