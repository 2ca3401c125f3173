import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useAdjustments, useRemoveAdjustment, type Adjustment } from '@/hooks/admin/useAdjustments';
import { getErrorMessage } from '@/services/api/errors';
import { flattenPages } from '@/services/query/pagination';
import { getServerNow } from '@/store/serverClock';
import { formatSignedPoints } from '@/utils/formatNumber';
import { formatDate } from '@/utils/formatTime';

import { AddAdjustmentSheet } from './AddAdjustmentSheet';

export function AdjustmentsSection({ poolId }: { poolId: string }) {
  const adjustmentsQuery = useAdjustments(poolId);
  const [isAdding, setIsAdding] = useState(false);
  const [removedAdjustment, setRemovedAdjustment] = useState<Adjustment>();
  const addButton = <Button label="Add adjustment" icon="add" onPress={() => setIsAdding(true)} />;

  function renderAdjustments(adjustments: Adjustment[]) {
    if (adjustments.length === 0) {
      return (
        <EmptyState
          icon="calculator-outline"
          title="No adjustments"
          message="Add or take away points for an entry. Members see each one with its reason."
        >
          {addButton}
        </EmptyState>
      );
    }
    return (
      <>
        {adjustments.map((item) => (
          <AdjustmentRow key={item.id} item={item} onRemove={() => setRemovedAdjustment(item)} />
        ))}
        {adjustmentsQuery.hasNextPage && (
          <Button
            label="Show more"
            variant="text"
            isLoading={adjustmentsQuery.isFetchingNextPage}
            onPress={adjustmentsQuery.fetchNextPage}
          />
        )}
        <View style={styles.action}>{addButton}</View>
      </>
    );
  }

  return (
    <View>
      <SectionHeading title="Adjustments" />
      <QueryView query={adjustmentsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(data) => renderAdjustments(flattenPages(data))}
      </QueryView>
      {isAdding && <AddAdjustmentSheet poolId={poolId} onClose={() => setIsAdding(false)} />}
      {removedAdjustment && (
        <RemoveAdjustmentSheet
          poolId={poolId}
          adjustment={removedAdjustment}
          onClose={() => setRemovedAdjustment(undefined)}
        />
      )}
    </View>
  );
}

function AdjustmentRow({ item, onRemove }: { item: Adjustment; onRemove: () => void }) {
  const points = formatSignedPoints(item.points);
  const color = item.points > 0 ? 'success' : 'error';
  return (
    <ListRow
      leading={
        <AppText variant="scoreMedium" color={color} style={styles.points}>
          {points}
        </AppText>
      }
      title={item.entryName}
      subtitle={`${item.reason} · ${formatDate(item.createdAt, getServerNow())}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${points} for ${item.entryName}`}
          size={20}
          color="textSecondary"
          onPress={onRemove}
          style={styles.remove}
        />
      }
    />
  );
}

type RemoveAdjustmentSheetProps = { poolId: string; adjustment: Adjustment; onClose: () => void };

function RemoveAdjustmentSheet({ poolId, adjustment, onClose }: RemoveAdjustmentSheetProps) {
  const removal = useRemoveAdjustment(poolId);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      onConfirm={() => removal.mutate(adjustment, { onSuccess: onClose })}
      title="Remove this adjustment?"
      consequence={`The total for ${adjustment.entryName} changes by ${formatSignedPoints(-adjustment.points)}. The Activity log keeps the record.`}
      confirmLabel="Remove"
      isLoading={removal.isPending}
      error={removal.error ? getErrorMessage(removal.error) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  action: { paddingTop: spacing.md },
  points: { minWidth: 40 },
  remove: { marginRight: -spacing.md },
});
