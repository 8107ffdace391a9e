import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Keyboard, ScrollView } from 'react-native';

import { useWatchlist } from '../../src/hooks/useWatchlist';
import { openPage, waitUntilLoaded } from './openPage';

describe('the keyboard', () => {
  test.each(['/markets', '/settings/coins'])(
    'leaves the results on %s reachable and tappable',
    async (path) => {
      await openPage(path);

      const list = screen
        .UNSAFE_getAllByType(ScrollView)
        .findLast(({ props }) => !props.horizontal);

      expect(list?.props).toMatchObject({
        automaticallyAdjustKeyboardInsets: true,
        keyboardDismissMode: 'on-drag',
        keyboardShouldPersistTaps: 'handled',
      });
    },
  );

  test('does not correct a symbol', async () => {
    await openPage('/markets');

    expect(screen.getByRole('searchbox')).toHaveProp('autoCorrect', false);
  });

  test('closes when a result opens, and the query is kept', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    const { user, services } = await openPage('/markets');
    await user.type(screen.getByRole('searchbox'), 'btc');

    await user.press(screen.getByTestId('market-row-BTCUSDT'));
    await waitUntilLoaded(services);
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(dismiss).toHaveBeenCalled();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('btc');
  });
});

describe('haptics', () => {
  test.each([
    ['a coin', '/markets', () => screen.getByTestId('market-row-BTCUSDT')],
    ['a timeframe', '/markets/BTCUSDT', () => screen.getByRole('radio', { name: '4 hours' })],
  ])('a long press on %s gives one impact', async (_target, path, getTarget) => {
    const impactAsync = jest.spyOn(Haptics, 'impactAsync').mockClear();
    const { user } = await openPage(path);

    await user.longPress(getTarget());

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a switch gives selection feedback', async () => {
    const selectionAsync = jest.spyOn(Haptics, 'selectionAsync').mockClear();
    const { user, services } = await openPage('/settings');

    await user.press(screen.getByRole('switch', { name: 'Push alerts' }));

    await waitUntilLoaded(services);
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('an action completes on a device without a vibration motor', async () => {
    jest.spyOn(Haptics, 'impactAsync').mockRejectedValueOnce(new Error('Haptics are unavailable.'));
    const { user } = await openPage('/markets');

    await user.longPress(screen.getByTestId('market-row-BTCUSDT'));

    expect(useWatchlist.getState().symbols).toEqual(['BTCUSDT']);
  });
});
