import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 360;

/** Whether a small screen or a large font leaves no room for a badge beside each team's name. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
}
