/** Applies a request's `limit` and `offset`. */
export function slicePage<Item>(items: Item[], query: Record<string, unknown>) {
  const offset = Number(query.offset ?? 0);
  const limit = Number(query.limit ?? items.length);
  return { items: items.slice(offset, offset + limit), totalCount: items.length };
}
