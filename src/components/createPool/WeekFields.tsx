import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionList } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServerNow } from '@/hooks/useServerNow';
import type { NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';
import { formatKickoff } from '@/utils/formatTime';
import { listOpenWeeks, type LeagueWeek } from '@/utils/leagueWeeks';

export function WeekFields({ league }: { league: LeagueSeason }) {
  const now = useServerNow(60_000);
  const start = useController<NewPool, 'startWeek'>({ name: 'startWeek' }).field;
  const end = useController<NewPool, 'endWeek'>({ name: 'endWeek' }).field;
  const playoffs = useController<NewPool, 'includesPlayoffs'>({ name: 'includesPlayoffs' }).field;

  const startWeek = start.value ?? league.defaultStartWeek;
  const laterWeeks = league.weeks.filter(({ week }) => week >= startWeek);
  const startsInPlayoffs = laterWeeks.every(({ isPlayoff }) => isPlayoff);
  const includesPlayoffs = playoffs.value || startsInPlayoffs;
  const endsInPlayoffs = laterWeeks.some(({ week, isPlayoff }) => week === end.value && isPlayoff);
  // Playoff games are scheduled round by round, so their last week is not known in advance.
  const defaultEndWeek = includesPlayoffs ? undefined : league.defaultEndWeek;

  function selectStartWeek(week: number) {
    start.onChange(week);
    if (end.value !== null && end.value < week) end.onChange(null);
  }

  function selectEndWeek(week: number) {
    playoffs.onChange(false);
    end.onChange(week === league.defaultEndWeek && !startsInPlayoffs ? null : week);
  }

  function switchPlayoffs(isOn: boolean) {
    playoffs.onChange(isOn);
    end.onChange(null);
  }

  return (
    <View>
      <SectionHeading title="Weeks" />
      <WeekRow
        title="First week"
        weeks={listOpenWeeks(league, now)}
        value={startWeek}
        onChange={selectStartWeek}
        now={now}
      />
      <WeekRow
        title="Last week"
        weeks={laterWeeks}
        value={end.value ?? defaultEndWeek}
        onChange={selectEndWeek}
        now={now}
      />
      {!startsInPlayoffs && (
        <SwitchRow
          title="Include the playoffs"
          subtitle="Keep picking after the regular season"
          value={playoffs.value || endsInPlayoffs}
          onChange={switchPlayoffs}
        />
      )}
    </View>
  );
}

type WeekRowProps = {
  title: string;
  weeks: LeagueWeek[];
  /** Undefined for the end of the playoffs. */
  value: number | undefined;
  onChange: (week: number) => void;
  now: number;
};

function WeekRow({ title, weeks, value, onChange, now }: WeekRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const options = weeks.map(({ week, label, firstKickoff }) => ({
    value: week,
    label,
    description:
      Date.parse(firstKickoff) > now
        ? `Starts ${formatKickoff(firstKickoff, now)}`
        : 'Under way. Games that have started can’t be picked.',
  }));
  const selectedOption = options.find((option) => option.value === value);

  function selectWeek(week: number) {
    onChange(week);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={selectedOption?.description}
        trailing={
          <>
            <AppText variant="label">{selectedOption?.label ?? 'End of playoffs'}</AppText>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <OptionList
          label={title}
          isLabelHidden
          options={options}
          value={value}
          onChange={selectWeek}
        />
      </Sheet>
    </>
  );
}
