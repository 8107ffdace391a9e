import { act, screen, within } from '@testing-library/react-native';

import { buildAlert } from '../../test/fixtures/alerts';
import {
  buildHomeSources,
  buildIndicator,
  buildIndicators,
  buildReleaseRecords,
  createHomeApi,
} from '../../test/fixtures/home';
import { renderApp } from '../../test/renderApp';
import { darkPalette, lightPalette } from '../styles/tokens';

const RELEASES_PATH = '/v1/indicators/{code}/releases';
const CPI_CARD = { name: /^Consumer prices \(CPI\)/ };

async function renderExpandedCard(api = createHomeApi()) {
  const app = await renderApp({ api });
  await app.user.press(await screen.findByRole('button', CPI_CARD));
  return app;
}

test('a card states its value, stars and average move', async () => {
  await renderApp({ api: createHomeApi() });

  expect(await screen.findByRole('button', CPI_CARD)).toHaveAccessibleName(
    /Latest 2\.9%, 5 of 5 stars, Avg BTC move 0\.81%$/,
  );
});

test('an indicator without a schedule or history invents no figure', async () => {
  const indicators = [
    buildIndicator({ nextReleaseAt: null, latestValue: null, impactScore: null, stars: null }),
  ];

  await renderApp({ api: createHomeApi({ indicators }) });

  expect(await screen.findByRole('button', CPI_CARD)).toHaveAccessibleName(
    'Consumer prices (CPI), Not scheduled, Latest —, BTC move not measured yet',
  );
  expect(screen.queryByText('Next up')).toBeNull();
});

test('lists the first five cards in the server’s order until "Show all 15"', async () => {
  const indicators = buildIndicators();
  const testIds = indicators.map(({ code }) => `indicator-${code}`);
  const listTestIds = () => screen.getAllByTestId(/^indicator-/).map(({ props }) => props.testID);
  const { user } = await renderApp({ api: createHomeApi({ indicators }) });
  const showAllButton = await screen.findByRole('button', { name: 'Show all 15' });
  expect(listTestIds()).toEqual(testIds.slice(0, 5));

  await user.press(showAllButton);

  expect(listTestIds()).toEqual(testIds);
});

test('acceptance check 10: an expanded card has 12 rows of three BTC changes and no verdict', async () => {
  await renderExpandedCard();

  const rows = await screen.findAllByTestId('release-row');

  expect(rows).toHaveLength(12);
  for (const row of rows) expect(row).toHaveTextContent(/2\.9%↑ 0\.42%↓ 0\.60%↑ 0\.95%$/);
  expect(screen.queryByText(/consensus|forecast|expected|\bbeat|\bmiss/i)).toBeNull();
});

test('a released value is never coloured', async () => {
  const items = buildReleaseRecords({ value: '-0.1' });
  await renderExpandedCard(createHomeApi().on('GET', RELEASES_PATH, { items, nextCursor: null }));

  const values = [await screen.findByText('-0.1%'), ...screen.getAllByText('2.9%')];

  for (const { props } of values) {
    expect([darkPalette.text, lightPalette.text]).toContain(props.style[0].color);
  }
});

test('a tapped row draws BTC’s path around that release', async () => {
  const { user } = await renderExpandedCard();

  await user.press(await screen.findByRole('button', { name: /^Aug 12, 2025/ }));

  expect(screen.getByRole('img', { name: /^BTC’s price/ })).toHaveAccessibleName(
    /Aug 12, 2025\. 60 minutes before: Up 0\.42%\. 60 minutes after: Down 0\.60%/,
  );
});

test('a release without BTC prices shows dashes and no chart', async () => {
  const items = buildReleaseRecords({
    btcPre60Pct: null,
    btcPost60Pct: null,
    btcDayClosePct: null,
    btcPath: [],
  });
  await renderExpandedCard(createHomeApi().on('GET', RELEASES_PATH, { items, nextCursor: null }));

  const [newestRow] = await screen.findAllByTestId('release-row');

  expect(newestRow).toHaveTextContent(/2\.9%———$/);
  expect(screen.getByText('There is no BTC price data around this release.')).toBeOnTheScreen();
});

test('a failed request for past releases can be retried', async () => {
  const { api, user } = await renderExpandedCard(createHomeApi().fail('GET', RELEASES_PATH));
  await screen.findByText('Couldn’t load past releases.');

  api.on('GET', RELEASES_PATH, { items: buildReleaseRecords(), nextCursor: null });
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findAllByTestId('release-row')).toHaveLength(12);
});

test('the bell opens the alert sheet and then shows that the alert is on', async () => {
  const { user } = await renderApp({ api: createHomeApi() });

  await user.press(await screen.findByRole('button', { name: /^Alerts for Consumer.*off$/ }));
  await user.press(screen.getByRole('checkbox', { name: /^15 min before/ }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByRole('button', { name: /^Alerts for Consumer.*on$/ }),
  ).toBeOnTheScreen();
});

test('"Next up" expands the card of the next release', async () => {
  const { user } = await renderApp({ api: createHomeApi() });

  await user.press(await screen.findByRole('button', { name: /^Next up/ }));

  expect(await screen.findAllByTestId('release-row')).toHaveLength(12);
});

test('a tapped notification expands its card, even beyond the first five', async () => {
  const api = createHomeApi({ indicators: buildIndicators() });
  const { pushSystem } = await renderApp({ api, path: '/settings' });

  act(() => pushSystem.tapNotification(buildAlert({ symbol: null, indicatorCode: 'gdp' })));

  expect(await screen.findByRole('button', { name: /^GDP growth/ })).toBeExpanded();
});

test('a link to an unknown indicator opens the calendar unchanged', async () => {
  await renderApp({ api: createHomeApi(), path: '/?indicatorCode=unknown' });

  expect(await screen.findByRole('button', CPI_CARD)).toBeCollapsed();
});

test('a stale calendar source is named in the section', async () => {
  await renderApp({ api: createHomeApi().on('GET', '/v1/sources', buildHomeSources('calendar')) });

  const calendar = within(screen.getByTestId('calendar'));

  expect(await calendar.findByText(/^No update from Example calendar since/)).toBeOnTheScreen();
});
