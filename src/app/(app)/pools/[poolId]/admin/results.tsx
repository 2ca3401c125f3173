import { useLocalSearchParams } from 'expo-router';

import { ResultEditorScreen } from '@/components/admin/results/ResultEditorScreen';
import { ResultsScreen } from '@/components/admin/results/ResultsScreen';

/** Lists the games of `week`, the current one by default. `gameId` opens one of them. */
export default function ResultsRoute() {
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  return gameId ? <ResultEditorScreen gameId={gameId} /> : <ResultsScreen />;
}
