import { buildIndicator } from '../../test/fixtures/home';
import { setTimeZone } from '../../test/timeZone';
import {
  formatCountdown,
  getCountdown,
  getPollInterval,
  getReleaseStatus,
  IDLE_POLL_INTERVAL_MS,
  RELEASE_POLL_INTERVAL_MS,
  selectNextIndicators,
} from './releaseSchedule';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const NOW = Date.parse('2026-06-10T12:00-04:00');

setTimeZone('America/New_York');

function formatTimeLeft(releaseAt: number, now: number) {
  return formatCountdown(getCountdown(releaseAt, now), (minutes) => `${minutes} min`);
}

test.each([
  ['1 ms', 1, '1 min'],
  ['exactly 1 minute', MINUTE, '1 min'],
  ['just over 1 minute', MINUTE + 1, '2 min'],
  ['exactly 45 minutes', 45 * MINUTE, '45 min'],
  ['just under 1 hour', HOUR - 1, '59 min'],
  ['exactly 1 hour', HOUR, '1:00'],
  ['just over 1 hour', HOUR + 1, '1:01'],
  ['just under 2 hours', 2 * HOUR - 1, '2:00'],
  ['just under 24 hours', 24 * HOUR - 1, '23:59'],
  ['exactly 24 hours', 24 * HOUR, 'D-1'],
  ['until just before the second local midnight', 36 * HOUR - 1, 'D-1'],
  ['until the second local midnight', 36 * HOUR, 'D-2'],
  ['30 days', 30 * 24 * HOUR, 'D-30'],
])('a countdown of %s', (_name, remainingMs, expected) => {
  expect(formatTimeLeft(NOW + remainingMs, NOW)).toBe(expected);
});

describe('when daylight saving time starts', () => {
  test.each([
    ['the same time tomorrow is 23 hours away', '03-07T08:30-05:00', '03-08T08:30-04:00', '23:00'],
    ['the skipped hour does not count', '03-08T01:30-05:00', '03-08T03:15-04:00', '45 min'],
    ['the 23-hour day counts as a day', '03-07T23:30-05:00', '03-09T00:30-04:00', 'D-2'],
  ])('%s', (_name, now, releaseAt, expected) => {
    expect(formatTimeLeft(Date.parse(`2026-${releaseAt}`), Date.parse(`2026-${now}`))).toBe(
      expected,
    );
  });
});

describe('when daylight saving time ends', () => {
  test.each([
    ['the repeated hour counts', '11-01T01:30-04:00', '11-01T01:45-05:00', '1:15'],
    ['24 hours within the 25-hour day is D-1', '11-01T00:15-04:00', '11-01T23:30-05:00', 'D-1'],
    ['the 25-hour day counts as one day', '10-31T00:10-04:00', '11-02T23:50-05:00', 'D-2'],
  ])('%s', (_name, now, releaseAt, expected) => {
    expect(formatTimeLeft(Date.parse(`2026-${releaseAt}`), Date.parse(`2026-${now}`))).toBe(
      expected,
    );
  });
});

test.each([
  ['1 ms before its release', NOW + 1, null, 'upcoming'],
  ['at its release', NOW, null, 'awaitingValue'],
  ['with a pending and a coming release', NOW + HOUR, NOW - HOUR, 'awaitingValue'],
  ['without a release', null, null, 'unscheduled'],
])('the status of an indicator %s', (_name, nextReleaseAt, pendingReleaseAt, expectedKind) => {
  expect(getReleaseStatus({ nextReleaseAt, pendingReleaseAt }, NOW).kind).toBe(expectedKind);
});

test('the next indicators are those of the earliest future release', () => {
  const indicators = [
    buildIndicator({ code: 'fomc', nextReleaseAt: NOW + 2 * HOUR }),
    buildIndicator({ code: 'cpi', nextReleaseAt: NOW + HOUR }),
    buildIndicator({ code: 'ppi', nextReleaseAt: NOW }),
    buildIndicator({ code: 'gdp', nextReleaseAt: null }),
    buildIndicator({ code: 'coreCpi', nextReleaseAt: NOW + HOUR }),
  ];

  expect(selectNextIndicators(indicators, NOW).map(({ code }) => code)).toEqual(['cpi', 'coreCpi']);
});

test('no indicator is next when none is scheduled', () => {
  expect(selectNextIndicators([buildIndicator({ nextReleaseAt: null })], NOW)).toEqual([]);
});

test.each([
  ['long before a release', NOW + HOUR, null, IDLE_POLL_INTERVAL_MS],
  ['in the last minute before a release', NOW + MINUTE, null, RELEASE_POLL_INTERVAL_MS],
  ['while a value is pending', null, NOW - MINUTE, RELEASE_POLL_INTERVAL_MS],
  ['while a value is long overdue', null, NOW - HOUR, IDLE_POLL_INTERVAL_MS],
])('the poll interval %s', (_name, nextReleaseAt, pendingReleaseAt, expected) => {
  expect(getPollInterval([{ nextReleaseAt, pendingReleaseAt }], NOW)).toBe(expected);
});
