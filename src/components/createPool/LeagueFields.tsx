import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { OptionList, type Option } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getLeagueKey, PRIVATE_SCHEDULE, type NewPool } from '@/schemas/newPool';
import type { LeagueSeason } from '@/services/api/models';

import { BoxGamePicker } from './BoxGamePicker';
import { PrivateGameFields } from './PrivateGameFields';
import { WeekFields } from './WeekFields';

/** Their values only make sense within one league. */
const LEAGUE_FIELDS = ['startWeek', 'endWeek', 'boxWeek', 'boxGameId'] as const;

const PRIVATE_OPTION: Option<string> = {
  value: PRIVATE_SCHEDULE,
  label: 'Private schedule',
  description: 'Any teams you like. You enter the games and scores.',
  icon: 'create-outline',
};

function buildLeagueOption(league: LeagueSeason): Option<string> {
  return {
    value: getLeagueKey(league),
    label: league.name,
    description: 'Games, spreads and scores are filled in for you.',
    icon: 'american-football-outline',
  };
}

type LeagueFieldsProps = {
  leagues: LeagueSeason[];
  /** The chosen league; undefined for a private schedule. */
  league: LeagueSeason | undefined;
};

/** The league, and the weeks or the game that the pool plays in it. */
export function LeagueFields({ leagues, league }: LeagueFieldsProps) {
  const { control, setValue, resetField } = useFormContext<NewPool>();
  const [format, leagueKey] = useWatch({ control, name: ['format', 'leagueKey'] });
  const isBox = format === 'box';

  function selectLeague(nextLeagueKey: string) {
    if (nextLeagueKey === leagueKey) return;
    setValue('leagueKey', nextLeagueKey, { shouldDirty: true });
    LEAGUE_FIELDS.forEach((fieldName) => resetField(fieldName));
  }

  return (
    <>
      <View>
        <SectionHeading title="League" />
        <OptionList
          label="League"
          isLabelHidden
          options={[...leagues.map(buildLeagueOption), PRIVATE_OPTION]}
          value={leagueKey}
          onChange={selectLeague}
        />
      </View>
      {isBox && (league ? <BoxGamePicker league={league} /> : <PrivateGameFields />)}
      {!isBox && league && <WeekFields league={league} />}
      {!isBox && !league && (
        <Banner message="You’ll add the games once the pool is created, one at a time or from a spreadsheet." />
      )}
    </>
  );
}
