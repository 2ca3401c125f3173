import { GameSummary } from '@/components/admin/GameSummary';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { ScheduleGame } from '@/hooks/schedule/useScheduleGames';
import { STATUS_LABELS } from '@/utils/admin/resultText';
import { formatTime } from '@/utils/formatTime';

const STATUS_TONES = {
  live: 'error',
  final: 'neutral',
  postponed: 'highlight',
  cancelled: 'error',
} as const;

export function ScheduleGameCard({ game, onPress }: { game: ScheduleGame; onPress: () => void }) {
  const { status } = game;
  return (
    <Card onPress={onPress}>
      <GameSummary game={game} homePrefix="@ ">
        <AppText>{formatTime(game.kickoff)}</AppText>
        {status !== 'scheduled' && (
          <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        )}
      </GameSummary>
    </Card>
  );
}
