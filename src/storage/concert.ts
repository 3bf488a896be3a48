import * as v from 'valibot';
import {
  COLOR_MODES,
  DEFAULT_BANNER as DEFAULTS,
  DIRECTIONS,
  EFFECTS,
  isBlankText,
  MAX_COLOR_COUNT,
  MAX_FONT_SIZE,
  MAX_SPEED,
  MAX_TEXT_GRAPHEMES,
  MIN_FONT_SIZE,
  MIN_SPEED,
  type Banner,
} from '../domain/concert/banner';
import {
  insertFavourite,
  normalizePresetName,
  type ConcertPreset,
} from '../domain/concert/favourites';
import {truncateGraphemes} from '../domain/text/graphemes';
import {
  createIntegerSchema,
  createNumberSchema,
  hexColorSchema,
  parseList,
  parseRecord,
  timestampSchema,
} from './schemas';
import {STORAGE_KEYS} from './storageKeys';
import type {StoredEntity} from './storedEntity';

const textSchema = v.pipe(
  v.string(),
  v.transform(text => truncateGraphemes(text, MAX_TEXT_GRAPHEMES)),
);
const colorsSchema = v.pipe(
  v.array(hexColorSchema),
  v.minLength(1),
  v.maxLength(MAX_COLOR_COUNT),
);
const fractionSchema = createNumberSchema(0, 1);

const bannerSchema = v.object({
  text: v.fallback(textSchema, DEFAULTS.text),
  colorMode: v.fallback(v.picklist(COLOR_MODES), DEFAULTS.colorMode),
  colors: v.fallback(colorsSchema, DEFAULTS.colors),
  effect: v.fallback(v.picklist(EFFECTS), DEFAULTS.effect),
  effectIntensity: v.fallback(fractionSchema, DEFAULTS.effectIntensity),
  speed: v.fallback(createIntegerSchema(MIN_SPEED, MAX_SPEED), DEFAULTS.speed),
  direction: v.fallback(v.picklist(DIRECTIONS), DEFAULTS.direction),
  fontSize: v.fallback(
    createIntegerSchema(MIN_FONT_SIZE, MAX_FONT_SIZE),
    DEFAULTS.fontSize,
  ),
  isStatic: v.fallback(v.boolean(), DEFAULTS.isStatic),
  isMirrored: v.fallback(v.boolean(), DEFAULTS.isMirrored),
  beatSync: v.fallback(v.boolean(), DEFAULTS.beatSync),
  sensitivity: v.fallback(fractionSchema, DEFAULTS.sensitivity),
});

/** A preset needs an id and visible text. Every other field has a fallback. */
const presetSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.fallback(v.string(), ''),
    ...bannerSchema.entries,
    text: textSchema,
    isTemplate: v.fallback(v.boolean(), false),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check(({text}) => !isBlankText(text)),
  v.transform(preset => ({
    ...preset,
    name: normalizePresetName(
      isBlankText(preset.name) ? preset.text : preset.name,
    ),
  })),
);

/** Also extracts the banner from a preset. */
export function parseBanner(data: unknown): Banner {
  return parseRecord(bannerSchema, data);
}

/** Drops invalid presets, repeated ids, and presets beyond the limit. */
export function parsePresets(data: unknown): ConcertPreset[] {
  return parseList(presetSchema, data).reduce<ConcertPreset[]>(
    (presets, preset) => insertFavourite(presets, preset, presets.length),
    [],
  );
}

export const concertDraftEntity: StoredEntity<Banner> = {
  key: STORAGE_KEYS.concertDraft,
  parse: parseBanner,
};

export const favouritesEntity: StoredEntity<ConcertPreset[]> = {
  key: STORAGE_KEYS.favourites,
  parse: parsePresets,
};
