import {useEffect} from 'react';
import {useStores} from '../../hooks/useStores';
import {LIGHT_NAMES} from './lightLabels';

/** Tells screen readers each time a light turns on or off, whatever the cause. */
export function LightAnnouncer() {
  const {light, services} = useStores();

  useEffect(
    () =>
      light.subscribe(({session}, previous) => {
        const mode = (session ?? previous.session)?.request.mode;
        if (
          session !== previous.session &&
          mode !== undefined &&
          mode !== 'key'
        ) {
          services.accessibility.announce(
            `${LIGHT_NAMES[mode]} is ${session === null ? 'off' : 'on'}`,
          );
        }
      }),
    [light, services],
  );

  return null;
}
