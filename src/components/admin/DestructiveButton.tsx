import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getErrorMessage } from '@/services/api/errors';

type DestructiveButtonProps = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'consequence' | 'confirmLabel' | 'cancelLabel' | 'onConfirm'
> & {
  label: string;
  /** The mutation that `onConfirm` starts. */
  mutation: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
};

/** A text button that asks for confirmation in a sheet, which also shows a failure. */
export function DestructiveButton({ label, mutation, ...sheetProps }: DestructiveButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    mutation.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={label}
        variant="destructiveText"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isLoading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onClose={closeSheet}
        {...sheetProps}
      />
    </>
  );
}
