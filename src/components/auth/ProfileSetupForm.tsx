import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useUpdateUser } from '@/hooks/auth/useUpdateUser';
import { displayNameFormSchema, MAX_DISPLAY_NAME_LENGTH } from '@/schemas/auth';
import { getErrorMessage } from '@/services/api/errors';

import { AuthHeading } from './AuthHeading';

export function ProfileSetupForm() {
  const updateUser = useUpdateUser({ isErrorShownInline: true });
  const signOut = useSignOut();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const submitName = handleSubmit((values) =>
    updateUser.mutate(values, {
      onError: (error) => setError('displayName', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <AuthHeading
        title="What should we call you?"
        message="Your pools see this name in the standings, never your e-mail."
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        isLabelHidden
        placeholder="Display name"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <Button label="Continue" isLoading={updateUser.isPending} onPress={submitName} />
      <Button label="Use a different e-mail" variant="text" isCompact onPress={signOut} />
    </>
  );
}
