const MINUS_SIGN = '−';
const ORDINAL_SUFFIXES: Partial<Record<number, string>> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1st", "12th", "23rd" */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? undefined : ORDINAL_SUFFIXES[rank % 10];
  return `${rank}${suffix ?? 'th'}`;
}

/** "84.5", "83", "−7" */
export function formatPoints(points: number): string {
  return String(Number(points.toFixed(2))).replace('-', MINUS_SIGN);
}

/** "+1", "0", "−3.5" */
export function formatSignedPoints(points: number): string {
  return points > 0 ? `+${formatPoints(points)}` : formatPoints(points);
}

/** "−3.5", "+1", or "PK" for an even line. */
export function formatSpread(line: number): string {
  return line === 0 ? 'PK' : formatSignedPoints(line);
}

/** "83–46–3", or "83–46" without pushes. */
export function formatRecord(wins: number, losses: number, pushes = 0): string {
  return (pushes > 0 ? [wins, losses, pushes] : [wins, losses]).join('–');
}
