import { create } from 'zustand';

import { getPickSetKey } from '@/utils/picks/pendingEdits';
import type { PickSetId } from '@/utils/picks/types';

import { registerUserStore } from './userData';

const NO_ORDER: string[] = [];

/** Game ids by pick set key. The server stores no Confidence weight for a game without a pick. */
const useGameOrdersStore = create<Record<string, string[]>>(() => ({}));

registerUserStore(useGameOrdersStore);

/** Returns the order into which the user last dragged the games of pick set `id`. */
export function useGameOrder(id: PickSetId): string[] {
  return useGameOrdersStore((orders) => orders[getPickSetKey(id)] ?? NO_ORDER);
}

export function setGameOrder(id: PickSetId, gameIds: string[]): void {
  useGameOrdersStore.setState({ [getPickSetKey(id)]: gameIds });
}
