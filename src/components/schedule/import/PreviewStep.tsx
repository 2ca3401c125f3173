import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { importFiles, type ImportKind } from '@/constants/importFiles';
import { spacing } from '@/constants/theme';
import type { ImportReport } from '@/hooks/schedule/useFileImport';
import { getErrorMessage } from '@/services/api/errors';
import { getServerNow } from '@/store/serverClock';
import { pluralize } from '@/utils/formatText';
import { formatDate, formatTime } from '@/utils/formatTime';

import { PreviewSummary } from './PreviewSummary';
import type { ImportStepProps } from './types';

type PreviewStepProps = ImportStepProps & {
  kind: ImportKind;
  report: ImportReport;
  onImported: () => void;
};

function describeChange({ description, kickoff }: ImportReport['changes'][number]): string {
  if (!kickoff) return description;
  return `${formatDate(kickoff, getServerNow())}, ${formatTime(kickoff)} · ${description}`;
}

export function PreviewStep({ header, fileImport, kind, report, onImported }: PreviewStepProps) {
  const changeCount = report.createdCount + report.updatedCount;
  const unlistedCount = changeCount - report.changes.length;
  const footer = (
    <>
      {fileImport.applyError && (
        <Banner tone="error" message={getErrorMessage(fileImport.applyError)} />
      )}
      {changeCount > 0 ? (
        <Button
          label={`Import ${pluralize(changeCount, importFiles[kind].itemName)}`}
          isLoading={fileImport.isApplying}
          onPress={() => fileImport.applyFile(onImported)}
        />
      ) : (
        <Button label="Choose another file" onPress={fileImport.chooseFile} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
  remainder: { paddingTop: spacing.md },
});
