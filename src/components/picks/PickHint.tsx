import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { formats } from '@/constants/formats';
import { usePickEditor } from '@/contexts/PickEditorContext';

export function PickHint({ text }: { text: string }) {
  const { icon } = formats[usePickEditor().target.format];
  return (
    <Card variant="outlined">
      <StatusLabel icon={icon} label={text} variant="body" color="text" iconSize={18} />
    </Card>
  );
}
