import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRequestCode } from '@/hooks/auth/useSignIn';
import { emailFormSchema } from '@/schemas/auth';
import { getErrorMessage, isTransientError } from '@/services/api/errors';

import { AuthHeading } from './AuthHeading';

type EmailFormProps = {
  defaultEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
};

export function EmailForm({ defaultEmail, isSessionExpired, onCodeSent }: EmailFormProps) {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <AuthHeading
        title="Sign in"
        message={
          isSessionExpired
            ? 'Your session ended. We’ll e-mail you a new 6-digit code.'
            : 'We’ll e-mail you a 6-digit code. No password.'
        }
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        isLabelHidden
        placeholder="Your e-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChange={() => requestCode.isError && requestCode.reset()}
        onSubmitEditing={() => submitEmail()}
      />
      {requestCode.error && <FieldError message={getErrorMessage(requestCode.error)} />}
      <Button
        label={isTransientError(requestCode.error) ? 'Try again' : 'Send code'}
        isLoading={requestCode.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
