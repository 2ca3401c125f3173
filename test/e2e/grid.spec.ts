import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getDigits, lockGridAndDrawDigits } from './support/grid';

const DIGITS = [...'0123456789'];

test('acceptance check 8: the draw gives each digit once and ends claiming', async ({
  commissioner,
  member,
  league,
  openApp,
}) => {
  const pool = await commissioner.createPool({ format: 'box', boxGameId: league.getGame('KC').id });
  await member.joinPool(pool);
  const memberPage = await openApp({ user: member, route: `/pools/${pool.id}` });
  for (const index of [1, 2, 3]) {
    await clickButton(memberPage, `Row ${index}, column ${index}: open`);
  }
  await expect(memberPage.getByRole('button', { name: /: Wen \(you\)/ })).toHaveCount(3);

  const commissionerPage = await openApp({ user: commissioner, route: `/pools/${pool.id}` });
  await lockGridAndDrawDigits(commissionerPage);

  for (const nickname of ['Bills', 'Chiefs']) {
    const digits = getDigits(memberPage, nickname);
    await expect(digits).toHaveCount(10);
    expect((await digits.allTextContents()).sort()).toEqual(DIGITS);
  }
  await expect(memberPage.getByRole('button', { name: /: unclaimed/, disabled: true })).toHaveCount(
    97,
  );
});
