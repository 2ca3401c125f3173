import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formats } from '@/constants/formats';
import type { Pool } from '@/services/api/models';

function describeSeason({ boxGame, weeks, leagueName }: Pool): string {
  const weekLabels = new Set([weeks[0]?.label, weeks.at(-1)?.label]);
  const span = boxGame ? `${boxGame.awayTeam} @ ${boxGame.homeTeam}` : [...weekLabels].join(' to ');
  return `${leagueName} · ${span}`;
}

export function FrozenBasics({ pool }: { pool: Pool }) {
  const lockIcon = <Icon name="lock-closed" size={16} color="textSecondary" />;
  return (
    <View>
      <SectionHeading title="Pool" detail="Locked" />
      <ListRow title="Name" subtitle={pool.name} trailing={lockIcon} />
      <ListRow title="Format" subtitle={formats[pool.format].label} trailing={lockIcon} />
      <ListRow title="Games" subtitle={describeSeason(pool)} trailing={lockIcon} />
    </View>
  );
}
