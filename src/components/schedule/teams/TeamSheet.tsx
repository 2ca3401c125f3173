import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useRenameTeam, type ScheduleTeam } from '@/hooks/schedule/usePrivateSchedule';
import { teamFormSchema } from '@/schemas/schedule';
import { getErrorMessage } from '@/services/api/errors';

type TeamSheetProps = { poolId: string; team: ScheduleTeam; onClose: () => void };

export function TeamSheet({ poolId, team, onClose }: TeamSheetProps) {
  const renameTeam = useRenameTeam(poolId, team.abbreviation);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(teamFormSchema),
    defaultValues: { name: team.name, abbreviation: team.abbreviation },
  });
  const submitTeam = handleSubmit((values) => renameTeam.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet
      isOpen
      title="Rename team"
      subtitle="It keeps its games, players and saved picks."
      isBusy={renameTeam.isPending}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Use this spelling in any file that you import."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="abbreviation"
        label="Abbreviation"
        hint="Shown on the team’s badge and in the Field."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {formState.dirtyFields.abbreviation && (
        <Banner
          tone="warning"
          message={`A member who picked ${team.abbreviation} offline and hasn’t reconnected will be asked to make those picks again.`}
        />
      )}
      {renameTeam.error && <Banner tone="error" message={getErrorMessage(renameTeam.error)} />}
      <Button label="Save team" isLoading={renameTeam.isPending} onPress={submitTeam} />
    </Sheet>
  );
}
