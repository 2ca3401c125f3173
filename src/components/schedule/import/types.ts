import type { ReactNode } from 'react';

import type { FileImport } from '@/hooks/schedule/useFileImport';

export type ImportStepProps = { header: ReactNode; fileImport: FileImport };
