export const STORAGE_KEYS = {
  settings: 'candela.settings',
  favourites: 'candela.favourites',
  concertDraft: 'candela.concertDraft',
  customMessages: 'candela.customMessages',
  morseDraft: 'candela.morseDraft',
  calibration: 'candela.calibration',
  toolPreferences: 'candela.toolPreferences',
} as const;

export type StorageKey = (typeof STORAGE_KEYS)[keyof typeof STORAGE_KEYS];

export function getBackupKey(key: StorageKey): string {
  return `${key}.backup`;
}
