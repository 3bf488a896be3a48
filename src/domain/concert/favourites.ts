import {truncateGraphemes} from '../text/graphemes';
import type {Banner} from './banner';

export const MAX_FAVOURITE_COUNT = 100;
export const MAX_NAME_GRAPHEMES = 40;

export interface ConcertPreset extends Banner {
  id: string;
  name: string;
  isTemplate: boolean;
  /** ISO 8601, as is `updatedAt`. */
  createdAt: string;
  updatedAt: string;
}

export function normalizePresetName(text: string): string {
  return truncateGraphemes(text.trim(), MAX_NAME_GRAPHEMES).trim();
}

export function createFavourite(
  banner: Banner,
  id: string,
  createdAt: string,
): ConcertPreset {
  return {
    id,
    name: normalizePresetName(banner.text),
    ...banner,
    isTemplate: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns `favourites` unchanged if it is full or already holds `preset`. */
export function insertFavourite(
  favourites: ConcertPreset[],
  preset: ConcertPreset,
  index: number,
): ConcertPreset[] {
  const isRejected =
    favourites.length >= MAX_FAVOURITE_COUNT ||
    favourites.some(({id}) => id === preset.id);
  return isRejected
    ? favourites
    : [...favourites.slice(0, index), preset, ...favourites.slice(index)];
}
