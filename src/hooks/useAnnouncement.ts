import {useEffect} from 'react';
import {useStores} from './useStores';

/** Has a screen reader speak `message` each time it changes to a string. */
export function useAnnouncement(message: string | null) {
  const {accessibility} = useStores().services;

  useEffect(() => {
    if (message !== null) {
      accessibility.announce(message);
    }
  }, [accessibility, message]);
}
