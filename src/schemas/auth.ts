import { z } from 'zod';

import { buildTextSchema } from './text';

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
  displayName: buildTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name.'),
});
