import dayjs from 'dayjs';

const DEFAULT_KICKOFF_HOUR = 19;

/** The week on screen. `lastKickoff` is undefined while it has no games. */
export type ShownWeek = { week: number; isLastWeek: boolean; lastKickoff: string | undefined };

/** A new game joins the week's last one, or opens the next week once the schedule has run out. */
export function getGameDefaults({ week, isLastWeek, lastKickoff }: ShownWeek, now: number) {
  const tomorrowEvening = dayjs(now).add(1, 'day').hour(DEFAULT_KICKOFF_HOUR).startOf('hour');
  if (lastKickoff === undefined) return { week, kickoff: tomorrowEvening.toDate() };
  if (dayjs(lastKickoff).isAfter(now)) return { week, kickoff: new Date(lastKickoff) };
  if (!isLastWeek) return { week, kickoff: tomorrowEvening.toDate() };

  const weekLater = dayjs(lastKickoff).add(1, 'week');
  return {
    week: week + 1,
    kickoff: (weekLater.isAfter(now) ? weekLater : tomorrowEvening).toDate(),
  };
}
