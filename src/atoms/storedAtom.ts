import {atom, type WritableAtom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';
import {z} from 'zod';

import type {KeyValueStorage} from '@/services/storage/KeyValueStorage';

// A change to a stored schema needs a new version and a tested migration from this one.
const FORMAT_VERSION = 1;

/** Set once, when the app creates its store. */
export const storageAtom = atom<KeyValueStorage | null>(null);

/** An atom that loads synchronously from device storage. A damaged value yields `defaultValue`. */
export function createStoredAtom<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): WritableAtom<T, [T], void> {
  const valueAtom = atomWithDefault<T>(
    get => parseStoredValue(get(storageAtom)?.getItem(key), schema) ?? defaultValue,
  );
  return atom(
    get => get(valueAtom),
    (get, set, value: T) => {
      get(storageAtom)?.setItem(key, JSON.stringify({version: FORMAT_VERSION, value}));
      set(valueAtom, value);
    },
  );
}

/** A list schema that drops a damaged item and keeps the others. */
export function createListSchema<T>(itemSchema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));
}

function parseStoredValue<T>(json: string | null | undefined, schema: z.ZodType<T>): T | null {
  if (!json) return null;
  try {
    const envelopeSchema = z.object({version: z.literal(FORMAT_VERSION), value: z.unknown()});
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}
