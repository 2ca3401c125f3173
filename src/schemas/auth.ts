import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your e-mail address.')
    .pipe(
      z.email({
        pattern: z.regexes.unicodeEmail,
        error: 'Enter an address like name@example.com.',
      }),
    ),
});

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    // Counts code points, as the server does, so that an emoji is one character.
    .refine(
      (name) => Array.from(name).length <= MAX_DISPLAY_NAME_LENGTH,
      `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`,
    ),
});
