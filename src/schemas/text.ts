import { z } from 'zod';

/** Trims, and counts code points as the server does, so that an emoji is one character. */
export function buildTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => Array.from(text).length <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}
