import type { FieldEntry } from '@/hooks/field/useField';
import type { Standing } from '@/hooks/standings/useStandings';
import type { Schema } from '@/services/api/types';

import { FakeResponse, type FakeServerCore } from '../core';
import { buildPage } from './pools';

/** Serves the returned fixtures to every pool. Change them to change the next response. */
export function installStandingsRoutes(server: FakeServerCore) {
  const fixtures = {
    season: [] as Standing[],
    /** The scored weeks' tables. */
    weeks: {} as Record<number, Standing[]>,
    weeklyWinners: [] as Schema<'WeekWinnersPublic'>[],
    weekTotals: [] as Schema<'WeekTotalPublic'>[],
    adjustments: [] as Schema<'AdjustmentPublic'>[],
    field: [] as FieldEntry[],
    distributions: [] as Schema<'PickDistributionPublic'>[],
    predictionGameId: null as string | null,
  };

  server.on('get', '/pools/{poolId}/standings', ({ query, headers }) => {
    const rows = query.week ? fixtures.weeks[Number(query.week)]! : fixtures.season;
    const page = {
      ...slicePage(rows, query),
      scoredWeeks: Object.keys(fixtures.weeks).map(Number),
    };
    const etag = JSON.stringify(page);
    const isUnchanged = headers.get('If-None-Match') === etag;
    return isUnchanged ? new FakeResponse(304) : new FakeResponse(200, page, { etag });
  });
  server.on('get', '/pools/{poolId}/weekly-winners', () => buildPage(fixtures.weeklyWinners));
  server.on('get', '/entries/{entryId}/breakdown', ({ path }) => ({
    standing: fixtures.season.find(({ entryId }) => entryId === path.entryId),
    weeks: fixtures.weekTotals,
    adjustments: fixtures.adjustments,
  }));
  server.on('get', '/pools/{poolId}/field', ({ query }) => ({
    ...slicePage(fixtures.field, query),
    week: query.week,
    predictionGameId: fixtures.predictionGameId,
  }));
  server.on('get', '/pools/{poolId}/field/distribution', () => buildPage(fixtures.distributions));
  server.on('get', '/entries/{entryId}/weeks/{week}/field-row', ({ path }) =>
    fixtures.field.find(({ entryId }) => entryId === path.entryId),
  );

  return fixtures;
}

function slicePage<Row extends { isMine: boolean }>(rows: Row[], query: Record<string, unknown>) {
  const offset = Number(query.offset ?? 0);
  return {
    items: rows.slice(offset, offset + Number(query.limit ?? 50)),
    totalCount: rows.length,
    myItems: rows.filter(({ isMine }) => isMine),
  };
}
