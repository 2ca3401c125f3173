import { useController, type Control } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { PillSwitch } from '@/components/ui/PillSwitch';
import type { GameFormValues } from '@/schemas/schedule';

const STATUS_OPTIONS = [
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'postponed', label: 'Postponed' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

export function GameStatusField({ control }: { control: Control<GameFormValues> }) {
  const { field } = useController({ control, name: 'status' });

  return (
    <>
      <PillSwitch
        label="Status"
        options={STATUS_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value !== 'scheduled' && (
        <AppText variant="caption" color="textSecondary">
          The game scores nothing and takes no new picks. Saved picks are kept, so you can undo
          this.
        </AppText>
      )}
    </>
  );
}
