import type { RowContentProps } from '@/components/ui/RowContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateUser } from '@/hooks/auth/useUpdateUser';
import type { Schema } from '@/services/api/types';

type NotificationToggleProps = Omit<RowContentProps, 'color'> & {
  user: Schema<'UserPublic'>;
  field: Extract<keyof Schema<'UserUpdate'>, `is${string}Enabled`>;
};

/** Shows the new value while it saves, and returns to the old one if the save fails. */
export function NotificationToggle({ user, field, ...rowProps }: NotificationToggleProps) {
  const updateUser = useUpdateUser();
  const pendingValue = updateUser.isPending ? updateUser.variables[field] : undefined;

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? user[field]}
      onChange={(value) => updateUser.mutate({ [field]: value })}
    />
  );
}
