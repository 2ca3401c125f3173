import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MARK_PATH = 'M33 4h15L29 96H14zM69 4h15L65 96H50zM11 27h87l-3 15H8zM5 59h87l-3 15H2z';

export function LogoMark({ size = 24, color = 'text' }: { size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={colors[color]} />
    </Svg>
  );
}
