import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useMemberAction } from '@/hooks/admin/useMemberAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/services/api/errors';
import type { MemberAction } from '@/utils/admin/memberActions';

type UndoBarProps = {
  poolId: string;
  message: string;
  undoAction: MemberAction;
  onClose: () => void;
};

export function UndoBar({ poolId, message, undoAction, onClose }: UndoBarProps) {
  const { mutate, isPending, error } = useMemberAction(poolId);
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <View role="status" style={styles.message}>
        <AppText variant="bodyStrong">{message}</AppText>
        <FieldError message={error ? getErrorMessage(error) : undefined} />
      </View>
      <Button
        label="Undo"
        icon="arrow-undo"
        isCompact
        isLoading={isPending}
        onPress={() => mutate(undoAction, { onSuccess: onClose })}
      />
      <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.sm },
  message: { flex: 1, marginRight: spacing.sm },
});
