import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getErrorMessage } from '@/services/api/errors';

type DeleteButtonProps = {
  label: string;
  question: string;
  consequence: string;
  deletion: UseMutationResult<unknown, Error, void>;
  onDeleted: () => void;
};

export function DeleteButton({
  label,
  question,
  consequence,
  deletion,
  onDeleted,
}: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    deletion.reset();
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
        title={question}
        consequence={consequence}
        confirmLabel="Delete"
        cancelLabel="Don’t delete"
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
        onClose={closeSheet}
      />
    </>
  );
}
