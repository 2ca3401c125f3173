import dayjs from 'dayjs';

/** An ISO 8601 string, epoch milliseconds or a Date. Output is in the device's time zone. */
export type Instant = string | number | Date;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function getDayOffset(instant: Instant, now: Instant): number {
  return dayjs(instant).startOf('day').diff(dayjs(now).startOf('day'), 'day');
}

/** "4:25 PM" */
export function formatTime(instant: Instant): string {
  return dayjs(instant).format('h:mm A');
}

/** "12:59:58 PM", for a record that may be compared with a lock. */
export function formatExactTime(instant: Instant): string {
  return dayjs(instant).format('h:mm:ss A');
}

/** "Nov 5", or "Nov 5, 2025" outside the year of `now`. */
export function formatDate(instant: Instant, now: Instant): string {
  return dayjs(instant).format(dayjs(instant).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

function formatDateTime(instant: Instant, now: Instant): string {
  return `${formatDate(instant, now)}, ${formatTime(instant)}`;
}

/** "4:25 PM" on the day of `now`, otherwise "Nov 5, 4:25 PM". */
export function formatPastTime(instant: Instant, now: Instant): string {
  return getDayOffset(instant, now) === 0 ? formatTime(instant) : formatDateTime(instant, now);
}

/** "TODAY", "TOMORROW", "YESTERDAY" or "THURSDAY, NOV 5". */
export function formatDayHeading(instant: Instant, now: Instant): string {
  const heading =
    RELATIVE_DAY_NAMES[getDayOffset(instant, now)] ?? dayjs(instant).format('dddd, MMM D');
  return heading.toUpperCase();
}

/** "Today 4:25 PM", "Thu 8:15 PM" in the next six days, otherwise "Nov 5, 8:15 PM". */
export function formatKickoff(instant: Instant, now: Instant): string {
  const dayOffset = getDayOffset(instant, now);
  if (dayOffset === 0) {
    return `Today ${formatTime(instant)}`;
  }
  if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) {
    return `${dayjs(instant).format('ddd')} ${formatTime(instant)}`;
  }
  return formatDateTime(instant, now);
}

/** "3 d 4 h", "2 h 41 min", "41 min" or "under 1 min". Rounds down, so it never overstates. */
export function formatCountdown(deadline: Instant, now: Instant): string {
  const totalMinutes = dayjs(deadline).diff(now, 'minute');
  if (totalMinutes < 1) {
    return 'under 1 min';
  }
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts = [
    days > 0 && `${days} d`,
    hours > 0 && `${hours} h`,
    days === 0 && minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** "Just now", "5 min ago", "3 h ago", then the date after 24 hours. */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  const minutes = dayjs(now).diff(instant, 'minute');
  if (minutes < 1) {
    return 'Just now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min ago`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  }
  return formatDate(instant, now);
}
