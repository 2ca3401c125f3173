import { createContext, use } from 'react';

import type { PoolGame } from '@/services/api/models';
import type { PickTarget, Selection } from '@/utils/picks/types';

export type PickUpdate = (selections: Selection[]) => Selection[];

/** The pick set on screen. It holds no picks, so that a tap re-renders none of its consumers. */
export type PickEditor = {
  target: PickTarget;
  games: PoolGame[];
  pickLimit: number;
  usesSpread: boolean;
  isEliminated: boolean;
  /** The name of the entry, when a commissioner picks for someone else. */
  proxyEntryName: string | undefined;
  /** Returns whether `update` is allowed, and shows the reason if it is not. */
  validateChange: (update: PickUpdate, gameId?: string) => boolean;
  /** Records an allowed `update` as a pending edit. Returns whether it was allowed. */
  changePicks: (update: PickUpdate, gameId?: string) => boolean;
};

export const PickEditorContext = createContext<PickEditor | null>(null);

export function usePickEditor(): PickEditor {
  const editor = use(PickEditorContext);
  if (!editor) throw new Error('usePickEditor was called outside PickEditorContext.');
  return editor;
}
