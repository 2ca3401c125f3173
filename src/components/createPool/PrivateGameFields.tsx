import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { NFL_TEAM_HINT } from '@/constants/teams';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { NewPool } from '@/schemas/newPool';

const TEAM_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function PrivateGameFields() {
  const { DateTimeInput } = useServices();
  const { control, setFocus } = useFormContext<NewPool>();
  const { field, fieldState } = useController({ control, name: 'kickoff' });

  return (
    <>
      <SectionHeading title="Game" />
      <View style={styles.teams}>
        <View style={styles.team}>
          <FormTextField
            control={control}
            name="awayTeam"
            label="Away team"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('homeTeam')}
            {...TEAM_INPUT_PROPS}
          />
        </View>
        <View style={styles.team}>
          <FormTextField
            control={control}
            name="homeTeam"
            label="Home team"
            returnKeyType="done"
            {...TEAM_INPUT_PROPS}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {NFL_TEAM_HINT}
      </AppText>
      <View style={styles.kickoff}>
        <AppText aria-hidden variant="bodyStrong">
          Kickoff
        </AppText>
        <DateTimeInput accessibilityLabel="Kickoff" value={field.value} onChange={field.onChange} />
        <FieldError message={fieldState.error?.message} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', gap: spacing.sm },
  team: { flex: 1 },
  kickoff: { gap: spacing.xs },
});
