import {useEffect} from 'react';
import {createValueHistory} from '../domain/plot/signalHistory';
import {useIsScreenActive} from './useIsScreenActive';
import {useMeasurement} from './useMeasurement';

const POINT_INTERVAL_MS = 500;
const POINT_COUNT = 40;

/**
 * Returns up to 20 seconds of `value`, with NaN where it was null. A timer
 * advances the history, because some sensors report only on change.
 */
export function useValueHistory(value: number | null): Float64Array {
  const isScreenActive = useIsScreenActive();
  const {
    measurement: history,
    reading: values,
    schedulePublish,
  } = useMeasurement(() => createValueHistory(POINT_COUNT));

  useEffect(() => history.addValue(value), [history, value]);

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const interval = setInterval(() => {
      history.startPoint();
      schedulePublish();
    }, POINT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [history, schedulePublish, isScreenActive]);

  return values;
}
