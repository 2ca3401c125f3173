import { formatPoints } from './formatNumber';

export type NumberRange = { min: number; max: number; step: 1 | 0.5 };

/** Parses typed text, accepting a decimal comma and U+2212. Returns null unless it is in `range`. */
export function parseNumberInRange(text: string, { min, max, step }: NumberRange): number | null {
  const normalized = text.trim().replace('−', '-').replace(',', '.');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized)) {
    return null;
  }
  // Adding 0 converts -0 to 0.
  const value = Number(normalized) + 0;
  return value >= min && value <= max && Number.isInteger(value / step) ? value : null;
}

export function describeRange({ min, max, step }: NumberRange): string {
  const kind = step === 1 ? 'a whole number' : 'a whole or half number';
  return `Enter ${kind} from ${formatPoints(min)} to ${formatPoints(max)}.`;
}
