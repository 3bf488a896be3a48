import {StyleSheet, View} from 'react-native';
import type {MetalReading} from '../../domain/metal/metalDetector';
import {formatNumber, formatSignedNumber} from '../../domain/text/formatNumber';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useSpringValue} from '../../hooks/useSpringValue';
import {AccentContext} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';
import {DialFrame} from '../tools/DialFrame';
import {DetectorRings} from './DetectorRings';

/** The dial size that holds the full-size readout, for each of its characters. */
const SIZE_PER_CHARACTER = 64;
const MIN_CHARACTER_COUNT = 4;
const MIN_REGULAR_DIAL_SIZE = 260;

const STATUSES = {
  noBaseline: {label: 'No baseline yet', accentName: 'amber'},
  staleBaseline: {label: 'Set new baseline', accentName: 'amber'},
  // Not green, which would suggest that drilling is safe.
  clear: {label: 'Nothing detected', accentName: 'blue'},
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
  // The unit is as wide as one digit.
  const characterCount = Math.max(MIN_CHARACTER_COUNT, value.length + 1);
  const scale = Math.min(1, size / (characterCount * SIZE_PER_CHARACTER));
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
          variant={
            size < MIN_REGULAR_DIAL_SIZE ? 'supportingStrong' : 'bodyStrong'
          }
          tone="accent"
          maxFontSizeMultiplier={1}
        >
          {label}
        </Text>
      </DialFrame>
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  value: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
});
