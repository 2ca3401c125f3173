import { router } from 'expo-router';
import { useState } from 'react';

import { ListSkeleton } from '@/components/ui/ListSkeleton';
import type { ImportKind } from '@/constants/importFiles';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import { useFileImport } from '@/hooks/schedule/useFileImport';

import { ChooseFileStep } from './ChooseFileStep';
import { FileErrorStep } from './FileErrorStep';
import { ImportStep } from './ImportStep';
import { PreviewStep } from './PreviewStep';
import { findQuestion, QuestionStep } from './QuestionStep';

export function ImportScreen({ initialKind }: { initialKind: ImportKind }) {
  const pool = useAdminPool();
  const [kind, setKind] = useState(initialKind);
  const fileImport = useFileImport(pool.id, kind);
  const { upload, report, previewError, clearFile } = fileImport;

  function showImportedData() {
    if (kind === 'touchdowns') clearFile();
    else router.dismissTo(`/pools/${pool.id}/admin/${kind === 'games' ? 'schedule' : 'players'}`);
  }

  if (!upload) return <ChooseFileStep fileImport={fileImport} onKindChange={setKind} />;
  if (report) {
    return <PreviewStep fileImport={fileImport} report={report} onImported={showImportedData} />;
  }
  const question = findQuestion(previewError);
  if (question)
    return <QuestionStep key={question.code} fileImport={fileImport} question={question} />;
  if (previewError) return <FileErrorStep fileImport={fileImport} error={previewError} />;
  return (
    <ImportStep fileImport={fileImport}>
      <ListSkeleton rowCount={8} label="Reading the file" />
    </ImportStep>
  );
}
