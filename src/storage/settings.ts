import * as v from 'valibot';
import {TIMER_OPTIONS_MIN} from '../domain/light/countdown';
import {MAX_TORCH_LEVEL} from '../domain/light/lightSession';
import {MAX_STROBE_HZ, MIN_STROBE_HZ} from '../domain/light/strobe';
import {MAX_MORSE_WPM, MIN_MORSE_WPM} from '../domain/morse/morseSpeed';
import {
  createIntegerSchema,
  createNumberSchema,
  hexColorSchema,
  parseRecord,
} from './schemas';
import {STORAGE_KEYS} from './storageKeys';
import type {StoredEntity} from './storedEntity';

export const MIN_RED_DIMNESS = 0.1;

const settingsSchema = v.object({
  theme: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  analyticsEnabled: v.fallback(v.boolean(), false),
  defaultTimerMin: v.fallback(v.picklist(TIMER_OPTIONS_MIN), 0),
  morseWpm: v.fallback(createIntegerSchema(MIN_MORSE_WPM, MAX_MORSE_WPM), 6),
  strobeWarningAccepted: v.fallback(v.boolean(), false),
  torchLevel: v.fallback(
    createIntegerSchema(1, MAX_TORCH_LEVEL),
    MAX_TORCH_LEVEL,
  ),
  lastScreenColor: v.fallback(hexColorSchema, '#ffffff'),
  redDimness: v.fallback(createNumberSchema(MIN_RED_DIMNESS, 1), 0.45),
  isScreenRainbow: v.fallback(v.boolean(), false),
  isScreenFullscreen: v.fallback(v.boolean(), true),
  isTorchOnAtLaunch: v.fallback(v.boolean(), false),
  strobeHz: v.fallback(createNumberSchema(MIN_STROBE_HZ, MAX_STROBE_HZ), 3),
  strobeTrigger: v.fallback(v.picklist(['rate', 'music']), 'rate'),
  strobeSensitivity: v.fallback(createNumberSchema(0, 1), 0.5),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsEntity: StoredEntity<Settings> = {
  key: STORAGE_KEYS.settings,
  parse: data => parseRecord(settingsSchema, data),
};
