import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VibrationSpectrum} from '../../domain/motion/vibrationSpectrum';
import {formatNumber} from '../../domain/text/formatNumber';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';

function describeSpectrum(spectrum: VibrationSpectrum | undefined): string {
  if (spectrum === undefined) {
    return 'Rest the phone on the surface';
  }
  return spectrum.dominant
    ? `${formatNumber(spectrum.dominant.speedRpm)} rpm`
    : 'No steady vibration';
}

export const FrequencyReadout = memo(
  ({spectrum}: {spectrum: VibrationSpectrum | undefined}) => {
    const frequencyHz = spectrum?.dominant?.frequencyHz ?? null;
    const value = formatNumber(frequencyHz, 1);
    const detail = describeSpectrum(spectrum);
    const spokenValue = frequencyHz === null ? 'none' : `${value} Hz`;

    return (
      <View
        accessible
        aria-label={`Dominant frequency: ${spokenValue}. ${detail}`}
        style={styles.readout}
      >
        <Text variant="label" tone="caption">
          Dominant frequency
        </Text>
        <Quantity variant="reading" value={value} unit="Hz" />
        <Text tone="supporting" isTabular>
          {detail}
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  readout: {flexGrow: 0.5, alignItems: 'center', justifyContent: 'center'},
});
