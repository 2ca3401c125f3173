import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  findChangedSettings,
  frozenSettingNames,
  getPoolSettings,
  poolSettingsSchema,
} from '@/schemas/poolSettings';
import { getErrorMessage, hasErrorCode } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';

import { useUpdatePool } from './usePoolActions';

export function useSettingsForm(pool: Pool) {
  const updatePool = useUpdatePool(pool.id);
  /** What the server says that the change would delete, while it awaits confirmation. */
  const [consequence, setConsequence] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const saved = useMemo(() => getPoolSettings(pool), [pool]);
  const form = useForm({
    resolver: zodResolver(poolSettingsSchema),
    values: saved,
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const settings = { ...saved, ...useWatch({ control: form.control }) };
  // `keepDirtyValues` applies only to a form that reads its dirty fields.
  const { dirtyFields } = form.formState;
  const { setValue } = form;
  const hasFrozenEdit =
    pool.areSettingsFrozen && frozenSettingNames.some((name) => dirtyFields[name]);

  // The first lock can pass during an edit. The rules then show what is in force.
  useEffect(() => {
    if (!hasFrozenEdit) return;
    for (const name of frozenSettingNames) {
      setValue(name, saved[name], { shouldDirty: true, shouldValidate: true });
    }
  }, [hasFrozenEdit, saved, setValue]);

  function saveSettings({ isConfirmed }: { isConfirmed: boolean }) {
    setErrorMessage(undefined);
    return form.handleSubmit(
      async (validSettings) => {
        try {
          const changes = findChangedSettings(saved, validSettings);
          const savedPool = await updatePool.mutateAsync({ ...changes, isConfirmed });
          form.reset(getPoolSettings(savedPool), { keepDirtyValues: false });
          setConsequence(undefined);
        } catch (error) {
          const needsConfirmation = hasErrorCode(error, 'confirmation_required');
          setConsequence(needsConfirmation ? error.message : undefined);
          setErrorMessage(needsConfirmation ? undefined : getErrorMessage(error));
        }
      },
      () => setErrorMessage('Fix the setting marked in red, then save.'),
    )();
  }

  return {
    form,
    settings,
    hasChanges: Object.keys(findChangedSettings(saved, settings)).length > 0,
    isSaving: updatePool.isPending,
    errorMessage,
    consequence,
    saveSettings,
    cancelConfirmation: () => setConsequence(undefined),
  };
}
