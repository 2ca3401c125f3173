import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { importFiles } from '@/constants/importFiles';
import { spacing } from '@/constants/theme';
import type { ImportReport } from '@/hooks/schedule/useFileImport';
import { getErrorMessage } from '@/services/api/errors';
import { getServerNow } from '@/store/serverClock';
import { pluralize } from '@/utils/formatText';
import { formatDate, formatTime } from '@/utils/formatTime';

import { ImportStep, type ImportStepProps } from './ImportStep';
import { PreviewSummary } from './PreviewSummary';

type PreviewStepProps = ImportStepProps & {
  report: ImportReport;
  onImported: () => void;
};

function describeChange({ description, kickoff }: ImportReport['changes'][number]): string {
  if (!kickoff) return description;
  return `${formatDate(kickoff, getServerNow())}, ${formatTime(kickoff)} · ${description}`;
}

export function PreviewStep({ fileImport, report, onImported }: PreviewStepProps) {
  const changeCount = report.createdCount + report.updatedCount;
  const unlistedCount = changeCount - report.changes.length;
  const footer = (
    <>
      {fileImport.applyError && (
        <Banner tone="error" message={getErrorMessage(fileImport.applyError)} />
      )}
      {changeCount > 0 ? (
        <Button
          label={`Import ${pluralize(changeCount, importFiles[fileImport.kind].itemName)}`}
          isLoading={fileImport.isApplying}
          onPress={() => fileImport.applyFile(onImported)}
        />
      ) : (
        <Button label="Choose another file" onPress={fileImport.chooseFile} />
      )}
    </>
  );

  return (
    <ImportStep fileImport={fileImport} footer={footer} isScrollable={false}>
      <FlatList
        data={report.changes}
        renderItem={({ item: change }) => (
          <ListRow
            title={change.title}
            subtitle={describeChange(change)}
            badge={change.kind === 'created' ? 'New' : 'Changed'}
            badgeTone={change.kind === 'created' ? 'success' : 'highlight'}
          />
        )}
        ListHeaderComponent={<PreviewSummary report={report} fileImport={fileImport} />}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title="Nothing to import"
            message="This file wouldn’t change anything in your pool."
          />
        }
        ListFooterComponent={
          unlistedCount > 0 ? (
            <AppText color="textSecondary" align="center" style={styles.remainder}>
              And {unlistedCount} more
            </AppText>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
    </ImportStep>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
  remainder: { paddingTop: spacing.md },
});
