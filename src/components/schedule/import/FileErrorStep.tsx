import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { rowErrorsSchema } from '@/schemas/schedule';
import { ApiError, getErrorMessage, isTransientError } from '@/services/api/errors';

import type { ImportStepProps } from './types';

export function FileErrorStep({ header, fileImport, error }: ImportStepProps & { error: Error }) {
  const message = getErrorMessage(error);
  const rowErrors =
    error instanceof ApiError && rowErrorsSchema.safeParse(error.extra.rowErrors).data;
  const chooseButton = <Button label="Choose another file" onPress={fileImport.chooseFile} />;

  if (isTransientError(error)) {
    const retryPreview = async () =>
      fileImport.previewWithAnswers(fileImport.upload?.answers ?? {});
    return (
      <Screen header={header}>
        <ErrorState title="The file wasn’t sent" message={message} onRetry={retryPreview} />
      </Screen>
    );
  }
  if (!rowErrors) {
    return (
      <Screen header={header}>
        <EmptyState icon="document-text-outline" title="Can’t import this file" message={message}>
          {chooseButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={chooseButton} isScrollable={false}>
      <FlatList
        data={rowErrors}
        renderItem={({ item: { row, column, cause } }) => (
          <ListRow title={column ? `Row ${row} · ${column}` : `Row ${row}`} subtitle={cause} />
        )}
        ListHeaderComponent={<Banner tone="error" message={message} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.gutter } });
