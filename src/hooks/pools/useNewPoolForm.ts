import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useLeagues } from '@/hooks/leagues/useLeagues';
import { buildDefaultPool, getLeagueKey, newPoolSchema } from '@/schemas/newPool';
import { buildRenewedPool } from '@/schemas/renewedPool';
import type { Pool } from '@/services/api/models';
import { getServerNow } from '@/store/serverClock';

/** The form is usable at once; its default league is filled in when the leagues arrive. */
export function useNewPoolForm(renewedPool?: Pool) {
  const leaguesQuery = useLeagues();
  const [defaultKickoff] = useState(() =>
    dayjs(getServerNow()).add(1, 'week').hour(19).startOf('hour').toDate(),
  );
  const form = useForm({
    resolver: zodResolver(newPoolSchema),
    values: renewedPool
      ? buildRenewedPool(renewedPool, leaguesQuery.data ?? [], defaultKickoff)
      : buildDefaultPool(leaguesQuery.data?.[0], defaultKickoff),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const leagueKey = useWatch({ control: form.control, name: 'leagueKey' });

  return {
    form,
    leaguesQuery,
    league: leaguesQuery.data?.find((league) => getLeagueKey(league) === leagueKey),
    /** The format alone is one tap to redo. */
    hasInput: Object.keys(form.formState.dirtyFields).some((name) => name !== 'format'),
  };
}
