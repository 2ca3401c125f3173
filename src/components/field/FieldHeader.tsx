import dayjs from 'dayjs';
import { ActivityIndicator, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import type { PoolGame } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { pluralize } from '@/utils/formatText';
import { formatScoreLine, getVoidLabel, hasScore } from '@/utils/picks/games';

import { DistributionBar, findDistribution, type Distribution } from './DistributionBar';
import { MAX_FONT_SCALE, type FieldLayout } from './fieldLayout';
import { PinnedCell } from './PinnedCell';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

type FieldHeaderProps = {
  games: PoolGame[];
  layout: FieldLayout;
  scrollX: SharedValue<number>;
  entryCount: number;
  distributions: Distribution[];
  isRefreshing: boolean;
  onSelectGame: (gameId: string) => void;
};

export function FieldHeader(props: FieldHeaderProps) {
  const { games, layout, scrollX, entryCount, distributions, isRefreshing, onSelectGame } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const columnStyle = [styles.column, { width: layout.cellWidth }];

  return (
    <View style={styles.header}>
      <PinnedCell width={layout.entryWidth} scrollX={scrollX}>
        {isRefreshing ? (
          <ActivityIndicator aria-label="Refreshing" color={colors.textSecondary} />
        ) : (
          <View style={styles.titles}>
            <AppText variant="caption" color="textSecondary" {...LINE_PROPS}>
              {pluralize(entryCount, 'entry', 'entries')}
            </AppText>
            <AppText variant="overline" color="textSecondary" {...LINE_PROPS}>
              Pts
            </AppText>
          </View>
        )}
      </PinnedCell>
      {games.map((game) => (
        <Touchable
          key={game.id}
          aria-label={`${game.awayTeam} @ ${game.homeTeam}, ${formatShortState(game)}. See who picked each side`}
          accessibilityHint={formatScoreLine(game, getServerNow())}
          onPress={() => onSelectGame(game.id)}
          style={columnStyle}
        >
          {[game.awayTeam, game.homeTeam].map((team) => (
            <AppText key={team} variant="scoreSmall" style={styles.team} {...LINE_PROPS}>
              {team}
            </AppText>
          ))}
          <View style={styles.state}>
            {game.status === 'live' && <Icon name="ellipse" size={7} color="error" />}
            <AppText
              variant="footnote"
              color={game.status === 'live' ? 'error' : 'textSecondary'}
              {...LINE_PROPS}
            >
              {formatShortState(game)}
            </AppText>
          </View>
          <DistributionBar
            game={game}
            distribution={findDistribution(distributions, game)}
            height={5}
          />
        </Touchable>
      ))}
      {layout.hasPrediction && (
        <View style={columnStyle}>
          <AppText variant="scoreSmall" {...LINE_PROPS}>
            TOTAL
          </AppText>
          <AppText variant="footnote" color="textSecondary" {...LINE_PROPS}>
            Tiebreak
          </AppText>
        </View>
      )}
    </View>
  );
}

/** "27–20", "4:25" today, "Mon 8:15" on another day, or why the game is off. */
function formatShortState(game: PoolGame): string {
  if (hasScore(game)) return `${game.awayScore ?? 0}–${game.homeScore ?? 0}`;
  const kickoff = dayjs(game.kickoff);
  const timeFormat = kickoff.isSame(getServerNow(), 'day') ? 'h:mm' : 'ddd h:mm';
  return getVoidLabel(game) ?? kickoff.format(timeFormat);
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.sm },
  column: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: 3,
  },
  team: { lineHeight: 18 },
  state: { flexDirection: 'row', alignItems: 'center', gap: 2, marginBottom: spacing.xs },
}));
