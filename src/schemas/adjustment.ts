import { z } from 'zod';

import { buildTextSchema } from './text';

export const ADJUSTMENT_RANGE = { min: -10_000, max: 10_000, step: 0.5 } as const;
export const MAX_REASON_LENGTH = 200;

export const adjustmentSchema = z.object({
  points: z.number().refine((points) => points !== 0, 'Enter the points to add or take away.'),
  reason: buildTextSchema(MAX_REASON_LENGTH).min(1, 'Enter a reason.'),
});

export type AdjustmentValues = z.infer<typeof adjustmentSchema>;
