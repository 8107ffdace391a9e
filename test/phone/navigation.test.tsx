import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import { addAlerts } from '../../src/services/alerts/alertHistory';
import { openLink, pressAndroidBack } from '../device';
import { buildAlert } from '../fixtures/alerts';
import { openPage, waitUntilLoaded } from './openPage';

const getTab = (name: string) => screen.getByRole('tab', { name: new RegExp(`^${name}`) });

describe('Android back', () => {
  test('goes from a coin to its list, then to Home, and then leaves the app', async () => {
    const { services } = await openPage('/markets/BTCUSDT');

    pressAndroidBack();
    await waitUntilLoaded(services);
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();

    pressAndroidBack();
    await waitUntilLoaded(services);
    expect(getTab('Home')).toBeSelected();

    expect(pressAndroidBack()).toBe(false);
  });

  test('closes the indicator alert sheet without saving', async () => {
    const { user } = await openPage('/');
    const openSheet = () => user.press(screen.getByRole('button', { name: /^Alerts for/ }));
    const queryLead = () => screen.queryByRole('checkbox', { name: '15 min before' });
    await openSheet();
    await user.press(queryLead()!);

    fireEvent(
      screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible)!,
      'requestClose',
    );

    expect(queryLead()).toBeNull();
    await openSheet();
    expect(queryLead()).not.toBeChecked();
  });
});

test.each([
  ['Home', '/'],
  ['Markets', '/markets'],
  ['Whales', '/whales'],
  ['Alerts', '/alerts'],
  ['Settings', '/settings'],
])('pressing the selected %s tab scrolls its page to the top', async (name, path) => {
  addAlerts([buildAlert()]);
  const { user } = await openPage(path);
  // The preset's ScrollView has no scroll responder, through which a SectionList scrolls.
  jest.mocked(ScrollView.prototype.getScrollResponder).mockReturnThis();
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await user.press(getTab(name));

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});

describe('a deep link to the running app', () => {
  test('opens a coin, in any letter case', async () => {
    const { socket, services } = await openPage('/settings');

    openLink('tidemark://markets/btcusdt');

    await waitUntilLoaded(services);
    expect(getTab('Markets')).toBeSelected();
    expect(socket.subscriptions).toContainEqual({ symbol: 'BTCUSDT', interval: '1h' });
  });

  test('replaces the coin that is open', async () => {
    const { socket, services } = await openPage('/markets/BTCUSDT');

    openLink('tidemark://markets/ETHUSDT');

    await waitUntilLoaded(services);
    expect(socket.subscriptions).not.toContainEqual({ symbol: 'BTCUSDT', interval: '1h' });
    expect(screen.getByRole('heading', { name: /^ETH/ })).toBeOnTheScreen();
  });

  test('shows its page while the in-app browser is open', async () => {
    const { user, services } = await openPage('/');
    await user.press(screen.getByRole('link', { name: /^Story 1/ }));

    openLink('tidemark://whales');

    await waitUntilLoaded(services);
    expect(getTab('Whales')).toBeSelected();
    expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();
  });

  test('cannot open the in-app browser', async () => {
    const { services } = await openPage('/settings');

    openLink('tidemark://NewsBrowser?url=https://wire.example&title=Story');

    await waitUntilLoaded(services);
    expect(screen.queryByTestId('web-view')).toBeNull();
    expect(getTab('Settings')).toBeSelected();
  });
});
