import { z } from 'zod';

import { buildTextSchema } from './text';

export const MAX_MESSAGE_LENGTH = 1000;

export const messageFormSchema = z.object({
  body: buildTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a message first.'),
});
