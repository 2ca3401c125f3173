import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRowStyles } from '@/components/ui/RowContent';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { spacing } from '@/constants/theme';
import type { Scorer } from '@/schemas/result';
import type { AdminGame } from '@/services/api/models';
import { getTeam } from '@/utils/picks/games';

type ScorerRowProps = {
  game: AdminGame;
  scorer: Scorer;
  onReplace: () => void;
  onRemove: () => void;
};

export function ScorerRow({ game, scorer, onReplace, onRemove }: ScorerRowProps) {
  const rowStyles = useRowStyles();
  const { team, playerName, isUnmatched } = scorer;

  return (
    <View style={[rowStyles.row, styles.row]}>
      <TeamBadge team={getTeam(game, team)} size={34} />
      <View style={styles.texts}>
        <AppText variant="label">{playerName}</AppText>
        {isUnmatched && <StatusLabel icon="warning" color="warning" label="Not on the roster" />}
      </View>
      {isUnmatched && (
        <Button
          label="Choose"
          accessibilityLabel={`Choose the player for ${playerName}`}
          variant="outlined"
          isCompact
          onPress={onReplace}
        />
      )}
      <IconButton
        icon="close"
        label={`Remove ${playerName}`}
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm }, texts: { flex: 1 } });
