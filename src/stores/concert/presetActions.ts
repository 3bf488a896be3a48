import uuid from 'react-native-uuid';
import {isBlankText, isSameBanner} from '../../domain/concert/banner';
import {
  createFavourite,
  insertFavourite,
  MAX_FAVOURITE_COUNT,
  normalizePresetName,
  type ConcertPreset,
} from '../../domain/concert/favourites';
import {
  concertDraftEntity,
  favouritesEntity,
  parseBanner,
} from '../../storage/concert';
import type {Stores} from '../createStores';
import {CONCERT_TEMPLATES} from './templates';

const LIMIT_MESSAGE = `You have ${MAX_FAVOURITE_COUNT} favourites, which is the limit. Delete one to save another.`;

/** Moves banners between the editor's draft, the templates and the favourites. */
export function createPresetActions({notices, persistence}: Stores) {
  const draft = persistence.openStore(concertDraftEntity);
  const favourites = persistence.openStore(favouritesEntity);

  /** Returns false if the list is full. */
  function insertPreset(preset: ConcertPreset, index: number): boolean {
    if (favourites.getValue().length >= MAX_FAVOURITE_COUNT) {
      return false;
    }
    favourites.update(presets => insertFavourite(presets, preset, index));
    return true;
  }

  /** A template sets the look only, so the draft's beat sync is kept. */
  function convertToDraft(preset: ConcertPreset) {
    const {beatSync, sensitivity} = preset.isTemplate
      ? draft.getValue()
      : preset;
    return {...preset, beatSync, sensitivity};
  }

  return {
    /** Copies `preset` into the draft, with an undo if that discards unsaved work. */
    loadPreset(preset: ConcertPreset) {
      const previousDraft = draft.getValue();
      const isRecoverable = [
        ...CONCERT_TEMPLATES,
        ...favourites.getValue(),
      ].some(other => isSameBanner(convertToDraft(other), previousDraft));
      const nextDraft = parseBanner(convertToDraft(preset));
      draft.update(() => nextDraft);
      if (!isRecoverable && !isBlankText(previousDraft.text)) {
        notices.show(`Replaced your banner with “${preset.name}”.`, {
          label: 'Undo',
          onPress: () => draft.update(() => previousDraft),
        });
      }
    },

    /** Each notice offers `onView`, because it covers the Favourites button. */
    saveDraft(onView: () => void) {
      const viewAction = {label: 'View', onPress: onView};
      const banner = draft.getValue();
      const duplicate = favourites
        .getValue()
        .find(preset => isSameBanner(preset, banner));
      if (duplicate !== undefined) {
        notices.show(
          `Already in your favourites as “${duplicate.name}”.`,
          viewAction,
        );
        return;
      }
      const preset = createFavourite(
        banner,
        uuid.v4(),
        new Date().toISOString(),
      );
      const message = insertPreset(preset, 0)
        ? 'Added to your favourites.'
        : LIMIT_MESSAGE;
      notices.show(message, viewAction);
    },

    renameFavourite(id: string, name: string) {
      const changes = {
        name: normalizePresetName(name),
        updatedAt: new Date().toISOString(),
      };
      favourites.update(presets =>
        presets.map(preset =>
          preset.id === id ? {...preset, ...changes} : preset,
        ),
      );
    },

    deleteFavourite(preset: ConcertPreset) {
      const index = favourites.getValue().findIndex(({id}) => id === preset.id);
      if (index === -1) {
        return;
      }
      favourites.update(presets => presets.filter(({id}) => id !== preset.id));
      notices.show(`Deleted “${preset.name}”.`, {
        label: 'Undo',
        onPress() {
          if (!insertPreset(preset, index)) {
            notices.show(LIMIT_MESSAGE);
          }
        },
      });
    },
  };
}
