import * as v from 'valibot';

export const hexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

export const timestampSchema = v.fallback(
  v.pipe(v.string(), v.isoTimestamp()),
  new Date(0).toISOString(),
);

export function createNumberSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(createNumberSchema(min, max), v.integer());
}

/** Every field of `schema` must have a fallback, so that each fails alone. */
export function parseRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data);
  return result.success ? result.output : v.parse(schema, {});
}

/** Returns the valid items of `data`, and drops the others. */
export function parseList<Schema extends v.GenericSchema>(
  itemSchema: Schema,
  data: unknown,
): v.InferOutput<Schema>[] {
  const items: unknown[] = Array.isArray(data) ? data : [];
  return items.flatMap(item => {
    const result = v.safeParse(itemSchema, item);
    return result.success ? [result.output] : [];
  });
}
