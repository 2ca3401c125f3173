import { createContext, use } from 'react';

import type { Pool } from '@/services/api/models';

export const AdminPoolContext = createContext<Pool | null>(null);

/** The loaded pool of an Admin route, whose user is its commissioner. Sheets take it as a prop. */
export function useAdminPool(): Pool {
  const pool = use(AdminPoolContext);
  if (!pool) throw new Error('useAdminPool must be called under AdminGuard');
  return pool;
}
