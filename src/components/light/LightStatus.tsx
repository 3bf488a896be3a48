import {StyleSheet} from 'react-native';
import type {LightRequest} from '../../domain/light/lightSession';
import {formatCountdown} from '../../domain/time';
import {useLightSession} from '../../hooks/useLightSession';
import {useSetting} from '../../hooks/useSetting';
import {Text} from '../common/Text';
import {LIGHT_NAMES} from './lightLabels';

function describeLight(request: LightRequest | undefined, strobeHz: number) {
  if (request === undefined) {
    return {title: 'Off', detail: 'Tap to turn on'};
  }
  switch (request.mode) {
    case 'steady':
      return {title: 'On', detail: 'Tap to turn off'};
    case 'strobe': {
      const rate = `${strobeHz} ${strobeHz === 1 ? 'flash' : 'flashes'} a second`;
      return {
        title: LIGHT_NAMES.strobe,
        detail: request.trigger === 'rate' ? rate : 'Flashes on the beat',
      };
    }
    default:
      return {
        title: LIGHT_NAMES[request.mode],
        detail: 'Locking the phone stops it',
      };
  }
}

export function LightStatus({remainingMs}: {remainingMs: number | null}) {
  const session = useLightSession();
  const [strobeHz] = useSetting('strobeHz');
  const {title, detail} = describeLight(session?.request, strobeHz);

  return (
    <>
      <Text variant="heading">{title}</Text>
      <Text
        tone="supporting"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.detail}
      >
        {remainingMs === null
          ? detail
          : `Turns off in ${formatCountdown(remainingMs)}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  detail: {flexShrink: 1},
});
