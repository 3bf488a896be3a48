import {StyleSheet, View} from 'react-native';
import type {MetalReading} from '../../domain/metal/metalDetector';
import {formatNumber, formatSignedNumber} from '../../domain/text/formatNumber';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSpringValue} from '../../hooks/useSpringValue';
import {AccentContext} from '../../theme/ThemeContext';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';
import {DialFrame} from '../tools/DialFrame';
import {DetectorRings} from './DetectorRings';

/** The readout has its natural size in a dial of this size, and shrinks in a smaller one. */
const FULL_SCALE_SIZE = 290;

const STATUSES = {
  noBaseline: {label: 'No baseline yet', accentName: 'blue'},
  staleBaseline: {label: 'Set a new baseline', accentName: 'amber'},
  clear: {label: 'Nothing detected', accentName: 'green'},
  detected: {label: 'Metal nearby', accentName: 'red'},
} as const;

interface DetectorDialProps {
  size: number;
  reading: MetalReading;
}

/** Shows the difference from the baseline, or the whole field without one. */
export function DetectorDial({size, reading}: DetectorDialProps) {
  const {status, fieldUT, differenceUT} = reading;
  const {label, accentName} = STATUSES[status];
  const strength = useSpringValue(reading.strength);
  const value =
    differenceUT === null
      ? formatNumber(fieldUT)
      : formatSignedNumber(differenceUT);
  const scale = Math.min(1, size / FULL_SCALE_SIZE);
  useAnnouncement(label);

  return (
    <AccentContext value={accentName}>
      <DialFrame
        size={size}
        accessible
        role="img"
        aria-label={`${label}: ${value} µT`}
      >
        <DetectorRings strength={strength} />
        <View style={[styles.value, {transform: [{scale}]}]}>
          <Quantity variant="reading" value={value} unit="µT" />
        </View>
        <Text
          variant={scale < 1 ? 'supportingStrong' : 'bodyStrong'}
          tone="accent"
        >
          {label}
        </Text>
      </DialFrame>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  value: {marginTop: -8},
});
