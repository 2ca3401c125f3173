import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_DISPLAY_NAME_LENGTH } from '@/schemas/auth';

type DisplayNameFieldProps = { control: Control<{ displayName: string }>; onSubmit: () => void };

export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps) {
  return (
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
      onSubmitEditing={() => onSubmit()}
    />
  );
}
