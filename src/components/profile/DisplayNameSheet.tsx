import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDisplayNameForm } from '@/hooks/auth/useDisplayNameForm';

type DisplayNameSheetProps = { displayName: string; onClose: () => void };

/** Mount it to open it, so that the form starts from the current name. */
export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const form = useDisplayNameForm({ displayName, successMessage: 'Name saved', onSaved: onClose });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Display name"
      subtitle="Your pools see this name, never your e-mail. Your entries keep their own names."
      isBusy={form.isSaving}
      hasUnsavedChanges={form.isDirty}
    >
      <DisplayNameField control={form.control} onSubmit={form.submitName} />
      <Button label="Save" isLoading={form.isSaving} onPress={form.submitName} />
    </Sheet>
  );
}
