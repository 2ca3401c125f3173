import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/ApiContext';
import { MAX_PAGE_SIZE, type LeagueSeason } from '@/services/api/models';
import { queryKeys } from '@/services/query/queryKeys';

/** The shared leagues that still have games to play. */
export function useLeagues() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.leagues(),
    queryFn: async ({ signal }) => {
      const { items } = await api.get('/leagues', { query: { limit: MAX_PAGE_SIZE }, signal });
      return items.filter((league) => !league.isCompleted);
    },
  });
}

/** A null `week` is the league's default start week. Without a `league`, nothing is fetched. */
export function useLeagueGames(league: LeagueSeason | undefined, week: number | null) {
  const api = useApi();
  const path = league && { leagueId: league.leagueId, season: league.season };
  const query = { week: week ?? league?.defaultStartWeek, limit: MAX_PAGE_SIZE };
  return useQuery({
    queryKey: queryKeys.leagues('games', path, query),
    queryFn: path
      ? async ({ signal }) =>
          (await api.get('/leagues/{leagueId}/{season}/games', { path, query, signal })).items
      : skipToken,
  });
}
