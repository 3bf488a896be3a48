import {View} from 'react-native';
import {formatNumber} from '../../domain/text/formatNumber';
import {Quantity} from '../common/Quantity';
import {Text} from '../common/Text';

interface StrobeTempoProps {
  isListening: boolean;
  tempoBpm: number | null;
}

function describeStatus({isListening, tempoBpm}: StrobeTempoProps) {
  if (tempoBpm !== null) {
    return {
      label: 'Locked',
      spokenLabel: `Locked at ${tempoBpm} beats a minute`,
    };
  }
  return isListening
    ? {label: 'Listening…', spokenLabel: 'Listening for a beat'}
    : {label: 'Mic off', spokenLabel: 'Microphone off'};
}

export function StrobeTempo(props: StrobeTempoProps) {
  const {tempoBpm} = props;
  const {label, spokenLabel} = describeStatus(props);

  return (
    <View accessible aria-label={spokenLabel}>
      <Quantity value={formatNumber(tempoBpm)} unit="BPM" />
      <Text
        variant="supportingStrong"
        tone={tempoBpm === null ? 'supporting' : 'accent'}
      >
        {label}
      </Text>
    </View>
  );
}
