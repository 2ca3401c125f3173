import { Legend } from '@/components/Legend';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OUTCOME_MARKS, SOURCE_MARKS } from '@/constants/pickMarks';
import type { ColorName } from '@/constants/theme';
import type { Pool } from '@/services/api/models';

export function FieldLegend({ pool }: { pool: Pool }) {
  const canHidePicks = pool.visibility !== 'always' && !pool.isCommissioner;
  const hiddenLabel = pool.visibility === 'never' ? 'Private' : 'Hidden until lock';
  const marks: (false | undefined | { label: string; icon: IconName; color?: ColorName })[] = [
    ...Object.values(OUTCOME_MARKS).map((mark) => ({ ...mark, icon: mark.chipIcon })),
    canHidePicks && { label: hiddenLabel, icon: 'lock-closed', color: 'borderStrong' },
    pool.autoPickWeekLimit > 0 && SOURCE_MARKS.automatic,
    pool.allowsProxyPicks && SOURCE_MARKS.commissioner,
  ];
  const items = marks.flatMap((mark) =>
    mark
      ? { label: mark.label, symbol: <Icon name={mark.icon} color={mark.color} size={13} /> }
      : [],
  );
  return <Legend items={items} />;
}
