import { Button } from '@/components/ui/Button';
import { useDisplayNameForm } from '@/hooks/auth/useDisplayNameForm';
import { useSignOut } from '@/hooks/auth/useSignOut';

import { AuthHeading } from './AuthHeading';
import { DisplayNameField } from './DisplayNameField';

export function ProfileSetupForm() {
  const form = useDisplayNameForm({ displayName: '' });
  const signOut = useSignOut();

  return (
    <>
      <AuthHeading
        title="What should we call you?"
        message="Your pools see this name in the standings, never your e-mail."
      />
      <DisplayNameField control={form.control} onSubmit={form.submitName} />
      <Button label="Continue" isLoading={form.isSaving} onPress={form.submitName} />
      <Button label="Use a different e-mail" variant="text" isCompact onPress={signOut} />
    </>
  );
}
