import { Banner } from '@/components/ui/Banner';
import { useLeagues } from '@/hooks/leagues/useLeagues';
import type { Pool } from '@/services/api/models';
import { pluralize } from '@/utils/formatText';

/** "11 other members", or undefined when the commissioner is the only member. */
export function describeInvitees({ memberCount }: Pool): string | undefined {
  return memberCount > 1 ? pluralize(memberCount - 1, 'other member') : undefined;
}

export function RenewalBanner({ pool }: { pool: Pool }) {
  const leagues = useLeagues().data;
  const invitees = describeInvitees(pool);
  const invitation = invitees ? ` Its ${invitees} will be invited to the new pool.` : '';
  const isLeagueUnavailable =
    pool.leagueId !== null && leagues?.every(({ leagueId }) => leagueId !== pool.leagueId);

  if (isLeagueUnavailable) {
    return (
      <Banner
        tone="warning"
        title="Next season isn’t available yet"
        message={`${pool.leagueName} is over. Come back when the new schedule is out, or continue on another schedule.${invitation}`}
      />
    );
  }
  return (
    <Banner
      icon="refresh"
      title={`Starting from ${pool.name}`}
      message={`Its settings are filled in.${invitation}`}
    />
  );
}
