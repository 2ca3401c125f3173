import type { ComponentProps } from 'react';

import { AdminScreen } from '@/components/admin/AdminScreen';
import { useAdminPool } from '@/contexts/AdminPoolContext';
import type { FileImport } from '@/hooks/schedule/useFileImport';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export type ImportStepProps = { fileImport: FileImport };

type ContentProps = Pick<
  ComponentProps<typeof AdminScreen>,
  'children' | 'footer' | 'isScrollable'
>;

/** The screen of every step. Once a file is chosen, Back returns to the first step. */
export function ImportStep({ fileImport, ...contentProps }: ImportStepProps & ContentProps) {
  const { kind, upload, isApplying, clearFile } = fileImport;
  const pool = useAdminPool();
  const onBack = upload && !isApplying ? clearFile : undefined;
  useHardwareBack(onBack);

  return (
    <AdminScreen
      title={upload ? `Import ${kind}` : 'Import'}
      subtitle={upload?.file.name ?? pool.name}
      onBack={onBack}
      {...contentProps}
    />
  );
}
