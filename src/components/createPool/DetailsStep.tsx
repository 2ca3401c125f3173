import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionList, type Option } from '@/components/ui/OptionList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getLeagueKey, PRIVATE_SCHEDULE, suggestPoolName, type NewPool } from '@/schemas/newPool';
import { MAX_POOL_NAME_LENGTH } from '@/schemas/poolRules';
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

type DetailsStepProps = {
  leagues: LeagueSeason[];
  /** The chosen league; undefined for a private schedule. */
  league: LeagueSeason | undefined;
  displayName: string;
};

export function DetailsStep({ leagues, league, displayName }: DetailsStepProps) {
  const { control, setValue, resetField } = useFormContext<NewPool>();
  const [format, name, leagueKey] = useWatch({ control, name: ['format', 'name', 'leagueKey'] });
  const isBox = format === 'box';

  function selectLeague(nextLeagueKey: string) {
    if (nextLeagueKey === leagueKey) return;
    setValue('leagueKey', nextLeagueKey, { shouldDirty: true });
    LEAGUE_FIELDS.forEach((fieldName) => resetField(fieldName));
  }

  return (
    <>
      <SectionHeading title="Name your pool" />
      <FormTextField
        control={control}
        name="name"
        label="Pool name"
        isLabelHidden
        placeholder={suggestPoolName(displayName, format)}
        hint={name ? undefined : 'Type your own, or keep this one.'}
        characterLimit={MAX_POOL_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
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
