import * as z from 'zod';

// With the `u` flag a surrogate pair is one code point, so only a lone surrogate matches.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/** Trimmed text that PostgreSQL can store. `maxLength` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => Array.from(text).length <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .refine(
      (text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
      'must not contain a NUL character or a lone surrogate',
    );
}
