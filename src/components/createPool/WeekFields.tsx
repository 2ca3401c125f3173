import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { SelectRow } from '@/components/SelectRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServerNow } from '@/hooks/useServerNow';
import type { NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';
import { formatKickoff } from '@/utils/formatTime';
import { listOpenWeeks, type LeagueWeek } from '@/utils/leagueWeeks';
import { getWeekLabel } from '@/utils/weeks';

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
      <SelectRow
        title="First week"
        options={listOpenWeeks(league, now).map((week) => buildWeekOption(week, now))}
        value={startWeek}
        placeholder={getWeekLabel(league, startWeek)}
        onChange={selectStartWeek}
      />
      <SelectRow
        title="Last week"
        options={laterWeeks.map((week) => buildWeekOption(week, now))}
        value={end.value ?? defaultEndWeek}
        placeholder="End of playoffs"
        onChange={selectEndWeek}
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

function buildWeekOption({ week, label, firstKickoff }: LeagueWeek, now: number) {
  const description =
    Date.parse(firstKickoff) > now
      ? `Starts ${formatKickoff(firstKickoff, now)}`
      : 'Under way. Games that have started can’t be picked.';
  return { value: week, label, description };
}
