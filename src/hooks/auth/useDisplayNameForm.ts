import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { displayNameFormSchema } from '@/schemas/auth';
import { getErrorMessage } from '@/services/api/errors';

import { useUpdateUser } from './useUpdateUser';

type DisplayNameFormOptions = {
  displayName: string;
  successMessage?: string;
  onSaved?: () => void;
};

export function useDisplayNameForm({
  displayName,
  successMessage,
  onSaved,
}: DisplayNameFormOptions) {
  const updateUser = useUpdateUser({ successMessage, isErrorShownInline: true });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const submitName = handleSubmit((values) =>
    updateUser.mutate(values, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );
  return { control, submitName, isDirty: formState.isDirty, isSaving: updateUser.isPending };
}
