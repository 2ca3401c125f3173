import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useRequestCode } from '@/hooks/auth/useSignIn';
import { getErrorMessage } from '@/services/api/errors';

const COOLDOWN_MS = 30_000;

export function ResendCodeButton({ email, onSent }: { email: string; onSent: () => void }) {
  const toast = useToast();
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(() => Date.now());
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = Math.ceil((COOLDOWN_MS - Math.max(now - sentAt, 0)) / 1000);
  const isCoolingDown = remainingSeconds > 0;

  // Reads the clock rather than counting ticks, which stop while the user is in their mail app.
  useEffect(() => {
    if (!isCoolingDown) return;
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isCoolingDown]);

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        toast.showSuccess('We sent you a new code');
        onSent();
      },
      onError: (error) => toast.showError(getErrorMessage(error)),
    });
  }

  return (
    <Button
      label={isCoolingDown ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      variant="text"
      isCompact
      isDisabled={isCoolingDown}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
