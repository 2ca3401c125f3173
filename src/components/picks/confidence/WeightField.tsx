import { View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { RowContent } from '@/components/ui/RowContent';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { PoolGame } from '@/services/api/models';
import { formatMatchup, getTeam } from '@/utils/picks/games';

type WeightFieldProps = {
  game: PoolGame;
  team: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

export function WeightField({ game, team, value, error, onChangeText }: WeightFieldProps) {
  const styles = useStyles();
  const pickedTeam = getTeam(game, team);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TeamBadge team={pickedTeam} />
        <RowContent title={pickedTeam.nickname} subtitle={formatMatchup(game)} />
        <BaseTextInput
          aria-label={`${pickedTeam.nickname} weight`}
          value={value}
          onChangeText={onChangeText}
          keyboardType="number-pad"
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
          style={[styles.input, error !== undefined && styles.invalid]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: {
    width: 64,
    minHeight: sizes.touchTarget,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    fontFamily: typography.scoreMedium.fontFamily,
    fontSize: typography.scoreMedium.fontSize,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.error },
}));
