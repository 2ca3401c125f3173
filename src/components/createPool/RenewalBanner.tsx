import { Banner } from '@/components/ui/Banner';
import type { Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';

export function RenewalBanner({ pool }: { pool: Pool }) {
  const inviteeCount = pool.memberCount - 1;
  const invitation =
    inviteeCount > 0
      ? ` Its ${pluralize(inviteeCount, 'other member')} will be invited when you create the new pool.`
      : '';
  return (
    <Banner
      icon="refresh"
      title={`Starting from ${pool.name}`}
      message={`Its settings are filled in, and you can change them.${invitation}`}
    />
  );
}
