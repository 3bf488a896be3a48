import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type {MicProblem, MicStream} from '../../hooks/useMicStream';
import {StateMessage} from '../common/StateMessage';
import {ToolScreen, type ToolScreenProps} from '../tools/ToolScreen';
import {MIC_PROBLEM_LABELS} from './micProblemLabels';

const MESSAGES: Record<MicProblem, string> = {
  denied:
    'This tool listens to the sound around you. Nothing is saved or sent anywhere.',
  blocked:
    'Allow Candela to use the microphone in your phone’s settings. No sound is saved.',
  unavailable: 'This device has no microphone that Candela can use.',
  interrupted:
    'It is muted, or in use by a call or another app. Measuring resumes when it is free.',
};

/** A `ToolScreen` that explains a microphone problem in place of its content. */
export function MicToolScreen({
  stream,
  ...screenProps
}: ToolScreenProps & {stream: MicStream}) {
  if (stream.status === 'available') {
    return <ToolScreen {...screenProps} />;
  }
  const {title, actionLabel} = MIC_PROBLEM_LABELS[stream.status];

  return (
    <ToolScreen title={screenProps.title} isMeasuring={false}>
      <StateMessage
        icon={stream.status === 'denied' ? Mic : MicOff}
        title={title}
        message={MESSAGES[stream.status]}
        action={{label: actionLabel, onPress: stream.recover}}
      />
    </ToolScreen>
  );
}
