import MicOff from 'lucide-react-native/icons/mic-off';
import type {MicStream} from '../../hooks/useMicStream';
import {MIC_PROBLEM_LABELS} from '../audio/micProblemLabels';
import {Callout} from '../common/Callout';

/** Says why beat sync cannot listen, and offers the remedy. */
export function MicCallout({mic}: {mic: MicStream}) {
  if (mic.status === 'available') {
    return null;
  }
  const {title, actionLabel} = MIC_PROBLEM_LABELS[mic.status];

  return (
    <Callout
      icon={MicOff}
      accentName="amber"
      title={title}
      message="The banner plays without beat sync."
      action={{label: actionLabel, onPress: mic.recover}}
    />
  );
}
