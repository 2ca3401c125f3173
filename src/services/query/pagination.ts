import type { InfiniteData } from '@tanstack/react-query';

export const PAGE_SIZE = 30;

export type Page<Item> = { items: Item[]; totalCount: number };

/** The `getNextPageParam` of an infinite query whose page parameter is the offset. */
export function getNextOffset(lastPage: Page<unknown>, _pages: unknown, lastOffset: number) {
  const nextOffset = lastOffset + PAGE_SIZE;
  return nextOffset < lastPage.totalCount ? nextOffset : undefined;
}

/** An item added between two requests shifts the offsets, so one item can be on two pages. */
export function flattenPages<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
