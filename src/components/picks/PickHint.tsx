import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { formats } from '@/constants/formats';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { useIsPickSetLocked } from '@/hooks/picks/usePicks';
import { isGameOpen } from '@/utils/picks/games';

import { listStyles } from './listStyles';

export function PickHint({ text }: { text: string }) {
  const { target, games, pickLimit, isEliminated } = usePickEditor();
  const isLocked = useIsPickSetLocked();
  if (isEliminated || !games.some(isGameOpen)) return null;
  const lockedText =
    pickLimit === 1 ? 'This week’s pick is locked.' : 'This week’s picks are locked.';
  return (
    <Card variant="outlined" style={listStyles.header}>
      <StatusLabel
        icon={isLocked ? 'lock-closed' : formats[target.format].icon}
        label={isLocked ? lockedText : text}
        variant="body"
        color="text"
        iconSize={18}
      />
    </Card>
  );
}
