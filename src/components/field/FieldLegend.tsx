import { Legend } from '@/components/Legend';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { Pool } from '@/services/api/models';

import { OUTCOMES, SOURCES } from './pickAppearance';

export function FieldLegend({ pool }: { pool: Pool }) {
  const canHidePicks = pool.visibility !== 'always' && !pool.isCommissioner;
  const hiddenLabel = pool.visibility === 'never' ? 'Private' : 'Hidden until lock';
  const marks: (false | undefined | { label: string; icon: IconName; color?: ColorName })[] = [
    ...Object.values(OUTCOMES),
    canHidePicks && { label: hiddenLabel, icon: 'lock-closed', color: 'borderStrong' },
    pool.autoPickWeekLimit > 0 && SOURCES.automatic,
    pool.allowsProxyPicks && SOURCES.commissioner,
  ];
  const items = marks.flatMap((mark) =>
    mark
      ? { label: mark.label, symbol: <Icon name={mark.icon} color={mark.color} size={13} /> }
      : [],
  );
  return <Legend items={items} />;
}
