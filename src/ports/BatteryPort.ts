import type {Unsubscribe} from './Unsubscribe';

export interface BatteryStatus {
  /** Integer from 0 to 100, or null if unknown. */
  levelPercent: number | null;
  /** True while connected to power, including when full. */
  isCharging: boolean;
}

export interface BatteryPort {
  /** Never rejects: a failed query resolves with an unknown level. */
  getStatus(): Promise<BatteryStatus>;
  subscribe(listener: (status: BatteryStatus) => void): Unsubscribe;
}
