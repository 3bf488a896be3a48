import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StoreApi} from 'zustand';
import type {SoundReading} from '../../domain/audio/soundMeter';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {toolPreferencesEntity} from '../../storage/toolPreferences';
import {spacing} from '../../theme/tokens';
import {IconButton} from '../common/IconButton';
import {SegmentedControl} from '../common/SegmentedControl';
import {CalibrationSheet} from './CalibrationSheet';

const WEIGHTING_OPTIONS = [
  {value: 'flat', label: 'Flat'},
  {value: 'a', label: 'A-weighted'},
] as const;

export function MeterControls({
  store,
}: {
  store: StoreApi<{reading: SoundReading}>;
}) {
  const preferences = useStoredEntity(toolPreferencesEntity);
  const [isCalibrating, setIsCalibrating] = useState(false);

  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Weighting"
        options={WEIGHTING_OPTIONS}
        value={preferences.value.soundWeighting}
        onChange={soundWeighting => preferences.merge({soundWeighting})}
        style={styles.weighting}
      />
      <IconButton
        label="Calibrate"
        icon={SlidersHorizontal}
        onPress={() => setIsCalibrating(true)}
      />
      {isCalibrating && (
        <CalibrationSheet
          store={store}
          onDismiss={() => setIsCalibrating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  weighting: {flex: 1},
});
