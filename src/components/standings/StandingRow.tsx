import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import type { PoolFormat } from '@/constants/formats';
import type { Standing } from '@/hooks/standings/useStandings';
import { formatPoints, formatRecord } from '@/utils/formatNumber';

import { RankBadge } from './RankBadge';
import { RankChange } from './RankChange';
import { describeStanding, describeStatus, getRankChange, listStandingNotes } from './standingText';
import { getTableRules } from './tableRules';
import { useTableStyles } from './tableStyles';

const MAX_LARGE_NAME_LENGTH = 18;

type StandingRowProps = {
  standing: Standing;
  format: PoolFormat;
  onPress: () => void;
  accessibilityLabel?: string;
};

export function StandingRow({ standing, format, onPress, accessibilityLabel }: StandingRowProps) {
  const table = useTableStyles();
  const { entryName, isMine, eliminated, points } = standing;
  const { detail } = getTableRules(format);
  const notes = listStandingNotes(standing, format);
  const color = eliminated ? 'textSecondary' : 'text';
  // Survivors are level until one is left, so their order earns no medal and shows no movement.
  const isRankedByPoints = detail !== 'status';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? describeStanding(standing, format)}
      onPress={onPress}
      style={[table.columns, table.row, isMine && table.ownRow]}
    >
      {isMine && <View style={table.ownMarker} />}
      <RankBadge
        rank={standing.rank}
        canHaveMedal={isRankedByPoints ? points > 0 && !eliminated : standing.isSoleSurvivor}
      />
      {isRankedByPoints && standing.previousRank !== null && (
        <View style={styles.change}>
          <RankChange change={getRankChange(standing)} />
        </View>
      )}
      <View style={table.name}>
        <AppText
          variant={entryName.length > MAX_LARGE_NAME_LENGTH ? 'captionStrong' : 'label'}
          color={color}
        >
          {entryName}
          {isMine && (
            <AppText variant="caption" color="textSecondary">
              {' (you)'}
            </AppText>
          )}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="footnote" color="textSecondary">
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
      {detail === 'record' && (
        <AppText variant="caption" color="textSecondary" style={table.detail}>
          {formatRecord(standing.wins, standing.losses, standing.ties)}
        </AppText>
      )}
      {detail === 'status' && <StatusBadge standing={standing} />}
      <AppText variant="scoreMedium" color={color} style={table.points}>
        {formatPoints(points)}
      </AppText>
    </Touchable>
  );
}

function StatusBadge({ standing }: { standing: Standing }) {
  if (standing.eliminated) return <Badge label="Out" tone="error" />;
  return (
    <Badge
      label={describeStatus(standing)}
      tone={standing.isSoleSurvivor ? 'highlight' : 'success'}
    />
  );
}

const styles = StyleSheet.create({ change: { minWidth: 24 } });
