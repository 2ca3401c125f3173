import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { useResultForm } from '@/hooks/admin/useResultForm';
import { getErrorMessage } from '@/services/api/errors';
import type { AdminGame } from '@/services/api/models';

type ResultActionsProps = { editor: ReturnType<typeof useResultForm>; nextGame?: AdminGame };

export function ResultActions({ editor, nextGame }: ResultActionsProps) {
  const { hasChanges, isSaving, error } = editor;
  const finishGame = hasChanges ? editor.submitResult : editor.leaveEditor;

  return (
    <>
      {error && <Banner tone="error" title="Not saved" message={getErrorMessage(error)} />}
      <View style={styles.row}>
        <Button
          label="Save"
          variant={nextGame ? 'outlined' : 'filled'}
          isLoading={isSaving && !nextGame}
          isDisabled={!hasChanges || isSaving}
          onPress={() => editor.submitResult({})}
          style={styles.save}
        />
        {nextGame && (
          <Button
            label={hasChanges ? 'Save and next game' : 'Next game'}
            isLoading={isSaving}
            onPress={() => finishGame({ nextGame })}
            style={styles.next}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
  next: { flex: 2.5 },
});
