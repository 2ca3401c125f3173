import { StatusLabel } from '@/components/ui/StatusLabel';
import { useServerNow } from '@/hooks/useServerNow';
import type { AdminGame } from '@/services/api/models';
import { describeFeed } from '@/utils/admin/resultText';

const CLOCK_INTERVAL_MS = 30_000;

export function FeedStatus({ game }: { game: AdminGame }) {
  const now = useServerNow(CLOCK_INTERVAL_MS);
  return <StatusLabel icon="radio-outline" label={describeFeed(game, now)} />;
}
