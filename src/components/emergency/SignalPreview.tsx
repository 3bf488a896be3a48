import {getSignalText} from '../../domain/light/lightProgram';
import {isSignal} from '../../domain/light/lightSession';
import {computeMessageDurationMs} from '../../domain/morse/encodeMorse';
import {formatDuration} from '../../domain/time';
import {useLightSession} from '../../hooks/useLightSession';
import {useMorseDraft} from '../../hooks/useMorseDraft';
import {useSetting} from '../../hooks/useSetting';
import {SignalCard} from '../morse/SignalCard';

/** Shows the signal being sent; otherwise the typed message, or else SOS. */
export function SignalPreview() {
  const request = useLightSession()?.request;
  const {sendableText} = useMorseDraft();
  const [wpm] = useSetting('morseWpm');

  function getSignal() {
    if (request && isSignal(request)) {
      return {label: 'Sending with the torch', text: getSignalText(request)};
    }
    return sendableText === ''
      ? {label: 'Distress signal', text: getSignalText({mode: 'sos'})}
      : {label: 'Your message', text: sendableText};
  }

  const {label, text} = getSignal();
  return (
    <SignalCard
      label={label}
      text={text}
      detail={formatDuration(computeMessageDurationMs(text, wpm))}
    />
  );
}
