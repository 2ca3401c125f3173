import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { formats } from '@/constants/formats';
import { useCopyPicks } from '@/hooks/picks/useCopyPicks';
import { useMyPools } from '@/hooks/pools/useMyPools';
import { getErrorMessage } from '@/services/api/errors';
import type { Pool } from '@/services/api/models';
import { usePendingPicksStore } from '@/store/pendingPicks';
import { listCopyTargets, type CopyTarget } from '@/utils/picks/quickPicks';
import type { PickSetId } from '@/utils/picks/types';

import { CopyReportSheet } from './CopyReportSheet';

type CopyPicksSheetProps = { pool: Pool; source: PickSetId; onClose: () => void };

export function CopyPicksSheet({ pool, source, onClose }: CopyPicksSheetProps) {
  const poolsQuery = useMyPools();
  const copy = useCopyPicks(source.entryId);

  if (copy.isSuccess) {
    return <CopyReportSheet report={copy.data} target={copy.variables} onClose={onClose} />;
  }
  return (
    <Sheet isOpen title="Copy picks to…" isBusy={copy.isPending} onClose={onClose}>
      <QueryView query={poolsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(pools) => {
          const targets = listCopyTargets(pools, pool, source);
          return targets.length > 0 ? (
            <CopyForm source={source} targets={targets} copy={copy} />
          ) : (
            <EmptyState
              icon="copy-outline"
              title="No other entry fits"
              message={`You need another entry in a ${formats[pool.format].label} pool that has the same games and allows Quick picks.`}
            >
              <Button label="Done" variant="outlined" onPress={onClose} />
            </EmptyState>
          );
        }}
      </QueryView>
    </Sheet>
  );
}

type CopyFormProps = {
  source: PickSetId;
  targets: CopyTarget[];
  copy: ReturnType<typeof useCopyPicks>;
};

function CopyForm({ source, targets, copy }: CopyFormProps) {
  const [entryId, setEntryId] = useState(targets.length === 1 ? targets[0]?.entryId : undefined);
  const target = targets.find((option) => option.entryId === entryId);
  // The server copies what it has saved, and a pending edit of the target would undo the copy.
  const hasPendingEdits = usePendingPicksStore(({ edits }) =>
    edits.some((edit) => [source.entryId, entryId].includes(edit.target.entryId)),
  );

  return (
    <>
      <OptionList
        label="Entry to copy to"
        isLabelHidden
        options={targets.map((option) => ({
          value: option.entryId,
          label: option.entryName,
          description: option.poolName,
          leading: <Avatar name={option.entryName} />,
        }))}
        value={entryId}
        onChange={setEntryId}
        isDisabled={copy.isPending}
      />
      {hasPendingEdits ? (
        <Banner tone="warning" message="You can copy once your latest picks have been saved." />
      ) : (
        <Banner message="These replace that entry’s picks wherever they differ. Its locked picks stay." />
      )}
      {copy.error && <Banner tone="error" message={getErrorMessage(copy.error)} />}
      <Button
        label="Copy picks"
        isDisabled={!target || hasPendingEdits}
        isLoading={copy.isPending}
        onPress={() => target && copy.mutate(target)}
      />
    </>
  );
}
