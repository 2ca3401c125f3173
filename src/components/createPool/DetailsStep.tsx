import type { UseQueryResult } from '@tanstack/react-query';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { suggestPoolName, type NewPool } from '@/schemas/newPool';
import { MAX_POOL_NAME_LENGTH } from '@/schemas/poolRules';
import type { LeagueSeason } from '@/services/api/models';

import { LeagueFields } from './LeagueFields';

type DetailsStepProps = {
  leaguesQuery: UseQueryResult<LeagueSeason[]>;
  /** The chosen league; undefined for a private schedule. */
  league: LeagueSeason | undefined;
  displayName: string;
};

export function DetailsStep({ leaguesQuery, league, displayName }: DetailsStepProps) {
  const { control } = useFormContext<NewPool>();
  const [format, name] = useWatch({ control, name: ['format', 'name'] });
  const skeleton = (
    <View>
      <SectionHeading title="League" />
      <ListSkeleton rowCount={2} label="Loading leagues" />
    </View>
  );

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
      <QueryView query={leaguesQuery} skeleton={skeleton}>
        {(leagues) => <LeagueFields leagues={leagues} league={league} />}
      </QueryView>
    </>
  );
}
