import { screen } from 'expo-router/testing-library';

import type { Pool } from '@/services/api/models';

import { pressButton, pressControl } from '../support/controls';
import { openPoolRoute } from '../support/openPoolRoute';

async function openSettings(fields: Partial<Pool> = {}, scheduleWeeks = [1, 2, 3]) {
  const { server } = await openPoolRoute('admin/settings', {
    pool: { leagueId: null, season: null, ...fields },
    arrange: (fakeServer, pool) => {
      for (const week of scheduleWeeks) fakeServer.schedule.addGame({ week });
      fakeServer.on('patch', '/pools/{poolId}', () => pool);
    },
  });
  return async function saveChanges() {
    await pressButton('Save changes');
    const { isConfirmed, ...changes } = server.getRequests('patch', '/pools/pool-1')[0]!.body;
    return changes;
  };
}

async function chooseWeek(title: string, label: string) {
  await pressButton(title);
  await pressControl('radio', label);
}

it('saves a later first week', async () => {
  const saveChanges = await openSettings();
  await chooseWeek('First week', 'Week 2');
  expect(await saveChanges()).toEqual({ startWeek: 2 });
});

it('fixes the end at the schedule’s last week', async () => {
  const saveChanges = await openSettings();
  await chooseWeek('Last week', 'Week 3');
  expect(await saveChanges()).toEqual({ endWeek: 3, isEndWeekOpen: false });
});

it('reopens a fixed end', async () => {
  const saveChanges = await openSettings({ endWeek: 2, isEndWeekOpen: false });
  await chooseWeek('Last week', 'End of schedule');
  expect(await saveChanges()).toEqual({ endWeek: null });
});

it('reopens the end when the first week passes it', async () => {
  await openSettings({ endWeek: 2, isEndWeekOpen: false });
  await chooseWeek('First week', 'Week 3');
  expect(screen.getByRole('button', { name: 'Last week' })).toHaveTextContent(/End of schedule/);
});

it('sets the first week before any game is added', async () => {
  const saveChanges = await openSettings({ weeks: [], startWeek: null, endWeek: null }, []);
  await chooseWeek('First week', 'Week 6');
  expect(await saveChanges()).toEqual({ startWeek: 6 });
});
