import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { AdminGame, Pool } from '@/services/api/models';

import { QuarterFields } from './QuarterFields';
import { ScorerFields } from './ScorerFields';

const DETAILS = [
  {
    format: 'box',
    title: 'Quarter scores',
    Fields: QuarterFields,
    isEntered: (game: AdminGame) => game.areQuarterScoresOverridden,
  },
  {
    format: 'tdcalls',
    title: 'Touchdown scorers',
    Fields: ScorerFields,
    isEntered: (game: AdminGame) => game.areScorersOverridden,
  },
];

/** Opens what this pool scores by, or was entered. What only another pool needs opens on a tap. */
export function ResultDetails({ pool, game }: { pool: Pool; game: AdminGame }) {
  const [openedFormats, setOpenedFormats] = useState<string[]>([pool.format]);
  const details = pool.format === 'tdcalls' ? [...DETAILS].reverse() : DETAILS;

  return details.map(({ format, title, Fields, isEntered }) => {
    if (openedFormats.includes(format) || isEntered(game)) {
      return <Fields key={format} pool={pool} game={game} />;
    }
    const otherPools = game.otherPools.filter((otherPool) => otherPool.format === format);
    if (otherPools.length === 0) return null;
    return (
      <ListRow
        key={format}
        title={title}
        subtitle={`For ${otherPools.map(({ name }) => name).join(', ')}`}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={() => setOpenedFormats([...openedFormats, format])}
      />
    );
  });
}
