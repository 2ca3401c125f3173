import { useQuery } from '@tanstack/react-query';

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

export function useLeagueGames(
  { leagueId, season }: Pick<LeagueSeason, 'leagueId' | 'season'>,
  week: number,
) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.leagues(leagueId, season, 'games', { week }),
    queryFn: async ({ signal }) => {
      const options = { path: { leagueId, season }, query: { week, limit: MAX_PAGE_SIZE }, signal };
      return (await api.get('/leagues/{leagueId}/{season}/games', options)).items;
    },
  });
}
