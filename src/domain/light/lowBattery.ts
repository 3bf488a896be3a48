import type {BatteryStatus} from '../../ports/BatteryPort';

const LOW_BATTERY_PERCENT = 5;

export function isBatteryLow({
  levelPercent,
  isCharging,
}: BatteryStatus): boolean {
  return (
    levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT && !isCharging
  );
}

export function isBatteryAboveCutoff({levelPercent}: BatteryStatus): boolean {
  return levelPercent !== null && levelPercent > LOW_BATTERY_PERCENT;
}
