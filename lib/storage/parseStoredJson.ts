import type { z } from 'zod';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
