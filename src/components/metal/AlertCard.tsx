import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {
  MAX_METAL_THRESHOLD_UT,
  MIN_METAL_THRESHOLD_UT,
  toolPreferencesEntity,
} from '../../storage/toolPreferences';
import {spacing} from '../../theme/tokens';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Quantity} from '../common/Quantity';
import {Slider} from '../common/Slider';
import {Text} from '../common/Text';

/** The stored threshold and the choice of alerts. */
export const AlertCard = memo(() => {
  const {value, merge} = useStoredEntity(toolPreferencesEntity);
  const {metalThresholdUT, isMetalBeepEnabled, isMetalVibrationEnabled} = value;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View aria-hidden style={styles.threshold}>
          <Text variant="supporting" tone="supporting">
            Alert above
          </Text>
          <Quantity value={String(metalThresholdUT)} unit="µT" />
        </View>
        <View style={styles.chips}>
          <Chip
            label="Beep"
            icon={Volume2}
            isSelected={isMetalBeepEnabled}
            onPress={() => merge({isMetalBeepEnabled: !isMetalBeepEnabled})}
          />
          <Chip
            label="Vibrate"
            icon={Vibrate}
            isSelected={isMetalVibrationEnabled}
            onPress={() =>
              merge({isMetalVibrationEnabled: !isMetalVibrationEnabled})
            }
          />
        </View>
      </View>
      <Slider
        label="Alert threshold"
        valueText={`${metalThresholdUT} µT`}
        value={metalThresholdUT}
        min={MIN_METAL_THRESHOLD_UT}
        max={MAX_METAL_THRESHOLD_UT}
        step={1}
        onChange={thresholdUT => merge({metalThresholdUT: thresholdUT})}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  threshold: {flexGrow: 1},
  chips: {flexDirection: 'row', gap: 6},
});
