import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The caller closes the sheet when the action succeeds. */
  onConfirm: () => void;
  title: string;
  /** States what the action does and whether it can be undone. */
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
};

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  consequence,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      subtitle={consequence}
      isBusy={isLoading}
    >
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outlined" isDisabled={isLoading} onPress={onClose} />
    </Sheet>
  );
}
