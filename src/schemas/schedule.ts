import { z } from 'zod';

import { buildTextSchema } from './text';

export const MAX_WEEK = 99;

const MAX_NAME_LENGTH = 60;
const MAX_POSITION_LENGTH = 30;

function buildNameSchema(emptyMessage: string) {
  return buildTextSchema(MAX_NAME_LENGTH).regex(/[\p{L}\p{N}]/u, emptyMessage);
}

export const gameFormSchema = z
  .object({
    awayTeam: buildNameSchema('Enter the away team.'),
    homeTeam: buildNameSchema('Enter the home team.'),
    week: z.number(),
    kickoff: z.date(),
    status: z.enum(['scheduled', 'postponed', 'cancelled']),
  })
  .refine((game) => !game.homeTeam || game.homeTeam.toLowerCase() !== game.awayTeam.toLowerCase(), {
    path: ['homeTeam'],
    error: 'A team can’t play itself.',
  });

export type GameFormValues = z.infer<typeof gameFormSchema>;

export const teamFormSchema = z.object({
  name: buildNameSchema('Enter the team’s name.'),
  abbreviation: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[\p{L}\p{N}&]{1,5}$/u, 'Use 1 to 5 letters or digits.'),
});

export const playerFormSchema = z.object({
  name: buildNameSchema('Enter the player’s name.'),
  team: buildNameSchema('Enter the player’s team.'),
  position: buildTextSchema(MAX_POSITION_LENGTH),
});

export type PlayerFormValues = z.infer<typeof playerFormSchema>;

export const rowErrorsSchema = z.array(
  z.object({ row: z.number(), column: z.string().optional(), cause: z.string() }),
);
