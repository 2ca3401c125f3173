import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/schedule/import/ImportScreen';
import { isImportKind } from '@/constants/importFiles';

export default function ImportRoute() {
  const { poolId, kind } = useLocalSearchParams<{ poolId: string; kind?: string }>();
  return <ImportScreen poolId={poolId} initialKind={isImportKind(kind) ? kind : 'games'} />;
}
