import { combineEdits, findNextEdit, listDisplayedPicks } from '@/utils/picks/pendingEdits';

import { buildPicks, buildTeamPick, buildWeekEdit } from './weekFixtures';

describe('combineEdits', () => {
  it("keeps an earlier Pick'em edit that the later one was made without", () => {
    const edit = combineEdits(
      buildWeekEdit('pickem', [], buildPicks('KC')),
      buildWeekEdit('pickem', [], buildPicks('PHI')),
    );
    expect(listDisplayedPicks([], edit).map(({ team }) => team)).toEqual(['KC', 'PHI']);
  });

  it('lets a later single pick replace an earlier one', () => {
    const edit = combineEdits(
      buildWeekEdit('bestbet', [], buildPicks('KC')),
      buildWeekEdit('bestbet', [], buildPicks('PHI')),
    );
    expect(listDisplayedPicks([], edit).map(({ team }) => team)).toEqual(['PHI']);
  });
});

it('displays an unchanged pick with its score while another is pending', () => {
  const saved = [buildTeamPick('KC', { points: 1, outcome: 'win' })];
  const edit = buildWeekEdit('high5', saved, [...saved, buildTeamPick('PHI')]);
  expect(listDisplayedPicks(saved, edit)).toMatchObject([
    { team: 'KC', points: 1, isPending: false },
    { team: 'PHI', points: null, isPending: true },
  ]);
});

describe('findNextEdit', () => {
  const pickChiefs = buildWeekEdit('survivor', [], buildPicks('KC'));

  it('returns the oldest edit of independent ones', () => {
    const pickEagles = buildWeekEdit('survivor', [], buildPicks('PHI'));
    expect(findNextEdit([pickChiefs, pickEagles], 'entry-1')).toBe(pickChiefs);
  });

  it('returns the edit that frees a Survivor team before the one that picks it', () => {
    const freeChiefs = buildWeekEdit('survivor', buildPicks('KC'), buildPicks('PHI'));
    expect(findNextEdit([pickChiefs, freeChiefs], 'entry-1')).toBe(freeChiefs);
  });

  it('returns the oldest of two edits that depend on each other', () => {
    const edits = [
      buildWeekEdit('survivor', buildPicks('KC'), buildPicks('PHI')),
      buildWeekEdit('survivor', buildPicks('PHI'), buildPicks('KC')),
    ];
    expect(findNextEdit(edits, 'entry-1')).toBe(edits[0]);
  });
});
