/** WCAG 2.2 minimum contrast ratio for normal text. */
export const MIN_TEXT_CONTRAST = 4.5;

type Channels = [red: number, green: number, blue: number];

function parseHex(color: string): Channels {
  const value = Number.parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function formatHex(channels: number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseHex(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio, 1 to 21, of two `#rrggbb` colors. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Interpolates between two `#rrggbb` colors: `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const [fromRed, fromGreen, fromBlue] = parseHex(from);
  const [toRed, toGreen, toBlue] = parseHex(to);
  const interpolate = (start: number, end: number) => start + (end - start) * ratio;
  return formatHex([
    interpolate(fromRed, toRed),
    interpolate(fromGreen, toGreen),
    interpolate(fromBlue, toBlue),
  ]);
}

/** Returns the brightest color with the hue and saturation of `color`; white for black. */
export function maximizeBrightness(color: string): string {
  const channels = parseHex(color);
  const peak = Math.max(...channels);
  return formatHex(channels.map((channel) => (peak === 0 ? 255 : (channel / peak) * 255)));
}

/** Appends an alpha channel, `opacity` 0 to 1, to a `#rrggbb` color. */
export function applyOpacity(color: string, opacity: number): string {
  return formatHex([...parseHex(color), opacity * 255]);
}
