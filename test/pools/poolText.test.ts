import { extractInviteCode, findInviteRefusal, parseInviteCode } from '@/utils/invites';
import { listPoolRows } from '@/utils/poolSections';
import {
  getCardDetail,
  getCardHeadline,
  getCardSubtitle,
  getHeaderSubtitle,
  isChampion,
} from '@/utils/poolText';

import { buildGame } from '../fixtures/games';
import { buildEntry, buildPool } from '../fixtures/pools';

const NOW = Date.parse('2026-11-08T18:24:00Z');
const LOCK_TIME = '2026-11-08T21:05:00Z';

function buildEntryPool(poolFields, ...entries) {
  return buildPool({ activeEntryCount: 5, ...poolFields, myEntries: entries.map(buildEntry) });
}

describe('a card', () => {
  it.each([
    ['the rank', {}, [{ rank: 3 }], '3rd', 'of 12'],
    ['the best of several ranks', {}, [{ rank: 9 }, { rank: 2 }], '2nd', 'of 12'],
    ['the member count before the first lock', { status: 'setup' }, [{}], '12', 'members'],
    ['the member count until somebody scores', {}, [{ pointsLead: 0 }], '12', 'members'],
    ['the member count without an entry', {}, [], '12', 'members'],
    ['survival', { format: 'survivor' }, [{}], 'Alive', '5 of 12 left'],
    ['elimination', { format: 'survivor' }, [{ eliminated: true }], 'Out', '5 of 12 left'],
    ['the sole survivor', { format: 'survivor' }, [{ isSoleSurvivor: true }], 'Winner', 'of 12'],
    ['all squares', { format: 'box' }, [{ squareCount: 3 }, { squareCount: 1 }], '4', 'squares'],
  ])('headlines %s', (_, poolFields, entries, value, caption) => {
    expect(getCardHeadline(buildEntryPool(poolFields, ...entries))).toEqual({ value, caption });
  });

  it.each([
    ['Next lock in 2 h 41 min', { duePickCount: 3, nextLockAt: LOCK_TIME }, {}],
    ['Starts in 2 h 41 min', { status: 'setup', nextLockAt: LOCK_TIME }, {}],
    ['812 pts · 14 ahead', {}, { points: 812, pointsLead: 14 }],
    ['1 pt · 4.5 behind', {}, { points: 1, pointsLead: -4.5 }],
    ['9 pts · tied for the lead', {}, { points: 9, pointsLead: 0 }],
    ['9 pts · tied on points', { status: 'completed' }, { points: 9, pointsLead: 0 }],
    ['No points scored yet', {}, { points: 0, pointsLead: 0 }],
    ['Eliminated in Week 2', { format: 'survivor' }, { eliminated: true, eliminatedWeek: 2 }],
    ['You won the 1st quarter', { format: 'box' }, { wonQuarters: [1] }],
    ['You won 2 quarters', { format: 'box' }, { wonQuarters: [1, 3] }],
    ['Waiting for the draw', { format: 'box' }, {}],
    ['No games yet', { weeks: [] }, {}],
  ])('says "%s"', (expected, poolFields, entry) => {
    expect(getCardDetail(buildEntryPool(poolFields, entry), NOW)).toBe(expected);
  });

  it.each([
    ["Pick'em · Week 1 · 2 entries", {}, [{}, {}]],
    ['Box · Chiefs @ Bills', { format: 'box', boxGame: buildGame() }, [{}]],
  ])('has the subtitle "%s"', (expected, poolFields, entries) => {
    expect(getCardSubtitle(buildEntryPool(poolFields, ...entries))).toBe(expected);
  });
});

it.each([
  ["Pick'em · against the spread", { usesSpread: true }],
  ['Confidence · NFL 2026', { format: 'confidence' }],
  ['Survivor · 5 of 12 left', { format: 'survivor' }],
  ['Touchdown Calls · 3 a week', { format: 'tdcalls' }],
  ['Box · digits drawn', { format: 'box', areDigitsDrawn: true }],
])('gives the header the subtitle "%s"', (expected, poolFields) => {
  expect(getHeaderSubtitle(buildEntryPool(poolFields))).toBe(expected);
});

it.each([
  ['the leader', 'pickem', { points: 9, pointsLead: 1 }, true],
  ['rank 1 when nobody scored', 'pickem', { points: 0, pointsLead: 0 }, false],
  ['the sole survivor', 'survivor', { isSoleSurvivor: true }, true],
  ['one of several survivors', 'survivor', { points: 9, pointsLead: 0 }, false],
])('decides whether %s is the champion', (_, format, entry, expected) => {
  expect(isChampion(buildEntryPool({ format, status: 'completed' }, entry))).toBe(expected);
});

it('groups pools into sections, with the earliest due picks first', () => {
  const rows = listPoolRows([
    buildPool({ name: 'completed', status: 'completed' }),
    buildPool({ name: 'later', duePickCount: 1, nextLockAt: '2026-11-09T00:00:00Z' }),
    buildPool({ name: 'setup', status: 'setup' }),
    buildPool({ name: 'earlier', duePickCount: 1, nextLockAt: LOCK_TIME }),
  ]);
  expect(rows.map((row) => (typeof row === 'string' ? row : row.name))).toEqual([
    'Picks due',
    'earlier',
    'later',
    'Starting soon',
    'setup',
    'Finished',
    'completed',
  ]);
});

describe('an invite code', () => {
  it.each([
    'k7pm4q',
    ' K7P-M4Q\n',
    'hashmark://join/K7PM4Q',
    'Join us at example.com/join/OFFICE today.\nhttps://hashmark.example/join/k7pm4q?source=mail',
  ])('is read from %j', (text) => {
    expect(parseInviteCode(text)).toBe('K7PM4Q');
  });

  it.each(['', 'K7PM4', 'See you on Sunday'])('is not read from %j', (text) => {
    expect(parseInviteCode(text)).toBeUndefined();
  });

  it('is left as typed while incomplete', () => {
    expect(extractInviteCode('K7P')).toBe('K7P');
  });
});

it.each([
  ['survivor', 'New entries closed with the first week.'],
  ['pickem', 'This pool is full.'],
] as const)('explains why a %s pool under way takes no entries', (format, expected) => {
  expect(findInviteRefusal(buildPool({ format, areEntriesOpen: false }))).toBe(expected);
});
