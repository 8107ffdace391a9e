import { act, screen, within } from '@testing-library/react-native';

import { buildIndicator, createHomeApi } from '../../test/fixtures/home';
import { renderApp } from '../../test/renderApp';

const MINUTE_MS = 60_000;
const NOW = Date.UTC(2026, 9, 21, 11, 45);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

test('acceptance check 8: an indicator releasing in 45 minutes shows "45 min"', async () => {
  const indicators = [buildIndicator({ nextReleaseAt: NOW + 45 * MINUTE_MS })];

  await renderApp({ api: createHomeApi({ indicators }) });

  expect(within(await screen.findByTestId('indicator-cpi')).getByText('45 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Next up, .*in 45 min$/ })).toBeOnTheScreen();
});

test('at the release, the card awaits the value and then shows it without a refresh', async () => {
  const releaseAt = NOW + MINUTE_MS;
  const api = createHomeApi({ indicators: [buildIndicator({ nextReleaseAt: releaseAt })] });
  await renderApp({ api });
  await screen.findByText('1 min');

  await advanceTime(MINUTE_MS);
  expect(screen.getByText('Released – awaiting value')).toBeOnTheScreen();
  expect(screen.queryByText('2.9%')).toBeNull();

  const published = buildIndicator({ latestValue: '3.1', latestReleasedAt: releaseAt });
  api.on('GET', '/v1/indicators', { items: [published], nextCursor: null });
  await advanceTime(5_000);

  expect(await screen.findByText('3.1%')).toBeOnTheScreen();
  expect(screen.queryByText('Released – awaiting value')).toBeNull();
});

test('a card that a link expanded can be collapsed', async () => {
  const { user } = await renderApp({ api: createHomeApi(), path: '/?indicatorCode=cpi' });
  const cardQuery = { name: /^Consumer prices/ };
  expect(await screen.findByRole('button', cardQuery)).toBeExpanded();
  await advanceTime(1_000);

  await user.press(screen.getByRole('button', cardQuery));

  expect(screen.getByRole('button', cardQuery)).toBeCollapsed();
});
