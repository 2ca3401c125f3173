import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { AdminGame, Pool } from '@/services/api/models';

import { QuarterFields } from './QuarterFields';
import { ScorerFields } from './ScorerFields';

const DETAILS = [
  {
    format: 'box',
    title: 'Quarter scores',
    subtitle: 'Only Box pools need them',
    Fields: QuarterFields,
    isEntered: (game: AdminGame) => game.areQuarterScoresOverridden,
  },
  {
    format: 'tdcalls',
    title: 'Touchdown scorers',
    subtitle: 'Only Touchdown Calls pools need them',
    Fields: ScorerFields,
    isEntered: (game: AdminGame) => game.areScorersOverridden,
  },
];

/** Opens what the pool's format scores by, or the commissioner entered; the rest opens on a tap. */
export function ResultDetails({ pool, game }: { pool: Pool; game: AdminGame }) {
  const [openedFormats, setOpenedFormats] = useState<string[]>([pool.format]);
  const details = pool.format === 'tdcalls' ? [...DETAILS].reverse() : DETAILS;

  return (
    <View>
      {details.map(({ format, title, subtitle, Fields, isEntered }) =>
        openedFormats.includes(format) || isEntered(game) ? (
          <Fields key={format} pool={pool} game={game} />
        ) : (
          <ListRow
            key={format}
            title={title}
            subtitle={subtitle}
            trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
            onPress={() => setOpenedFormats([...openedFormats, format])}
          />
        ),
      )}
    </View>
  );
}
