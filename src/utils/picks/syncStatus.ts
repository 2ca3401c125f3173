import { getEarliestLockTime } from './games';
import type { PendingEdit, Rejection } from './types';
import { pluralize } from '../formatText';
import { formatCountdown } from '../formatTime';

const LOCK_WARNING_MS = 60 * 60 * 1000;

/** Counts what the server refused. An overwritten pick was saved, by another device. */
export function countRefusals(rejections: Rejection[]): number {
  return rejections.filter((rejection) => !('isOverwritten' in rejection)).length;
}

/** "1 pick wasn’t saved", "2 picks weren’t saved", "1 pick was replaced" */
export function describeRejections(rejections: Rejection[]): string {
  return countRefusals(rejections) > 0
    ? `${pluralize(rejections.length, 'pick wasn’t', 'picks weren’t')} saved`
    : `${pluralize(rejections.length, 'pick was', 'picks were')} replaced`;
}

/** Returns a warning when a game of `edits` locks within the hour, or has locked. */
export function describeLockRisk(edits: PendingEdit[], now: number): string | undefined {
  const lockTime = getEarliestLockTime(
    edits.flatMap(({ games, prediction }) => (prediction ? [...games, prediction.game] : games)),
  );
  if (lockTime === undefined || lockTime - now > LOCK_WARNING_MS) return undefined;
  if (lockTime <= now) return 'A game locked before your pick for it could be sent.';
  return `A pending pick locks in ${formatCountdown(lockTime, now)}. It only counts if it’s sent before then.`;
}
