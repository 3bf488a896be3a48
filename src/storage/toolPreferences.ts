import * as v from 'valibot';
import {createNumberSchema, parseRecord} from './schemas';
import {STORAGE_KEYS} from './storageKeys';
import type {StoredEntity} from './storedEntity';

export const MIN_METAL_THRESHOLD_UT = 2;
export const MAX_METAL_THRESHOLD_UT = 60;

const toolPreferencesSchema = v.object({
  northReference: v.fallback(v.picklist(['magnetic', 'true']), 'magnetic'),
  altitudeUnit: v.fallback(v.picklist(['m', 'ft']), 'm'),
  metalThresholdUT: v.fallback(
    createNumberSchema(MIN_METAL_THRESHOLD_UT, MAX_METAL_THRESHOLD_UT),
    10,
  ),
  isMetalBeepEnabled: v.fallback(v.boolean(), false),
  isMetalVibrationEnabled: v.fallback(v.boolean(), true),
  soundWeighting: v.fallback(v.picklist(['flat', 'a']), 'flat'),
  analysisSensitivity: v.fallback(createNumberSchema(0, 1), 0.5),
});

type ToolPreferences = v.InferOutput<typeof toolPreferencesSchema>;

export const toolPreferencesEntity: StoredEntity<ToolPreferences> = {
  key: STORAGE_KEYS.toolPreferences,
  parse: data => parseRecord(toolPreferencesSchema, data),
};
