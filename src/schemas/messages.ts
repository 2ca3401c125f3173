import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 1000;

export const messageFormSchema = z.object({
  body: z
    .string()
    .trim()
    .min(1, 'Write a message first.')
    .refine(
      (body) => Array.from(body).length <= MAX_MESSAGE_LENGTH,
      `Use ${MAX_MESSAGE_LENGTH} characters or fewer.`,
    ),
});
