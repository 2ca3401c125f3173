import { useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { getTeamColors, type TeamColors, type TeamColorSource } from '@/utils/teamColors';

export function useTeamColors({ primaryColor, secondaryColor }: TeamColorSource): TeamColors {
  const theme = useTheme();
  return useMemo(
    () => getTeamColors({ primaryColor, secondaryColor }, theme),
    [primaryColor, secondaryColor, theme],
  );
}
