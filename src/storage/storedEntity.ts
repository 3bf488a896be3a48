import * as v from 'valibot';
import type {StorageKey} from './storageKeys';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({data: v.unknown()}),
);

export interface StoredEntity<Value> {
  key: StorageKey;
  /** Never throws: whatever is missing or invalid in `data` takes its default. */
  parse(data: unknown): Value;
}

export function serializeEntity(value: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data: value});
}

export function deserializeEntity<Value>(
  entity: StoredEntity<Value>,
  json: string | null,
): Value {
  const envelope = v.safeParse(envelopeSchema, json);
  return entity.parse(envelope.success ? envelope.output.data : undefined);
}
