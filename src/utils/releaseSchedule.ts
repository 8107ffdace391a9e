import type { Indicator } from '../services/api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { getCalendarDayOffset } from './formatTime';

export const IDLE_POLL_INTERVAL_MS = MINUTE_MS;
export const RELEASE_POLL_INTERVAL_MS = 5_000;
/** Values usually arrive within minutes; one that is later than this can take weeks. */
const RELEASE_POLL_DURATION_MS = 30 * MINUTE_MS;

type Schedule = Pick<Indicator, 'nextReleaseAt' | 'pendingReleaseAt'>;

export type Countdown =
  | { kind: 'days'; days: number }
  | { kind: 'hours'; hours: number; minutes: number }
  | { kind: 'minutes'; minutes: number };

export type ReleaseStatus =
  | { kind: 'upcoming'; releaseAt: number; countdown: Countdown }
  | { kind: 'awaitingValue'; releaseAt: number }
  | { kind: 'unscheduled' };

/**
 * Returns the time from `now` to a later `releaseAt`. The exact duration selects the kind. Days
 * are local calendar days; minutes round up, but never into the next kind.
 */
export function getCountdown(releaseAt: number, now: number): Countdown {
  const remainingMs = releaseAt - now;
  if (remainingMs >= DAY_MS) {
    // The 25-hour day at the end of daylight saving time can contain both instants.
    return { kind: 'days', days: Math.max(1, getCalendarDayOffset(releaseAt, now)) };
  }
  const remainingMinutes = Math.ceil(remainingMs / MINUTE_MS);
  if (remainingMs < HOUR_MS) return { kind: 'minutes', minutes: Math.min(remainingMinutes, 59) };
  const cappedMinutes = Math.min(remainingMinutes, 24 * 60 - 1);
  return { kind: 'hours', hours: Math.floor(cappedMinutes / 60), minutes: cappedMinutes % 60 };
}

/** Formats `D-2`, `6:15` or, through `formatMinutes`, the localised `45 min`. */
export function formatCountdown(
  countdown: Countdown,
  formatMinutes: (minutes: number) => string,
): string {
  switch (countdown.kind) {
    case 'days':
      return `D-${countdown.days}`;
    case 'hours':
      return `${countdown.hours}:${String(countdown.minutes).padStart(2, '0')}`;
    case 'minutes':
      return formatMinutes(countdown.minutes);
  }
}

/** A `nextReleaseAt` that has passed awaits its value even before the server reports it pending. */
export function getReleaseStatus(
  { nextReleaseAt, pendingReleaseAt }: Schedule,
  now: number,
): ReleaseStatus {
  if (pendingReleaseAt !== null) return { kind: 'awaitingValue', releaseAt: pendingReleaseAt };
  if (nextReleaseAt === null) return { kind: 'unscheduled' };
  if (nextReleaseAt <= now) return { kind: 'awaitingValue', releaseAt: nextReleaseAt };
  return {
    kind: 'upcoming',
    releaseAt: nextReleaseAt,
    countdown: getCountdown(nextReleaseAt, now),
  };
}

/** Returns the indicators of the earliest release after `now`, in their given order. */
export function selectNextIndicators(indicators: readonly Indicator[], now: number): Indicator[] {
  const futureTimes = indicators.flatMap(({ nextReleaseAt }) =>
    nextReleaseAt !== null && nextReleaseAt > now ? [nextReleaseAt] : [],
  );
  const earliestTime = Math.min(...futureTimes);
  return indicators.filter(({ nextReleaseAt }) => nextReleaseAt === earliestTime);
}

/** Returns the interval between calendar requests, which is short around a release. */
export function getPollInterval(schedules: readonly Schedule[], now: number): number {
  const isNearRelease = schedules
    .flatMap(({ nextReleaseAt, pendingReleaseAt }) => [nextReleaseAt, pendingReleaseAt])
    .some(
      (releaseAt) =>
        releaseAt !== null &&
        now >= releaseAt - IDLE_POLL_INTERVAL_MS &&
        now < releaseAt + RELEASE_POLL_DURATION_MS,
    );
  return isNearRelease ? RELEASE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}
