import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import { TeamButton } from '@/components/picks/TeamButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { AdminGame } from '@/services/api/models';
import {
  buildSpread,
  describeFeedLine,
  describeSpread,
  isSpreadChanged,
  SPREAD_RANGE,
  type Side,
  type SpreadDraft,
} from '@/utils/admin/spreads';
import { formatTime } from '@/utils/formatTime';
import { formatMatchup } from '@/utils/picks/games';

type SpreadCardProps = {
  game: AdminGame;
  draft?: SpreadDraft;
  hasFeed: boolean;
  onChange: (draft: SpreadDraft) => void;
  onValidityChange: (isValid: boolean) => void;
};

export function SpreadCard({ game, draft, hasFeed, onChange, onValidityChange }: SpreadCardProps) {
  const styles = useStyles();
  // As the Stepper's key, it discards typed text on a reset.
  const [resetCount, setResetCount] = useState(0);
  const matchup = formatMatchup(game);
  const spread = draft ?? buildSpread(game.homeLine);
  const isChanged = draft !== undefined && isSpreadChanged(game, draft);
  const isEdited = draft !== undefined && !draft.isReset;
  const isOwnLine = !draft?.isReset && (isChanged || game.isLineOverridden);
  const hasLine = isOwnLine || game.feed.homeLine !== null;
  const stateText = isChanged ? 'Not saved' : formatTime(game.kickoff);
  const stateLabel = (
    <AppText variant="caption" color={isChanged ? 'warning' : 'text'}>
      {stateText}
    </AppText>
  );

  function resetSpread() {
    setResetCount(resetCount + 1);
    onValidityChange(true);
    onChange({ ...buildSpread(game.feed.homeLine ?? 0), isReset: true });
  }

  function renderSide(side: Side) {
    const isFavorite = spread.favorite === side && (spread.points > 0 || isEdited);
    return (
      <TeamButton
        team={game[side]}
        layout={side}
        detail={isFavorite && spread.points > 0 ? 'Favorite' : ''}
        isPicked={isFavorite}
        onPress={() => {
          void selectionAsync();
          onChange({ favorite: side, points: spread.points });
        }}
      />
    );
  }

  return (
    <Card isPadded={false}>
      <View role="radiogroup" aria-label={`Favorite in ${matchup}`} style={styles.sides}>
        {renderSide('away')}
        {isOwnLine ? (
          <Touchable
            aria-label={`${stateText}. Reset ${matchup}${hasFeed ? ' to the feed' : ''}`}
            onPress={resetSpread}
            style={styles.center}
          >
            {stateLabel}
            <StatusLabel icon="arrow-undo-outline" label="Reset" color="text" />
          </Touchable>
        ) : (
          <View style={styles.center}>{stateLabel}</View>
        )}
        {renderSide('home')}
      </View>
      <View style={styles.controls}>
        <Stepper
          key={resetCount}
          label={`spread for ${matchup}`}
          value={spread.points}
          onChange={(points) => onChange({ favorite: spread.favorite, points })}
          onValidityChange={onValidityChange}
          {...SPREAD_RANGE}
        >
          <View style={styles.texts}>
            <AppText variant="label" color={hasLine ? 'text' : 'warning'}>
              {hasLine ? describeSpread(game, spread) : 'No spread yet'}
            </AppText>
            {hasFeed && (
              <AppText variant="caption" color="textSecondary">
                {describeFeedLine(game)}
              </AppText>
            )}
          </View>
        </Stepper>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sides: {
    flexDirection: 'row',
    minHeight: 58,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 64,
    paddingHorizontal: spacing.xs,
  },
  controls: { padding: spacing.sm, paddingLeft: spacing.md },
  texts: { flex: 1 },
}));
