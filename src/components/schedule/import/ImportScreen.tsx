import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useIsOutOfDate } from '@/components/QueryView';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineLabel } from '@/components/ui/OfflineLabel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ImportKind } from '@/constants/importFiles';
import { usePool } from '@/hooks/pools/usePool';
import { useFileImport } from '@/hooks/schedule/useFileImport';

import { ChooseFileStep } from './ChooseFileStep';
import { FileErrorStep } from './FileErrorStep';
import { PreviewStep } from './PreviewStep';
import { findQuestion, QuestionStep } from './QuestionStep';

export function ImportScreen({ poolId, initialKind }: { poolId: string; initialKind: ImportKind }) {
  const router = useRouter();
  const [kind, setKind] = useState(initialKind);
  const fileImport = useFileImport(poolId, kind);
  const { upload, report, previewError, clearFile } = fileImport;
  const { error: poolError, dataUpdatedAt } = usePool(poolId);
  const isOutOfDate = useIsOutOfDate(poolError);
  const header = (
    <>
      <ScreenHeader
        title={upload ? `Import ${kind}` : 'Import'}
        subtitle={upload?.file.name}
        onBack={upload && !fileImport.isApplying ? clearFile : router.back}
      />
      {isOutOfDate && <OfflineLabel updatedAt={dataUpdatedAt} />}
    </>
  );
  const stepProps = { header, fileImport };

  function showImportedData() {
    if (kind === 'touchdowns') clearFile();
    else router.dismissTo(`/pools/${poolId}/admin/${kind === 'games' ? 'schedule' : 'players'}`);
  }

  if (!upload) {
    return <ChooseFileStep {...stepProps} poolId={poolId} kind={kind} onKindChange={setKind} />;
  }
  if (report) {
    return <PreviewStep {...stepProps} kind={kind} report={report} onImported={showImportedData} />;
  }
  const question = findQuestion(previewError);
  if (question) return <QuestionStep key={question.code} {...stepProps} question={question} />;
  if (previewError) return <FileErrorStep {...stepProps} error={previewError} />;
  return (
    <Screen header={header}>
      <ListSkeleton rowCount={8} label="Reading the file" />
    </Screen>
  );
}
