import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Pool } from '@/services/api/models';
import type { Schema } from '@/services/api/types';

import { RevivedEntrySheet } from './RevivedEntrySheet';

type AttentionItem = Schema<'AttentionItemPublic'>;

const FIX_SCREENS = {
  emptySchedule: 'schedule',
  emptyRosters: 'players',
  undrawnGrid: 'box',
  missingLines: 'spreads',
  overdueResults: 'results',
  missingScorers: 'results',
  missingQuarterScores: 'results',
} as const;

export function AttentionSection({ pool, items }: { pool: Pool; items: AttentionItem[] }) {
  const [revivedEntry, setRevivedEntry] = useState<AttentionItem['entry']>(null);

  function openFix({ kind, week, entry }: AttentionItem) {
    if (kind === 'revivedEntry') return setRevivedEntry(entry);
    const query = week === null ? '' : `?week=${week}`;
    router.push(`/pools/${pool.id}/admin/${FIX_SCREENS[kind]}${query}`);
  }

  return (
    <>
      {items.length > 0 && (
        <View>
          <SectionHeading title="Needs attention" />
          {items.map((item) => (
            <ListRow
              key={`${item.kind} ${item.week} ${item.entry?.id}`}
              leading={<Icon name="warning" color="warning" />}
              title={item.title}
              subtitle={item.description}
              onPress={() => openFix(item)}
            />
          ))}
        </View>
      )}
      {revivedEntry && (
        <RevivedEntrySheet pool={pool} entry={revivedEntry} onClose={() => setRevivedEntry(null)} />
      )}
    </>
  );
}
