import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '@/components/teams/TeamBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/theme';
import type { ScheduleTeam } from '@/hooks/schedule/usePrivateSchedule';

const MAX_SUGGESTION_COUNT = 3;

type TeamNameFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  teams: ScheduleTeam[];
};

function listSuggestions(teams: ScheduleTeam[], text: string): ScheduleTeam[] {
  const search = text.trim().toLowerCase();
  if (!search || teams.some((team) => team.name.toLowerCase() === search)) return [];
  return teams
    .filter((team) => team.name.toLowerCase().includes(search))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Suggests the schedule's teams, because a second spelling would become a second team. */
export function TeamNameField<Values extends FieldValues>({
  teams,
  ...fieldProps
}: TeamNameFieldProps<Values>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const suggestions = listSuggestions(teams, field.value);

  return (
    <View style={styles.field}>
      <FormTextField {...fieldProps} autoCapitalize="words" autoCorrect={false} />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggested teams" style={styles.suggestions}>
          {suggestions.map((team) => (
            <Card
              key={team.abbreviation}
              isPadded={false}
              onPress={() => field.onChange(team.name)}
              style={styles.suggestion}
            >
              <TeamBadge team={team} size={28} />
              <AppText numberOfLines={1} style={styles.name}>
                {team.name}
              </AppText>
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
  },
  name: { flexShrink: 1 },
});
