import * as v from 'valibot';
import {createNumberSchema, parseRecord} from './schemas';
import {STORAGE_KEYS} from './storageKeys';
import type {StoredEntity} from './storedEntity';

export const DEFAULT_SOUND_OFFSET_DB = 90;
export const MIN_SOUND_OFFSET_DB = 70;
export const MAX_SOUND_OFFSET_DB = 110;

const angleOffsetSchema = v.fallback(createNumberSchema(-90, 90), 0);

const calibrationSchema = v.object({
  /** Level offsets in degrees, for the phone lying flat. */
  levelPitchOffset: angleOffsetSchema,
  levelRollOffset: angleOffsetSchema,
  /** Level offsets in degrees, for each edge that the phone can stand on. */
  levelBottomEdgeOffset: angleOffsetSchema,
  levelTopEdgeOffset: angleOffsetSchema,
  levelLeftEdgeOffset: angleOffsetSchema,
  levelRightEdgeOffset: angleOffsetSchema,
  /** 0 means that no baseline is set. */
  metalBaselineUT: v.fallback(createNumberSchema(0, 100_000), 0),
  soundOffsetDb: v.fallback(
    createNumberSchema(MIN_SOUND_OFFSET_DB, MAX_SOUND_OFFSET_DB),
    DEFAULT_SOUND_OFFSET_DB,
  ),
});

type Calibration = v.InferOutput<typeof calibrationSchema>;

export const calibrationEntity: StoredEntity<Calibration> = {
  key: STORAGE_KEYS.calibration,
  parse: data => parseRecord(calibrationSchema, data),
};
