import * as z from 'zod/mini';

export type FieldSchemas<Fields> = { [Field in keyof Fields]: z.ZodMiniType<Fields[Field]> };

/** Returns no fields if `storedValue` is not an object. */
export function toStoredFields(storedValue: unknown): Record<string, unknown> {
  return z.catch(z.record(z.string(), z.unknown()), {}).parse(storedValue);
}

/** The fields of `storedValue` that pass their schema. Damaged and unknown fields are dropped. */
export function pickValidFields<Fields>(
  schemas: FieldSchemas<Fields>,
  storedValue: unknown,
): Partial<Fields> {
  const storedFields = toStoredFields(storedValue);
  const validEntries = Object.entries<z.ZodMiniType>(schemas).flatMap(([field, schema]) => {
    const result = schema.safeParse(storedFields[field]);
    return result.success ? [[field, result.data]] : [];
  });
  return Object.fromEntries(validEntries);
}
