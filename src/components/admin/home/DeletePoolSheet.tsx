import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { TextField } from '@/components/ui/TextField';
import { useDeletePool } from '@/hooks/admin/usePoolActions';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';

const CONFIRMATION_WORD = 'DELETE';

/** Open for as long as it is mounted. */
export function DeletePoolSheet({ pool, onClose }: { pool: Pool; onClose: () => void }) {
  const { mutate, isPending, error } = useDeletePool(pool);
  const [text, setText] = useState('');
  const [wasAttempted, setWasAttempted] = useState(false);
  const hasOtherMembers = pool.memberCount > 1;
  const isConfirmed = !hasOtherMembers || text.trim().toUpperCase() === CONFIRMATION_WORD;
  const audience = hasOtherMembers ? ` for all ${pluralize(pool.memberCount, 'member')}` : '';

  function deletePool() {
    setWasAttempted(true);
    if (isConfirmed) mutate();
  }

  return (
    <ConfirmSheet
      isOpen
      title={`Delete ${pool.name}?`}
      consequence={`Its ${pool.format === 'box' ? 'squares' : 'picks'}, standings, messages and Activity log are erased${audience}. This can’t be undone.`}
      confirmLabel="Delete forever"
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={deletePool}
      onClose={onClose}
    >
      {hasOtherMembers && (
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={text}
          onChangeText={setText}
          error={wasAttempted && !isConfirmed ? `Type ${CONFIRMATION_WORD} first.` : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </ConfirmSheet>
  );
}
