import { z } from 'zod';

import { buildTextSchema } from './text';

export const MAX_ENTRY_NAME_LENGTH = 30;

export const entryNameFormSchema = z.object({
  name: buildTextSchema(MAX_ENTRY_NAME_LENGTH).min(1, 'Name the entry.'),
});
