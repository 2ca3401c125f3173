import { listOverwrittenSelections, mergeEdit } from '@/utils/picks/mergeEdit';
import { combineEdits } from '@/utils/picks/pendingEdits';
import type { Selection } from '@/utils/picks/types';

import { buildPicks, buildRanking, buildTeamPick, buildWeekEdit, getWeights } from './weekFixtures';

function listNames(selections: Selection[]): string[] {
  return selections.map(({ team, playerName }) => playerName ?? team).sort();
}

function buildCalls(...playerNames: string[]) {
  return playerNames.map((playerName) => buildTeamPick('KC', { playerName }));
}

describe('mergeEdit', () => {
  it('does not restore a pick that another device removed', () => {
    const edit = buildWeekEdit('high5', buildPicks('KC', 'PHI'), buildPicks('KC', 'PHI', 'SF'));
    const saved = { picks: buildPicks('KC', 'MIN', 'GB', 'MIA'), pickLimit: 5 };
    expect(listNames(mergeEdit(saved, edit))).toEqual(['GB', 'KC', 'MIA', 'MIN', 'SF']);
  });

  it('gives the last slot to a pick that was on screen, ahead of an unseen one', () => {
    const edit = buildWeekEdit('high5', buildPicks('KC'), buildPicks('KC', 'SF'));
    const saved = { picks: buildPicks('PHI', 'KC'), pickLimit: 2 };
    expect(listNames(mergeEdit(saved, edit))).toEqual(['KC', 'SF']);
  });

  it("keeps another device's order when the edit changes only a team", () => {
    const before = buildRanking({ KC: 3, PHI: 2, SF: 1 });
    const edit = buildWeekEdit('confidence', before, buildRanking({ KC: 3, PHI: 2, SEA: 1 }));
    const saved = { picks: buildRanking({ PHI: 3, KC: 2, SF: 1 }), pickLimit: 3 };
    expect(getWeights(mergeEdit(saved, edit))).toEqual({ PHI: 3, KC: 2, SEA: 1 });
  });

  it("keeps another device's Touchdown Call in the edited game", () => {
    const edit = buildWeekEdit('tdcalls', buildCalls('Al Reed'), buildCalls('Bo Vance'));
    const saved = { picks: buildCalls('Al Reed', 'Cy Ames'), pickLimit: 3 };
    expect(listNames(mergeEdit(saved, edit))).toEqual(['Bo Vance', 'Cy Ames']);
  });
});

describe('listOverwrittenSelections', () => {
  it.each([
    ['pickem', ['BUF', 'PHI'], 6, ['BUF']],
    ['survivor', ['PHI'], 1, ['PHI']],
    ['high5', ['PHI', 'SF', 'MIN', 'GB', 'MIA'], 5, ['MIA']],
  ] as const)("lists another device's %s pick", (format, savedTeams, pickLimit, expectedTeams) => {
    const edit = buildWeekEdit(format, [], buildPicks('KC'));
    const saved = { picks: buildPicks(...savedTeams), pickLimit };
    expect(listNames(listOverwrittenSelections(saved, edit))).toEqual(expectedTeams);
  });

  it('omits a pick that an earlier tap of the same edit made', () => {
    const edit = combineEdits(
      buildWeekEdit('survivor', [], buildPicks('KC')),
      buildWeekEdit('survivor', buildPicks('KC'), buildPicks('PHI')),
    );
    expect(listOverwrittenSelections({ picks: buildPicks('KC'), pickLimit: 1 }, edit)).toEqual([]);
  });

  it('omits a pick that only changes its weight', () => {
    const edit = buildWeekEdit('confidence', [], buildRanking({ KC: 2 }));
    const saved = { picks: buildRanking({ PHI: 2 }), pickLimit: 2 };
    expect(listOverwrittenSelections(saved, edit)).toEqual([]);
  });
});
