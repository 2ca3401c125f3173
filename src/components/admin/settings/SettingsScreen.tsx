import { FormProvider } from 'react-hook-form';

import { DiscardGuard } from '@/components/navigation/DiscardGuard';
import { NoteField, ReminderFields, VisibilityField } from '@/components/poolRules/RuleFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { useSettingsForm } from '@/hooks/admin/useSettingsForm';
import type { Pool } from '@/services/api/models';
import { describeFreeze } from '@/utils/admin/adminRows';

import { FrozenBasics } from './FrozenBasics';
import { PoolBasics } from './PoolBasics';
import { RuleSections } from './RuleSections';
import { AdminScreen } from '../AdminScreen';

/** What saving would show that members cannot see now. */
function findVisibilityWarning(pool: Pool, visibility: Pool['visibility']): string | undefined {
  if (visibility === 'always' && pool.visibility !== 'always') {
    return 'Once you save, members see every pick already made, even those that haven’t locked.';
  }
  if (visibility === 'afterLock' && pool.visibility === 'never' && pool.areSettingsFrozen) {
    return 'Once you save, members see every locked pick, past weeks included.';
  }
  return undefined;
}

export function SettingsScreen({ pool }: { pool: Pool }) {
  const { form, settings, hasChanges, isSaving, errorMessage, consequence, ...actions } =
    useSettingsForm(pool);
  const { format } = settings;
  const isFrozen = pool.areSettingsFrozen;
  const visibilityWarning = findVisibilityWarning(pool, settings.visibility);
  const editableNames = format === 'box' ? 'the note' : 'pick visibility, reminders and the note';

  return (
    <FormProvider {...form}>
      <AdminScreen
        title="Settings"
        subtitle={pool.name}
        footer={
          <>
            <FieldError message={errorMessage} />
            <Button
              label="Save changes"
              isDisabled={!hasChanges}
              isLoading={isSaving}
              onPress={() => actions.saveSettings({ isConfirmed: false })}
            />
          </>
        }
      >
        {isFrozen ? (
          <Banner
            icon="lock-closed"
            title={describeFreeze(pool)}
            message={`Everyone plays to the end by the rules they started with. You can still change ${editableNames}.`}
          />
        ) : (
          <>
            <Banner icon="lock-open" message="You can change anything until the first kickoff." />
            <PoolBasics pool={pool} />
            <RuleSections format={format} />
          </>
        )}
        <VisibilityField format={format} />
        {visibilityWarning && <Banner tone="warning" icon="eye" message={visibilityWarning} />}
        <ReminderFields format={format} />
        <NoteField />
        {isFrozen && (
          <>
            <FrozenBasics pool={pool} />
            <RuleSections format={format} isFrozen />
          </>
        )}
      </AdminScreen>
      <ConfirmSheet
        isOpen={consequence !== undefined}
        title="Save these changes?"
        consequence={`${consequence} This can’t be undone.`}
        confirmLabel="Save anyway"
        cancelLabel="Keep editing"
        isLoading={isSaving}
        onConfirm={() => actions.saveSettings({ isConfirmed: true })}
        onClose={actions.cancelConfirmation}
      />
      <DiscardGuard hasUnsavedChanges={hasChanges} />
    </FormProvider>
  );
}
