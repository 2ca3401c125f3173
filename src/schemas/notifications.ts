import { z } from 'zod';

/** `kind` is any string, because an installed app can be older than the server. */
export const pushDataSchema = z.object({
  notificationId: z.string().optional(),
  poolId: z.string(),
  kind: z.string(),
  week: z.number().nullish(),
  inviteCode: z.string().nullish(),
});

export type PushData = z.infer<typeof pushDataSchema>;
