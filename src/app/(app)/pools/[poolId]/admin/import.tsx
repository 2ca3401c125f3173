import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/schedule/import/ImportScreen';
import { isImportKind } from '@/constants/importFiles';

export default function ImportRoute() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <ImportScreen initialKind={isImportKind(kind) ? kind : 'games'} />;
}
