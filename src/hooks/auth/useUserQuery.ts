import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/contexts/ApiContext';
import { queryKeys } from '@/services/query/queryKeys';
import { setSessionUser } from '@/store/sessionStore';

/** Fetches the signed-in user, and keeps the session store's copy current. */
export function useUserQuery() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.me,
    queryFn: ({ signal }) => api.get('/me', { signal }),
  });
  const user = query.data;

  useEffect(() => {
    if (user) void setSessionUser(user);
  }, [user]);

  return query;
}
