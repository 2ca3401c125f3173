import { CODE_LENGTH } from '@/constants/codes';
import { formats } from '@/constants/formats';
import type { Pool } from '@/services/api/models';

const INVITE_LINK_PATTERN = /\/join\/([a-z0-9]{6})\b/gi;

export function buildInviteMessage(pool: Pool): string {
  const invitation = `Join ${pool.name}, our ${formats[pool.format].label} pool on Hashmark.`;
  return `${invitation} The code is ${pool.inviteCode}.\n${pool.inviteUrl}`;
}

/** Reduces an invite link, or a message that ends with one, to its code. Other text is unchanged. */
export function extractInviteCode(text: string): string {
  return [...text.matchAll(INVITE_LINK_PATTERN)].at(-1)?.[1] ?? text;
}

/** The code in `text`, in capitals without spaces or dashes; undefined unless it holds just one. */
export function parseInviteCode(text: string): string | undefined {
  const code = extractInviteCode(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return code.length === CODE_LENGTH ? code : undefined;
}

/** Why the pool's code admits nobody, if it does not. */
export function findInviteRefusal(pool: Pool): string | undefined {
  if (!pool.areEntriesOpen) {
    const isPastDeadline = pool.format === 'survivor' && pool.status !== 'setup';
    return isPastDeadline ? 'New entries closed with the first week.' : 'This pool is full.';
  }
  if (pool.isJoiningOpen) return undefined;
  return pool.isCommissioner
    ? 'You closed this pool to new members. You can open it again in Admin.'
    : `Ask ${pool.commissionerName} to open this pool to new members.`;
}
