import {StyleSheet, View} from 'react-native';
import {useStore, type StoreApi} from 'zustand';
import type {SoundReading} from '../../domain/audio/soundMeter';
import {formatNumber, formatSignedNumber} from '../../domain/text/formatNumber';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import {
  calibrationEntity,
  DEFAULT_SOUND_OFFSET_DB,
  MAX_SOUND_OFFSET_DB,
  MIN_SOUND_OFFSET_DB,
} from '../../storage/calibration';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Quantity} from '../common/Quantity';
import {Sheet} from '../common/Sheet';
import {SliderRow} from '../common/SliderRow';

const STEP_DB = 0.5;

interface CalibrationSheetProps {
  store: StoreApi<{reading: SoundReading}>;
  onDismiss(): void;
}

/** Subscribes inside the portal, where a reading takes one commit instead of two. */
function CurrentLevel({store}: Pick<CalibrationSheetProps, 'store'>) {
  const {currentDb, unit} = useStore(store).reading;
  return (
    <View style={styles.level}>
      <Quantity
        variant="reading"
        value={formatNumber(currentDb, 1)}
        unit={unit}
      />
    </View>
  );
}

export function CalibrationSheet({store, onDismiss}: CalibrationSheetProps) {
  const calibration = useStoredEntity(calibrationEntity);
  const offsetDb = calibration.value.soundOffsetDb;
  const storeOffset = (soundOffsetDb: number) =>
    calibration.merge({soundOffsetDb});

  return (
    <Sheet
      title="Calibrate"
      message="In a steady sound, adjust until this reading matches a meter you trust."
      onDismiss={onDismiss}
    >
      <CurrentLevel store={store} />
      <SliderRow
        label="Adjustment"
        value={offsetDb}
        valueText={`${formatSignedNumber(offsetDb - DEFAULT_SOUND_OFFSET_DB, 1)} dB`}
        min={MIN_SOUND_OFFSET_DB}
        max={MAX_SOUND_OFFSET_DB}
        step={STEP_DB}
        onChange={storeOffset}
      />
      <ButtonRow>
        <Button
          label="Use default"
          variant="outlined"
          isDisabled={offsetDb === DEFAULT_SOUND_OFFSET_DB}
          onPress={() => storeOffset(DEFAULT_SOUND_OFFSET_DB)}
        />
        <Button label="Done" onPress={onDismiss} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  level: {alignItems: 'center'},
});
