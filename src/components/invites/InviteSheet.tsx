import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeDisplay } from '@/components/ui/CodeDisplay';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Pool } from '@/services/api/models';
import { buildInviteMessage, findInviteRefusal } from '@/utils/invites';

import { InviteQrCode } from './InviteQrCode';

type InviteSheetProps = {
  pool: Pool;
  isOpen: boolean;
  onClose: () => void;
  /** True directly after the pool's creation. */
  isNewPool?: boolean;
};

export function InviteSheet({ pool, isOpen, onClose, isNewPool = false }: InviteSheetProps) {
  const refusal = findInviteRefusal(pool);

  function openAdmin() {
    onClose();
    router.navigate(`/pools/${pool.id}/admin`);
  }

  if (refusal) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title="Joining is closed">
        <Banner icon="lock-closed" message={refusal} />
        {pool.isCommissioner && pool.areEntriesOpen && (
          <Button label="Go to Admin" onPress={openAdmin} />
        )}
        <Button label="Done" variant="outlined" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={isNewPool ? 'Your pool is ready' : 'Invite your group'}
      subtitle={isNewPool ? 'Send this code to your group.' : describeCode(pool)}
    >
      <InviteActions pool={pool} />
    </Sheet>
  );
}

function describeCode({ status }: Pool): string {
  return status === 'completed'
    ? 'This pool is finished. Anyone with this code can join to see the results.'
    : 'Anyone with this code can join.';
}

export function InviteActions({ pool }: { pool: Pool }) {
  const { sharing } = useServices();
  const toast = useToast();
  const [isQrCodeShown, setIsQrCodeShown] = useState(false);

  function shareInvite() {
    sharing
      .shareText(buildInviteMessage(pool))
      .catch(() => toast.showError('Sharing didn’t open. Copy the code instead.'));
  }

  async function copyCode() {
    if (await setStringAsync(pool.inviteCode)) toast.showSuccess('Code copied');
    else toast.showError('The code couldn’t be copied.');
  }

  return (
    <>
      {isQrCodeShown && <InviteQrCode url={pool.inviteUrl} />}
      <CodeDisplay label="Invite code" code={pool.inviteCode} />
      <View style={styles.actions}>
        <Button label="Share invite" icon="share-outline" onPress={shareInvite} />
        <View style={styles.row}>
          <Button
            label="Copy code"
            icon="copy-outline"
            variant="outlined"
            onPress={copyCode}
            style={styles.rowButton}
          />
          <Button
            label={isQrCodeShown ? 'Hide QR' : 'Show QR'}
            icon="qr-code-outline"
            variant="outlined"
            onPress={() => setIsQrCodeShown(!isQrCodeShown)}
            style={styles.rowButton}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
});
