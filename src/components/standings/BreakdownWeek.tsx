import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { RowContent, useRowStyles } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';
import {
  formatOrdinal,
  formatPoints,
  formatRecord,
  formatSignedPoints,
} from '@/utils/formatNumber';
import { getWeekLabel } from '@/utils/weeks';

import { BreakdownPicks } from './BreakdownPicks';
import { hasScoredPicks } from './standingText';
import { getTableRules } from './tableRules';

type BreakdownWeekProps = { pool: Pool; entryId: string; total: Schema<'WeekTotalPublic'> };

export function BreakdownWeek({ pool, entryId, total }: BreakdownWeekProps) {
  const rowStyles = useRowStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hasWeekTables, hasTiebreak } = getTableRules(pool.format);
  const details = [
    formatRecord(total.wins, total.losses, total.ties),
    hasWeekTables && `${formatOrdinal(total.rank)} that week`,
    hasTiebreak && hasScoredPicks(total) && `off by ${formatPoints(total.tiebreak)}`,
    `${formatPoints(total.seasonPoints)} so far`,
  ];

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-forward'}
          size={18}
          color="textSecondary"
        />
        <RowContent
          title={getWeekLabel(pool, total.week)}
          subtitle={details.filter(Boolean).join(' · ')}
        />
        {hasWeekTables && total.isWeekWinner && <Badge label="Winner" />}
        <AppText variant="scoreMedium">{formatSignedPoints(total.points)}</AppText>
      </Touchable>
      {isExpanded && <BreakdownPicks pool={pool} entryId={entryId} week={total.week} />}
    </View>
  );
}
