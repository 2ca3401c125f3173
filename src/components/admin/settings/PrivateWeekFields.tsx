import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { SelectRow } from '@/components/SelectRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import type { Option } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePrivateSchedule } from '@/hooks/schedule/usePrivateSchedule';
import type { PoolSettings } from '@/schemas/poolSettings';
import type { Pool } from '@/services/api/models';

/** Weeks without games are offered too, so that a range can be set before the games are added. */
const MIN_LAST_WEEK = 18;

const OPEN_START = { value: 'open', label: 'Start of schedule' } as const;
const OPEN_END = {
  value: 'open',
  label: 'End of schedule',
  description: 'Includes weeks that you add later',
} as const;

type WeekValue = number | 'open';

function listWeekOptions(weeks: Pool['weeks'], chosenWeeks: (number | null)[]): Option<number>[] {
  const labels = new Map(weeks.map(({ week, label }) => [week, label]));
  const numbers = [...labels.keys(), ...chosenWeeks.filter((week) => week !== null)];
  const firstWeek = Math.min(1, ...numbers);
  const lastWeek = Math.max(MIN_LAST_WEEK, ...numbers);
  return Array.from({ length: lastWeek - firstWeek + 1 }, (_, index) => {
    const week = firstWeek + index;
    const label = labels.get(week);
    return label
      ? { value: week, label }
      : { value: week, label: `Week ${week}`, description: 'No games yet' };
  });
}

export function PrivateWeekFields({ poolId }: { poolId: string }) {
  const scheduleQuery = usePrivateSchedule(poolId);
  const start = useController<PoolSettings, 'startWeek'>({ name: 'startWeek' });
  const end = useController<PoolSettings, 'endWeek'>({ name: 'endWeek' }).field;
  const startWeek = start.field.value;
  // Once the pool has games, the server reports an open start as the week that it resolves to.
  const isSavedStartOpen = start.formState.defaultValues?.startWeek === null;

  function selectStartWeek(value: WeekValue) {
    start.field.onChange(value === 'open' ? null : value);
    if (value !== 'open' && end.value !== null && end.value < value) end.onChange(null);
  }

  function renderFields(options: Option<number>[]) {
    return (
      <>
        <SelectRow<WeekValue>
          title="First week"
          options={isSavedStartOpen ? [OPEN_START, ...options] : options}
          value={startWeek ?? 'open'}
          onChange={selectStartWeek}
        />
        <SelectRow<WeekValue>
          title="Last week"
          options={[OPEN_END, ...options.filter(({ value }) => value >= (startWeek ?? 0))]}
          value={end.value ?? 'open'}
          onChange={(value) => end.onChange(value === 'open' ? null : value)}
        />
      </>
    );
  }

  return (
    <View>
      <SectionHeading title="Weeks" />
      <QueryView
        query={scheduleQuery}
        skeleton={<ListSkeleton rowCount={2} label="Loading weeks" />}
      >
        {({ weeks }) => renderFields(listWeekOptions(weeks, [startWeek, end.value]))}
      </QueryView>
    </View>
  );
}
