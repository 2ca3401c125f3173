import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { StandingsSkeleton } from '@/components/standings/StandingsSkeleton';
import { StandingsTable } from '@/components/standings/StandingsTable';
import { Banner } from '@/components/ui/Banner';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { opacities, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useRefreshPool } from '@/hooks/pools/useRefreshPool';
import { useProjection, type Assumption } from '@/hooks/projections/useProjection';
import type { Pool } from '@/services/api/models';
import { listProjectionLimits } from '@/utils/projections';

/** The standings table under `assumption`, with a pinned label that says it is unofficial. */
export function ProjectionTable({ pool, assumption }: { pool: Pool; assumption: Assumption }) {
  const styles = useStyles();
  const { query, getPageOptions } = useProjection(pool.id, assumption);
  const refreshPool = useRefreshPool(pool.id);

  return (
    <View style={styles.container}>
      <View style={styles.notice}>
        <StatusLabel
          icon="warning"
          color="warning"
          variant="captionStrong"
          label="Unofficial. Arrows compare with the official rank."
        />
      </View>
      <QueryView query={query} skeleton={<StandingsSkeleton />}>
        {(page) => (
          <View
            aria-busy={query.isPlaceholderData}
            style={[styles.container, query.isPlaceholderData && styles.outdated]}
          >
            <StandingsTable
              pool={pool}
              week={assumption.week}
              firstPage={page}
              getPageOptions={getPageOptions}
              onRefresh={refreshPool}
              header={listProjectionLimits(pool, page.hasHiddenPicks).map((limit) => (
                <Banner key={limit} message={limit} />
              ))}
            />
          </View>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, gap: spacing.sm },
  notice: {
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.warningSurface,
  },
  outdated: { opacity: opacities.disabled },
}));
