import * as v from 'valibot';
import {
  MAX_MESSAGE_LENGTH,
  normalizeMorseText,
} from '../domain/morse/normalizeMorseText';
import type {CustomMessage} from '../domain/morse/savedMessages';
import {truncateGraphemes} from '../domain/text/graphemes';
import {parseList, parseRecord, timestampSchema} from './schemas';
import {STORAGE_KEYS} from './storageKeys';
import type {StoredEntity} from './storedEntity';

const typedTextSchema = v.pipe(
  v.string(),
  v.transform(text => truncateGraphemes(text, MAX_MESSAGE_LENGTH)),
);

const customMessageSchema = v.object({
  id: v.string(),
  text: v.pipe(
    typedTextSchema,
    v.check(text => normalizeMorseText(text).text !== ''),
  ),
  createdAt: timestampSchema,
});

const morseDraftSchema = v.object({
  text: v.fallback(typedTextSchema, ''),
  isRepeating: v.fallback(v.boolean(), true),
});

export const customMessagesEntity: StoredEntity<CustomMessage[]> = {
  key: STORAGE_KEYS.customMessages,
  parse: data => parseList(customMessageSchema, data),
};

export const morseDraftEntity: StoredEntity<
  v.InferOutput<typeof morseDraftSchema>
> = {
  key: STORAGE_KEYS.morseDraft,
  parse: data => parseRecord(morseDraftSchema, data),
};
