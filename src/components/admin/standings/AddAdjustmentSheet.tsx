import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useAddAdjustment } from '@/hooks/admin/useAdjustments';
import {
  ADJUSTMENT_RANGE,
  adjustmentSchema,
  MAX_REASON_LENGTH,
  type AdjustmentValues,
} from '@/schemas/adjustment';
import { getErrorMessage } from '@/services/api/errors';
import type { Member } from '@/utils/admin/memberText';
import { formatSignedPoints } from '@/utils/formatNumber';

import { MemberSearch, type SearchMatch } from '../MemberSearch';

function listEntryMatches(member: Member): SearchMatch[] {
  return member.entries
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ id, name }) => ({
      id,
      name,
      description: name === member.name ? undefined : member.name,
    }));
}

export function AddAdjustmentSheet({ poolId, onClose }: { poolId: string; onClose: () => void }) {
  const addition = useAddAdjustment(poolId);
  const [entry, setEntry] = useState<SearchMatch>();
  const [arePointsValid, setArePointsValid] = useState(true);
  const { control, handleSubmit, formState } = useForm<AdjustmentValues>({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { points: 1, reason: '' },
  });
  const points = useController({ control, name: 'points' });

  function selectEntry(newEntry: SearchMatch) {
    setEntry(newEntry);
    setArePointsValid(true);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Add adjustment"
      subtitle={entry ? 'It counts toward the season, not a week.' : 'Choose the entry.'}
      isBusy={addition.isPending}
      hasUnsavedChanges={formState.isDirty}
    >
      {entry ? (
        <>
          <ListRow
            leading={<Avatar name={entry.name} />}
            title={entry.name}
            trailing={
              <Button label="Change" variant="text" isCompact onPress={() => setEntry(undefined)} />
            }
          />
          <Stepper
            label="Points"
            description="Below 0 takes points away"
            value={points.field.value}
            onChange={points.field.onChange}
            onValidityChange={setArePointsValid}
            formatValue={formatSignedPoints}
            {...ADJUSTMENT_RANGE}
          />
          <FieldError message={points.fieldState.error?.message} />
          <FormTextField
            control={control}
            name="reason"
            label="Reason"
            hint="Every member can read it."
            characterLimit={MAX_REASON_LENGTH}
          />
          {addition.error && <Banner tone="error" message={getErrorMessage(addition.error)} />}
          <Button
            label="Save adjustment"
            isLoading={addition.isPending}
            isDisabled={!arePointsValid}
            onPress={handleSubmit((values) =>
              addition.mutate({ entryId: entry.id, ...values }, { onSuccess: onClose }),
            )}
          />
        </>
      ) : (
        <MemberSearch
          poolId={poolId}
          label="Search entries or members"
          listMatches={listEntryMatches}
          endNote="Not here? Check the spelling, or look under Removed in Members."
          onSelect={selectEntry}
        />
      )}
    </Sheet>
  );
}
