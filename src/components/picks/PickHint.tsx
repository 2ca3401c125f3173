import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { formats } from '@/constants/formats';
import { usePickEditor } from '@/contexts/PickEditorContext';
import { isGameOpen } from '@/utils/picks/games';

export function PickHint({ text }: { text: string }) {
  const { target, games, isEliminated } = usePickEditor();
  if (isEliminated || !games.some(isGameOpen)) return null;
  const { icon } = formats[target.format];
  return (
    <Card variant="outlined">
      <StatusLabel icon={icon} label={text} variant="body" color="text" iconSize={18} />
    </Card>
  );
}
