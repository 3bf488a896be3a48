import {MINUTE_MS, SECOND_MS} from '../time';

export function convertToRpm(frequencyHz: number): number {
  return (frequencyHz * MINUTE_MS) / SECOND_MS;
}
