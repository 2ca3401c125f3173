import { resolveConflict } from '@/utils/picks/conflicts';
import type { PendingEdit, SavedPick } from '@/utils/picks/types';

import {
  buildPicks,
  buildRanking,
  buildTeamPick,
  buildWeek,
  buildWeekEdit,
  getGameId,
  getWeights,
} from './weekFixtures';

function resolveEdit(
  edit: PendingEdit,
  picks: SavedPick[],
  pickLimit: number,
  lockedTeams: string[] = [],
) {
  const refusedGameIds = lockedTeams.map(getGameId);
  const games = buildWeek(6).map((game) => ({
    ...game,
    isLocked: refusedGameIds.includes(game.id),
  }));
  const resolution = resolveConflict(edit, {
    saved: { picks, pickLimit },
    games,
    refusedGameIds,
    message: 'Refused',
  });
  return {
    ...resolution,
    teams: resolution.edit?.selections.map(({ team }) => team).sort(),
    rejectedTeams: resolution.rejections.map(({ selection }) => selection.team),
  };
}

describe("a Pick'em conflict", () => {
  it("keeps another device's picks on other games", () => {
    const edit = buildWeekEdit('pickem', buildPicks('PHI'), buildPicks('PHI', 'KC'));
    expect(resolveEdit(edit, buildPicks('DAL', 'SF'), 6).teams).toEqual(['DAL', 'KC', 'SF']);
  });

  it("overrides another device's pick on the edited game", () => {
    const edit = buildWeekEdit('pickem', [], buildPicks('KC'));
    expect(resolveEdit(edit, buildPicks('BUF'), 6).teams).toEqual(['KC']);
  });

  it('rejects only the edit on the locked game', () => {
    const edit = buildWeekEdit('pickem', buildPicks('BUF'), buildPicks('KC', 'PHI', 'SF'));
    expect(resolveEdit(edit, buildPicks('BUF'), 6, ['KC'])).toMatchObject({
      teams: ['BUF', 'PHI', 'SF'],
      rejections: [{ selection: { team: 'KC' }, reason: 'Picks are locked' }],
    });
  });

  it('does not reject a locked pick that an earlier request saved', () => {
    const edit = buildWeekEdit('pickem', [], buildPicks('KC', 'PHI'));
    expect(resolveEdit(edit, buildPicks('KC'), 6, ['KC'])).toMatchObject({
      teams: ['KC', 'PHI'],
      rejections: [],
    });
  });

  it('gives a postponement as the reason', () => {
    const games = buildWeek().map((game) => ({ ...game, status: 'postponed' as const }));
    const { rejections } = resolveConflict(buildWeekEdit('pickem', [], buildPicks('KC')), {
      saved: { picks: [], pickLimit: 4 },
      games,
      refusedGameIds: [getGameId('KC')],
      message: 'Refused',
    });
    expect(rejections).toMatchObject([{ reason: 'This game was postponed' }]);
  });
});

describe('a single-pick conflict', () => {
  const move = buildWeekEdit('survivor', buildPicks('PHI'), buildPicks('KC'));

  it("replaces another device's open pick", () => {
    expect(resolveEdit(move, buildPicks('SF'), 1).teams).toEqual(['KC']);
  });

  it('keeps the saved pick when the new game has locked', () => {
    expect(resolveEdit(move, buildPicks('PHI'), 1, ['KC'])).toMatchObject({
      edit: undefined,
      rejectedTeams: ['KC'],
    });
  });

  it('rejects the new pick when the saved one has locked', () => {
    expect(resolveEdit(move, buildPicks('PHI'), 1, ['PHI'])).toMatchObject({
      edit: undefined,
      rejections: [
        { selection: { team: 'KC' }, reason: 'An earlier pick locked first, and it stays' },
      ],
    });
  });

  it('lists the refused removal of a locked pick', () => {
    const removal = buildWeekEdit('survivor', buildPicks('PHI'), []);
    expect(resolveEdit(removal, buildPicks('PHI'), 1, ['PHI']).rejections).toMatchObject([
      { selection: { team: 'PHI' }, isRemoval: true },
    ]);
  });

  it('reapplies the removal of an open pick', () => {
    const removal = buildWeekEdit('survivor', buildPicks('PHI'), []);
    expect(resolveEdit(removal, buildPicks('DAL'), 1).teams).toEqual([]);
  });
});

describe('a High 5 conflict', () => {
  const saved = buildPicks('KC', 'PHI', 'SF', 'MIN', 'GB');
  const exchange = buildWeekEdit('high5', saved, buildPicks('DAL', 'SF', 'MIN', 'GB', 'MIA'));

  it("keeps another device's picks on other games", () => {
    const edit = buildWeekEdit('high5', [], buildPicks('KC'));
    expect(resolveEdit(edit, buildPicks('PHI', 'SF'), 5).teams).toEqual(['KC', 'PHI', 'SF']);
  });

  it("keeps another device's change to a game that the edit left alone", () => {
    const edit = buildWeekEdit('high5', buildPicks('PHI'), buildPicks('PHI', 'KC'));
    expect(resolveEdit(edit, buildPicks('DAL'), 5).teams).toEqual(['DAL', 'KC']);
  });

  it("takes the slot of another device's last pick when all five are filled", () => {
    const edit = buildWeekEdit('high5', [], buildPicks('MIA'));
    expect(resolveEdit(edit, saved, 5).teams).toEqual(['KC', 'MIA', 'MIN', 'PHI', 'SF']);
  });

  it('restores the pick that a refused one was to replace', () => {
    expect(resolveEdit(exchange, saved, 5, ['MIA'])).toMatchObject({
      teams: ['DAL', 'GB', 'KC', 'MIN', 'SF'],
      rejectedTeams: ['MIA'],
    });
  });

  it('drops the new pick when the removed one has locked', () => {
    expect(resolveEdit(exchange, saved, 5, ['KC'])).toMatchObject({
      teams: ['DAL', 'GB', 'KC', 'MIN', 'SF'],
      rejectedTeams: ['MIA'],
    });
  });

  it('keeps the new pick when a slot is free beside the locked one', () => {
    const edit = buildWeekEdit('high5', buildPicks('KC'), buildPicks('PHI'));
    expect(resolveEdit(edit, buildPicks('KC'), 5, ['KC'])).toMatchObject({
      teams: ['KC', 'PHI'],
      rejections: [{ selection: { team: 'KC' }, isRemoval: true }],
    });
  });
});

describe('a Confidence conflict', () => {
  it('gives 4, 2 and 1 to the others when the first game locked at weight 3', () => {
    const saved = buildRanking({ PHI: 4, KC: 3, SF: 2, MIN: 1 });
    const edit = buildWeekEdit('confidence', saved, buildRanking({ MIN: 4, SF: 3, KC: 2, PHI: 1 }));
    const resolution = resolveEdit(edit, saved, 4, ['KC']);
    expect(getWeights(resolution.edit!.selections)).toEqual({ MIN: 4, KC: 3, SF: 2, PHI: 1 });
    expect(resolution.rejectedTeams).toEqual(['KC']);
  });

  it('gives 4, 3 and 2 to the others when the first game locked with no pick', () => {
    const edit = buildWeekEdit('confidence', [], buildRanking({ KC: 4, PHI: 3, SF: 2, MIN: 1 }));
    expect(getWeights(resolveEdit(edit, [], 4, ['KC']).edit!.selections)).toEqual({
      PHI: 4,
      SF: 3,
      MIN: 2,
    });
  });

  it('makes room for an automatic pick without listing a rejection', () => {
    const edit = buildWeekEdit('confidence', [], buildRanking({ PHI: 1 }));
    const resolution = resolveEdit(edit, buildRanking({ KC: 1 }), 4, ['KC']);
    expect(getWeights(resolution.edit!.selections)).toEqual({ PHI: 4, KC: 1 });
    expect(resolution.rejections).toEqual([]);
  });

  it("keeps another device's ranking around the edited game", () => {
    const edit = buildWeekEdit('confidence', [], buildRanking({ SF: 4 }));
    const resolution = resolveEdit(edit, buildRanking({ KC: 4, PHI: 3, SF: 2, MIN: 1 }), 4);
    expect(getWeights(resolution.edit!.selections)).toEqual({ SF: 4, PHI: 3, KC: 2, MIN: 1 });
  });

  it('marks a game as edited when only the lock changed its weight', () => {
    const before = buildRanking({ SF: 1 });
    const edit = buildWeekEdit('confidence', before, buildRanking({ KC: 4, SF: 1 }));
    expect(resolveEdit(edit, before, 4, ['KC']).edit!.games).toMatchObject([
      { id: getGameId('SF') },
    ]);
  });

  it('leaves the weights alone when nothing has locked', () => {
    const edit = buildWeekEdit('confidence', [], buildRanking({ SF: 2 }));
    expect(getWeights(resolveEdit(edit, [], 4).edit!.selections)).toEqual({ SF: 2 });
  });
});

it('restores only the player that a refused Touchdown Call was to replace', () => {
  const [first, second] = ['Al Reed', 'Bo Vance'].map((playerName) =>
    buildTeamPick('PHI', { playerName }),
  );
  const added = [
    buildTeamPick('KC', { playerName: 'Cy Ames' }),
    buildTeamPick('SF', { playerName: 'Di Orr' }),
  ];
  const edit = buildWeekEdit('tdcalls', [first!, second!], [first!, ...added]);
  const { selections } = resolveEdit(edit, [first!, second!], 3, ['KC']).edit!;
  expect(selections.map(({ playerName }) => playerName)).toEqual(['Al Reed', 'Di Orr', 'Bo Vance']);
});
