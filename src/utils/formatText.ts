/** "1 pick", "3 picks", "2 entries" (with `plural`). */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "PN" for "Priya N." and "DA" for "Dana". Splits by code point to keep surrogate pairs whole. */
export function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  const characters =
    words.length > 1 ? [words[0]?.[0], words.at(-1)?.[0]] : words.flat().slice(0, 2);
  return characters.join('').toUpperCase();
}

/** "J. Whitlock" for "Jalen Whitlock". */
export function abbreviateName(name: string): string {
  return name.replace(/^(\S)\S*\s+/u, '$1. ');
}

/** "Dana (you)" for the user's own entry, else the name alone. */
export function formatEntryName({ entryName, isMine }: { entryName: string; isMine: boolean }) {
  return isMine ? `${entryName} (you)` : entryName;
}
