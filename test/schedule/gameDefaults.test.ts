import { getGameDefaults } from '@/utils/admin/gameDefaults';

const getTime = (day: number, hour: number) => new Date(2030, 8, day, hour);

it.each([
  ['tomorrow evening in an empty schedule', undefined, true, 1, getTime(21, 19)],
  ['with the week’s last game while that is ahead', getTime(23, 13), true, 1, getTime(23, 13)],
  ['a week after the schedule’s last game', getTime(18, 13), true, 2, getTime(25, 13)],
  ['in the next week, but never in the past', getTime(2, 13), true, 2, getTime(21, 19)],
  ['in an earlier week that is on screen', getTime(18, 13), false, 1, getTime(21, 19)],
])('starts a new game %s', (_, lastKickoff, isLastWeek, week, kickoff) => {
  const shownWeek = { week: 1, isLastWeek, lastKickoff: lastKickoff?.toISOString() };

  expect(getGameDefaults(shownWeek, getTime(20, 12).getTime())).toEqual({ week, kickoff });
});
