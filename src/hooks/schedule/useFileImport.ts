import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/ui/Toast';
import type { ImportKind } from '@/constants/importFiles';
import { useApi } from '@/contexts/ApiContext';
import { useServices } from '@/contexts/ServicesContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Schema } from '@/services/api/types';
import type { PickedFile } from '@/services/services';

export type ImportReport = Schema<'ImportReport'>;

/** What the commissioner said where the file is ambiguous. */
export type ImportAnswers = Pick<Schema<'ScheduleUpload'>, 'timezone' | 'isDayFirst' | 'season'>;

type Upload = { file: PickedFile; answers: ImportAnswers };

export type FileImport = ReturnType<typeof useFileImport>;

/** Chooses a file, previews it until the server has no more questions, then applies it. */
export function useFileImport(poolId: string, kind: ImportKind) {
  const api = useApi();
  const toast = useToast();
  const { filePicker } = useServices();

  function sendUpload({ file, answers }: Upload, isPreview: boolean) {
    const options = { path: { poolId }, file, fields: { ...answers, isPreview } };
    return api.upload(`/pools/{poolId}/${kind}/import`, options);
  }

  const preview = useMutation({ mutationFn: (upload: Upload) => sendUpload(upload, true) });
  const apply = useApiMutation({
    poolId,
    successMessage: 'File imported',
    isErrorShownInline: true,
    mutationFn: (upload: Upload) => sendUpload(upload, false),
  });
  const upload = preview.variables;

  function previewUpload(nextUpload: Upload) {
    apply.reset();
    preview.mutate(nextUpload);
  }

  async function chooseFile() {
    try {
      const file = await filePicker.pickFile();
      if (file) previewUpload({ file, answers: {} });
    } catch {
      toast.showError('That file couldn’t be opened. Choose it again.');
    }
  }

  return {
    kind,
    upload,
    report: preview.data,
    previewError: preview.error,
    applyError: apply.error,
    isApplying: apply.isPending,
    chooseFile,
    previewWithAnswers: (answers: ImportAnswers) => upload && previewUpload({ ...upload, answers }),
    applyFile: (onSuccess: () => void) => upload && apply.mutate(upload, { onSuccess }),
    clearFile: preview.reset,
  };
}
