import { router } from 'expo-router';
import { useState } from 'react';

import { DeletionPreview } from '@/components/profile/DeletionPreview';
import { DeletionSkeleton } from '@/components/profile/DeletionSkeleton';
import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeleteAccount, useDeletionPreview } from '@/hooks/account/useAccountDeletion';
import { getErrorMessage } from '@/services/api/errors';
import { pluralize } from '@/utils/formatText';

export default function DeleteAccountRoute() {
  const preview = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const reassignCount = preview.data?.poolsToReassign.length ?? 0;

  function closeConfirmation() {
    setIsConfirming(false);
    deleteAccount.reset();
  }

  const footer = preview.data && (
    <>
      {reassignCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          Hand over {pluralize(reassignCount, 'pool')} to continue.
        </AppText>
      )}
      <Button
        label="Delete my account"
        variant="destructive"
        isDisabled={reassignCount > 0}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={router.back} />}
      footer={footer}
      onRefresh={preview.refetch}
    >
      <QueryView query={preview} skeleton={<DeletionSkeleton />}>
        {(data) => <DeletionPreview preview={data} />}
      </QueryView>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        onConfirm={() => deleteAccount.mutate(undefined, { onError: () => void preview.refetch() })}
        title="Delete your account?"
        consequence="You’ll leave every pool, and we can’t bring your account back."
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
      />
    </Screen>
  );
}
