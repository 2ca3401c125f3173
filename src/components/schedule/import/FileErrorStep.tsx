import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { rowErrorsSchema } from '@/schemas/schedule';
import { ApiError, getErrorMessage, isTransientError } from '@/services/api/errors';

import { ImportStep, type ImportStepProps } from './ImportStep';

export function FileErrorStep({ fileImport, error }: ImportStepProps & { error: Error }) {
  const message = getErrorMessage(error);
  const rowErrors =
    error instanceof ApiError && rowErrorsSchema.safeParse(error.extra.rowErrors).data;
  const chooseButton = <Button label="Choose another file" onPress={fileImport.chooseFile} />;

  if (isTransientError(error)) {
    const retryPreview = async () =>
      fileImport.previewWithAnswers(fileImport.upload?.answers ?? {});
    return (
      <ImportStep fileImport={fileImport}>
        <ErrorState title="The file wasn’t sent" message={message} onRetry={retryPreview} />
      </ImportStep>
    );
  }
  if (!rowErrors) {
    return (
      <ImportStep fileImport={fileImport}>
        <EmptyState icon="document-text-outline" title="Can’t import this file" message={message}>
          {chooseButton}
        </EmptyState>
      </ImportStep>
    );
  }
  return (
    <ImportStep fileImport={fileImport} footer={chooseButton} isScrollable={false}>
      <FlatList
        data={rowErrors}
        renderItem={({ item: { row, column, cause } }) => (
          <ListRow title={column ? `Row ${row} · ${column}` : `Row ${row}`} subtitle={cause} />
        )}
        ListHeaderComponent={<Banner tone="error" message={message} />}
        contentContainerStyle={styles.content}
      />
    </ImportStep>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.gutter } });
