import type { Schema } from '@/services/api/types';

import { pluralize } from '../formatText';

export type Member = Schema<'MemberPublic'>;
export type MemberEntry = Schema<'MemberEntryPublic'>;

export function describeEntryState(entry: MemberEntry): string {
  if (entry.isRemoved) return 'Removed';
  if (entry.eliminatedWeek === null) return 'Active';
  return `${entry.isMarkedEliminated ? 'Marked out' : 'Out'} in week ${entry.eliminatedWeek}`;
}

/** "2 entries · Priya N., Long Shot", "1 entry · Out in week 3", "No entry · 1 removed" */
export function describeEntries({ name, status, entries }: Member): string {
  const heldEntries = entries.filter((entry) => status !== 'active' || !entry.isRemoved);
  const removedCount = entries.length - heldEntries.length;
  const [onlyEntry] = heldEntries.length === 1 ? heldEntries : [];
  const isOut = onlyEntry && !onlyEntry.isRemoved && onlyEntry.eliminatedWeek !== null;
  return [
    heldEntries.length > 0 ? pluralize(heldEntries.length, 'entry', 'entries') : 'No entry',
    onlyEntry?.name !== name && heldEntries.map((entry) => entry.name).join(', '),
    isOut && describeEntryState(onlyEntry),
    removedCount > 0 && `${removedCount} removed`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function findMemberBadge(member: Member): string | undefined {
  if (member.isCommissioner) return 'Commissioner';
  if (member.status === 'active' && member.entries[0]?.isManaged) return 'Managed';
  if (member.status === 'active') return member.hasAccount ? undefined : 'No account';
  return member.status === 'left' ? 'Left' : 'Removed';
}
