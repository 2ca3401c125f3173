import type { Page } from '@playwright/test';

import { clickButton, clickButtons, closeSheet } from './support/controls';
import { expect, test } from './support/fixtures';
import { getDigits, lockGridAndDrawDigits } from './support/grid';
import { DEFAULT_GAMES, type League } from './support/League';
import { getSavedStatus, getTeamButton } from './support/picks';
import type { Server } from './support/Server';
import type { User } from './support/User';

const PLAYER = { team: 'KC', player_name: 'Sam Ivers', position: 'WR' };

function pickChiefs(page: Page) {
  return getTeamButton(page, 'Chiefs').click();
}

async function pickChiefsByMargin(page: Page) {
  await pickChiefs(page);
  await clickButton(page, 'Save pick');
}

function pickPlayer(page: Page) {
  return page.getByRole('checkbox', { name: PLAYER.player_name }).click();
}

const PICK_FORMATS = [
  { label: "Pick'em", makePick: pickChiefs, expectedPoints: 1 },
  { label: 'High 5', makePick: pickChiefs, expectedPoints: 1 },
  { label: 'Best Bet', makePick: pickChiefs, expectedPoints: 1 },
  { label: 'Confidence', makePick: pickChiefs, expectedPoints: 4 },
  { label: 'Margin', makePick: pickChiefsByMargin, expectedPoints: 17 },
  { label: 'Survivor', makePick: pickChiefs, expectedPoints: 1, heading: 'Sole survivor' },
  { label: 'Touchdown Calls', makePick: pickPlayer, expectedPoints: 1 },
];

async function createPoolWithDefaults(page: Page, commissioner: User, formatLabel: string) {
  await page
    .getByRole('radio', { name: formatLabel.replace(/'.*/, '') })
    .first()
    .click();
  await clickButtons(page, 'Next', 'Next', 'Create pool');
  await closeSheet(page);
  return (await commissioner.get('/pools')).items[0];
}

/** Every away team wins 27–10. */
async function finishAllGames(server: Server, league: League) {
  const games = DEFAULT_GAMES.map(({ awayTeam, week }) => league.getGame(awayTeam, week));
  await server.setTime(games.at(-1)!.kickoff);
  for (const game of games) await league.finishGame(game, { awayScore: 27, homeScore: 10 });
  const { externalId } = league.getGame(PLAYER.team);
  await league.importFile('touchdowns', [{ external_id: externalId, ...PLAYER }]);
}

for (const { label, makePick, expectedPoints, heading = 'Final standings' } of PICK_FORMATS) {
  test(`runs a ${label} pool from its defaults to the final standings`, async ({
    commissioner,
    member,
    league,
    server,
    openApp,
  }) => {
    await league.importFile('players', [PLAYER]);
    const commissionerPage = await openApp({ user: commissioner, route: '/create' });
    const pool = await createPoolWithDefaults(commissionerPage, commissioner, label);
    const page = await openApp({ user: member, route: `/join/${pool.inviteCode}` });
    await clickButton(page, 'Join pool');
    await makePick(page);
    await expect(getSavedStatus(page)).toBeVisible();

    await finishAllGames(server, league);

    await page.getByRole('tab', { name: 'Standings' }).click();
    await expect(page.getByText(heading)).toBeVisible();
    const [leader] = (await member.get(`/pools/${pool.id}/standings`)).items;
    expect(leader).toMatchObject({ entryName: 'Wen', points: expectedPoints });
  });
}

test('runs a Box pool from its defaults to the final standings', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const commissionerPage = await openApp({ user: commissioner, route: '/create' });
  const pool = await createPoolWithDefaults(commissionerPage, commissioner, 'Box');
  const page = await openApp({ user: member, route: `/join/${pool.inviteCode}` });
  await clickButton(page, 'Join pool');
  await clickButton(page, 'Row 1, column 1');
  await expect(page.getByRole('button', { name: /Wen \(you\)/ })).toHaveCount(1);
  await lockGridAndDrawDigits(commissionerPage);
  await expect(getDigits(page, 'Bills')).toHaveCount(10);
  const { rowDigits, colDigits } = await member.get(`/pools/${pool.id}/box`);

  await league.updateGame(league.getGame('KC'), {
    home_q1: rowDigits[0],
    away_q1: colDigits[0],
    home_score: 31,
    away_score: 20,
  });

  await page.getByRole('tab', { name: 'Standings' }).click();
  await expect(page.getByText('Final standings')).toBeVisible();
  const [leader] = (await member.get(`/pools/${pool.id}/standings`)).items;
  expect(leader).toMatchObject({ entryName: 'Wen', points: 1 });
});
