import type { Pool } from '@/services/api/models';

const OUTCOMES = {
  removeMember: 'was removed from the pool',
  restoreMember: 'is back in the pool',
  makeCommissioner: 'is now the commissioner',
  removeEntry: 'was removed from the standings',
  restoreEntry: 'is back in the standings',
  markEliminated: 'is marked eliminated',
  markActive: 'is active again',
};

export type MemberActionKind = keyof typeof OUTCOMES;

/** `id` and `name` are the member's or the entry's, according to `kind`. */
export type MemberAction = { kind: MemberActionKind; id: string; name: string };

type Confirmation = {
  title: string;
  consequence: string;
  confirmLabel: string;
  isDestructive: boolean;
};

export function describeOutcome({ kind, name }: MemberAction): string {
  return `${name} ${OUTCOMES[kind]}`;
}

export function findUndoAction(action: MemberAction): MemberAction | undefined {
  if (action.kind === 'removeMember') return { ...action, kind: 'restoreMember' };
  return action.kind === 'removeEntry' ? { ...action, kind: 'restoreEntry' } : undefined;
}

function describeRemoval({ format }: Pool): string {
  if (format === 'box') return 'Their squares count as unclaimed, so others can take them.';
  return format === 'survivor' ? 'Nobody who is out comes back.' : 'Their picks are kept.';
}

function describeRestoration({ format }: Pool): string {
  if (format === 'box') return 'They get back the squares that nobody has taken since.';
  return format === 'survivor'
    ? 'A week missed in the meantime eliminates them, unless you mark them active.'
    : 'Their picks and points come back too.';
}

export function buildConfirmation({ kind, name }: MemberAction, pool: Pool): Confirmation {
  const playVerb = pool.format === 'box' ? 'claim squares' : 'pick';
  const confirmations: Record<MemberActionKind, Confirmation> = {
    removeMember: {
      title: `Remove ${name}?`,
      consequence: `They lose access at once and can’t rejoin with the code. Their entries leave the standings. ${describeRemoval(pool)} You can restore them later.`,
      confirmLabel: 'Remove member',
      isDestructive: true,
    },
    restoreMember: {
      title: `Restore ${name}?`,
      consequence: `They get access again, with the entries they had. ${describeRestoration(pool)}`,
      confirmLabel: 'Restore member',
      isDestructive: false,
    },
    makeCommissioner: {
      title: `Make ${name} the commissioner?`,
      consequence: `You become a regular member and lose Admin at once. Only ${name} can give it back.`,
      confirmLabel: 'Hand over the pool',
      isDestructive: true,
    },
    removeEntry: {
      title: `Remove the entry ${name}?`,
      consequence: `It leaves the standings, and its member stays in the pool. ${describeRemoval(pool)} You can restore it later.`,
      confirmLabel: 'Remove entry',
      isDestructive: true,
    },
    restoreEntry: {
      title: `Restore the entry ${name}?`,
      consequence: `It returns to the standings. ${describeRestoration(pool)}`,
      confirmLabel: 'Restore entry',
      isDestructive: false,
    },
    markEliminated: {
      title: `Mark ${name} eliminated?`,
      consequence: `The entry keeps its points, can’t ${playVerb} and ranks below every active entry, until you mark it active.`,
      confirmLabel: 'Mark eliminated',
      isDestructive: true,
    },
    markActive: {
      title: `Mark ${name} active?`,
      consequence:
        pool.format === 'survivor'
          ? 'Every loss and missed week so far is forgiven. Its teams stay used, and a later loss still counts.'
          : `The entry can ${playVerb} again and is ranked by its points.`,
      confirmLabel: 'Mark active',
      isDestructive: false,
    },
  };
  return confirmations[kind];
}
