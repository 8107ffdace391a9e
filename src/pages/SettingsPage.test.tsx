import { screen, waitFor } from '@testing-library/react-native';

import { setAppState, setOnline } from '../../test/device';
import { FakeAlertApi } from '../../test/fakes/FakeAlertApi';
import { buildAlert, buildAlertConditions } from '../../test/fixtures/alerts';
import { buildTicker } from '../../test/fixtures/markets';
import { buildSourceList, buildSourceStatus } from '../../test/fixtures/sources';
import { renderApp } from '../../test/renderApp';

let api: FakeAlertApi;

beforeEach(() => {
  api = new FakeAlertApi();
});

const getSwitch = (name: string) => screen.getByRole('switch', { name });
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function renderWithAlertsOn() {
  const app = await renderApp({ path: '/settings', api });
  await app.user.press(getSwitch('Push alerts'));
  await screen.findByText(/in the last 24 h with these settings/);
  return app;
}

async function renderWithPermissionDenied() {
  const app = await renderApp({ path: '/settings', api });
  app.pushSystem.promptAnswer = 'denied';
  await app.user.press(getSwitch('Push alerts'));
  await screen.findByText('Notifications are blocked');
  return app;
}

describe('the master switch', () => {
  test('acceptance check 6: a denied permission shows a banner and sends no token', async () => {
    const { user, pushSystem } = await renderWithPermissionDenied();

    await user.press(getButton('Open system settings'));

    expect(pushSystem.settingsOpenCount).toBe(1);
    expect(getSwitch('Push alerts')).not.toBeChecked();
    expect(JSON.stringify(api.requests)).not.toContain(pushSystem.token);
  });

  test('acceptance check 7: switching off deletes the token record', async () => {
    const { user, pushSystem } = await renderWithAlertsOn();
    expect([...api.recordsByToken.keys()]).toEqual([pushSystem.token]);

    await user.press(getSwitch('Push alerts'));

    await screen.findByText('Off. Nothing is stored on the server.');
    expect(api.recordsByToken.size).toBe(0);
  });

  test('the banner disappears once permission is granted in system settings', async () => {
    const { pushSystem } = await renderWithPermissionDenied();

    setAppState('background');
    pushSystem.setPermission('granted');
    setAppState('active');

    await waitFor(() => expect(screen.queryByText('Notifications are blocked')).toBeNull());
  });

  test('stays off and says so when the registration fails', async () => {
    api.fail('POST', '/v1/device');
    const { user } = await renderApp({ path: '/settings', api });

    await user.press(getSwitch('Push alerts'));

    await screen.findByText('Couldn’t turn alerts on');
    await waitFor(() => expect(getSwitch('Push alerts')).not.toBeChecked());
  });

  test('switching off offline says that the deletion is queued, and sends it later', async () => {
    const { user } = await renderWithAlertsOn();
    setOnline(false);

    await user.press(getSwitch('Push alerts'));
    await screen.findByText(/Your record will be deleted as soon as/);
    setOnline(true);

    await screen.findByText('Off. Nothing is stored on the server.');
    expect(api.record).toBeUndefined();
  });
});

describe('alert settings', () => {
  test('only the six default types start on', async () => {
    await renderWithAlertsOn();

    const enabledTypes = Object.entries(api.record!.settings.types).filter(([, isOn]) => isOn);
    expect(enabledTypes.map(([type]) => type)).toEqual([
      'whaleLongEntry',
      'whaleShortEntry',
      'longLiquidation',
      'shortLiquidation',
      'priceSurge',
      'priceDrop',
    ]);
  });

  test('an opt-in type reaches the server', async () => {
    const { user } = await renderWithAlertsOn();

    await user.press(getSwitch('Large spot buy'));

    await waitFor(() => expect(api.record?.settings.types.spotBuy).toBe(true));
  });

  test('the preview counts the alerts of the last 24 h', async () => {
    api.alerts = [1, 23, 25].map((hours) => buildAlert({ time: Date.now() - hours * 3_600_000 }));

    await renderWithAlertsOn();

    expect(screen.getByText('2 alerts')).toBeOnTheScreen();
  });

  test('a minimum amount reaches the server', async () => {
    const { user } = await renderWithAlertsOn();

    await user.press(getButton(/Minimum amount/));
    await user.press(screen.getByRole('radio', { name: '$2M or more' }));

    await waitFor(() => expect(api.record?.settings.minNotionalUsd).toBe(2_000_000));
  });

  test('quiet hours can start after midnight', async () => {
    const { user } = await renderWithAlertsOn();

    await user.press(getButton(/Quiet hours/));
    await user.press(getSwitch('Quiet hours'));
    for (let step = 0; step < 3; step += 1) await user.press(getButton('From: 30 minutes later'));

    await waitFor(() =>
      expect(api.record?.settings.quietHours).toEqual({ startMinute: 30, endMinute: 420 }),
    );
  });

  test('selecting a coin limits alerts to it', async () => {
    api.on('GET', '/v1/tickers', { items: [buildTicker()], nextCursor: null });
    const { user } = await renderWithAlertsOn();

    await user.press(getButton(/All coins/));
    await user.press(await screen.findByRole('checkbox', { name: 'BTC' }));

    expect(getSwitch('All coins')).not.toBeChecked();
    await waitFor(() => expect(api.record?.settings.symbols).toEqual(['BTCUSDT']));
  });

  test('a refused test notification shows an error', async () => {
    api.fail('POST', '/v1/device/test-notification', 429);
    const { user } = await renderWithAlertsOn();

    await user.press(getButton('Send a test notification'));

    expect(await screen.findByText('Couldn’t send the test notification')).toBeOnTheScreen();
  });
});

test('the language applies at once and survives a relaunch', async () => {
  const { user, unmount } = await renderApp({ path: '/settings', api });
  await user.press(getButton(/Language/));
  await user.press(screen.getByRole('radio', { name: '한국어' }));
  expect(getSwitch('푸시 알림')).toBeOnTheScreen();

  unmount();
  await renderApp({ path: '/settings', api });

  expect(getSwitch('푸시 알림')).toBeOnTheScreen();
});

describe('sub-pages', () => {
  test('watched conditions shows the thresholds of the server', async () => {
    const whaleNotionalUsd = { major: 3_000_000, other: 400_000 };
    api.on('GET', '/v1/alert-conditions', buildAlertConditions({ whaleNotionalUsd }));

    await renderApp({ path: '/settings/conditions', api });

    expect(await screen.findByText('≥ $3M')).toBeOnTheScreen();
    expect(screen.getByText('≥ $400K')).toBeOnTheScreen();
  });

  test('watched conditions can be retried after an error', async () => {
    api.fail('GET', '/v1/alert-conditions');
    const { user } = await renderApp({ path: '/settings/conditions', api });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    api.restoreRoutes();
    await user.press(retryButton);

    expect(await screen.findByText('Whale trade')).toBeOnTheScreen();
  });

  test('stored data is empty while alerts are off, and no token is sent to find out', async () => {
    await renderApp({ path: '/settings/stored-data', api });

    expect(await screen.findByText('Nothing is stored')).toBeOnTheScreen();
    expect(api.getRequests('GET', '/v1/device')).toEqual([]);
  });

  test('stored data shows the record that the server holds', async () => {
    const { user } = await renderWithAlertsOn();
    api.record!.settings.timeZone = 'Pacific/Chatham';

    await user.press(getButton(/What the server stores/));

    expect(await screen.findByText('Pacific/Chatham')).toBeOnTheScreen();
  });

  test('data sources marks delayed and unconfigured sources', async () => {
    api.on(
      'GET',
      '/v1/sources',
      buildSourceList({ items: [buildSourceStatus({ isStale: true })] }),
    );

    await renderApp({ path: '/settings/sources', api });

    expect(await screen.findByText('Delayed')).toBeOnTheScreen();
    expect(screen.getAllByText('Not available on this server')).toHaveLength(9);
  });

  test('a deep link to the disclaimer goes back to Settings', async () => {
    const { user } = await renderApp({ path: '/settings/about', api });
    expect(screen.getByText(/no trading, brokerage or investment advice/)).toBeOnTheScreen();

    await user.press(getButton('Back'));

    expect(getSwitch('Push alerts')).toBeOnTheScreen();
  });
});
