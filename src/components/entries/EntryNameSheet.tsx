import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { entryNameFormSchema, MAX_ENTRY_NAME_LENGTH } from '@/schemas/entries';
import { getErrorMessage } from '@/services/api/errors';

type EntryNameSheetProps = {
  title: string;
  subtitle: string;
  submitLabel: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Open for as long as it is mounted. */
export function EntryNameSheet({
  submitLabel,
  initialName,
  onSubmit,
  ...sheetProps
}: EntryNameSheetProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(entryNameFormSchema),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) =>
    onSubmit(name).then(sheetProps.onClose, (error: unknown) =>
      setError('name', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet
      isOpen
      isBusy={formState.isSubmitting}
      hasUnsavedChanges={formState.isDirty}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="name"
        label="Entry name"
        characterLimit={MAX_ENTRY_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => formState.isSubmitting || submitName()}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitName} />
    </Sheet>
  );
}
