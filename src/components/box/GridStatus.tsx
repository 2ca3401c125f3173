import { Banner } from '@/components/ui/Banner';
import type { Box } from '@/hooks/box/useBox';
import type { MyEntry } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';
import { formatKickoff } from '@/utils/formatTime';
import { getVoidLabel } from '@/utils/picks/games';

type GridStatusProps = {
  box: Box;
  entry: Pick<MyEntry, 'id' | 'name'> | undefined;
  isProxy: boolean;
};

/** Says what the member can do with the grid now. After the draw, the grid speaks for itself. */
export function GridStatus({ box, entry, isProxy }: GridStatusProps) {
  const voidLabel = getVoidLabel(box.game);
  if (voidLabel) {
    return <Banner tone="warning" message={`This game was ${voidLabel.toLowerCase()}.`} />;
  }
  const kickoff = formatKickoff(box.game.kickoff, getServerNow());
  if (box.rowDigits) {
    const isUpcoming = box.game.status === 'scheduled';
    return (
      isUpcoming && (
        <Banner icon="time-outline" message={`Digits are drawn. Kickoff: ${kickoff}.`} />
      )
    );
  }
  if (box.isLocked) {
    return (
      <Banner
        icon="lock-closed"
        title="The grid is locked"
        message="The digits appear when the commissioner draws them."
      />
    );
  }
  if (!entry) {
    return <Banner title="You don’t have an entry" message="Add one to claim squares." />;
  }
  const claimCount = box.squares.filter(({ isMine, entryId }) =>
    isProxy ? entryId === entry.id : isMine,
  ).length;
  const isAtLimit = claimCount >= box.claimLimit;
  const instruction = isAtLimit
    ? `Tap one of ${isProxy ? 'theirs' : 'yours'} to release it.`
    : 'Tap an open square to claim it.';
  return (
    <Banner
      icon={isAtLimit ? 'checkmark-circle' : 'hand-left-outline'}
      title={`${isProxy ? `${entry.name} has` : 'You have'} ${claimCount} of ${box.claimLimit} squares`}
      message={`${instruction} Kickoff: ${kickoff}.`}
    />
  );
}
