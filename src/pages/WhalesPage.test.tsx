import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { setOnline } from '../../test/device';
import { createErrorResponse, FakeApi, type RecordedRequest } from '../../test/fakes/FakeApi';
import { buildSourceList, buildSourceStatus } from '../../test/fixtures/sources';
import {
  buildLiquidation,
  buildNotionalTotals,
  buildWhaleTrade,
  buildWhaleTradeDetail,
  EVENT_TIME,
} from '../../test/fixtures/whales';
import { renderApp } from '../../test/renderApp';
import { updatePreferences } from '../hooks/usePreferences';
import type { Liquidation, WhaleTrade } from '../services/api/types';
import { lightPalette } from '../styles/tokens';

const NEW_LONG = buildWhaleTrade();
const PENDING = buildWhaleTrade({ label: 'large', oiDelta: null, isPending: true });
const SPOT_BUY = buildWhaleTrade({
  id: 'spot',
  market: 'spot',
  label: 'spotBuy',
  oiDelta: null,
  time: EVENT_TIME + 1000,
});

function createListHandler(items: object[]) {
  return ({ query }: RecordedRequest) => ({
    items: items.filter((item) =>
      Object.entries(query).every(([name, value]) => Reflect.get(item, name) === value),
    ),
    nextCursor: null,
  });
}

function createApi(trades: WhaleTrade[] = [], liquidations: Liquidation[] = []) {
  const totals = [
    buildNotionalTotals({
      window: '1h',
      trades: { ...buildNotionalTotals().trades, newLong: 750_000 },
    }),
    buildNotionalTotals({ window: '4h' }),
    buildNotionalTotals({ window: '24h' }),
  ];
  return new FakeApi()
    .on('GET', '/v1/whale-trades', createListHandler(trades))
    .on('GET', '/v1/whale-trades/{id}', buildWhaleTradeDetail(NEW_LONG))
    .on('GET', '/v1/liquidations', createListHandler(liquidations))
    .on('GET', '/v1/notional-totals', { items: totals, nextCursor: null });
}

async function openWhales(api = createApi(), path = '/whales') {
  const app = await renderApp({ path, api });
  await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
  return app;
}

function findRow(id = NEW_LONG.id) {
  return screen.findByTestId(`whale-row-${id}`);
}

/** FlashList recycles its cells, so the order on screen is that of `data`, not that of the tree. */
function getListedIds() {
  return screen.UNSAFE_getByType(FlashList).props.data.map(({ id }: WhaleTrade) => id);
}

function scrollFeed(y: number) {
  fireEvent.scroll(screen.getByTestId('event-feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

describe('labels', () => {
  test('acceptance check 3: a futures buy of USD 2M with open interest +0.5% is a new long with a futures tag', async () => {
    const { socket } = await openWhales();

    socket.emitFromServer('whale', NEW_LONG);

    expect(await findRow()).toHaveTextContent(/^BTCNew long\$2\.00MFuturesOI ↑ 0\.50%/);
  });

  test('acceptance check 4: the same trade without open interest is a large trade with no direction', async () => {
    updatePreferences({ theme: 'light' });
    const { socket } = await openWhales();

    socket.emitFromServer('whale', { ...PENDING, isPending: false });

    const row = await findRow();
    expect(row).toHaveTextContent(/^BTCLarge trade\$2\.00MFuturesOI not confirmed/);
    expect(row).not.toHaveTextContent(/long|short|buy|sell|↑|↓/i);
    expect(within(row).getByText('Large trade')).toHaveStyle({ color: lightPalette.textSecondary });
  });

  test('acceptance check 5: a spot trade is only a buy or a sell, and the futures filter hides it', async () => {
    const trades = [NEW_LONG];
    const { socket, user } = await openWhales(createApi(trades));

    trades.unshift(SPOT_BUY);
    socket.emitFromServer('whale', SPOT_BUY);
    expect(await findRow('spot')).toHaveTextContent(/^BTCBuy\$2\.00MSpotat \$100,000\.0/);

    await user.press(screen.getByRole('radio', { name: 'Futures' }));
    await waitFor(() => expect(getListedIds()).toEqual([NEW_LONG.id]));
  });

  test('a pending trade receives its final label in the same row', async () => {
    const { socket } = await openWhales(createApi([PENDING]));
    expect(await findRow()).toHaveTextContent(/Large trade.*checking open interest/);

    socket.emitFromServer('whale', NEW_LONG);

    await screen.findByText('OI ↑ 0.50%');
    expect(getListedIds()).toEqual([NEW_LONG.id]);
  });

  test('Korean labels and amounts', async () => {
    updatePreferences({ language: 'ko' });
    await openWhales(createApi([NEW_LONG]));

    expect(await findRow()).toHaveTextContent(/^BTC신규 롱\$200만선물/);
  });
});

describe('live rows', () => {
  test('a live trade outside the filter is not listed', async () => {
    const { socket, user } = await openWhales(createApi([NEW_LONG]));
    await user.press(screen.getByRole('radio', { name: 'Futures' }));
    await findRow();

    socket.emitFromServer('whale', SPOT_BUY);
    socket.emitFromServer('whale', buildWhaleTrade({ id: 'later', time: EVENT_TIME + 2000 }));

    await waitFor(() => expect(getListedIds()).toEqual(['later', NEW_LONG.id]));
  });

  test('a trade that arrives during a request is listed after the response', async () => {
    let respond = (_page: object) => {};
    const response = new Promise((resolve) => (respond = resolve));
    const { socket } = await renderApp({
      path: '/whales',
      api: createApi().on('GET', '/v1/whale-trades', () => response),
    });

    socket.emitFromServer('whale', SPOT_BUY);
    await act(async () => respond({ items: [NEW_LONG], nextCursor: null }));

    await waitFor(() => expect(getListedIds()).toEqual(['spot', NEW_LONG.id]));
  });

  test('in a scrolled list new trades wait behind a pill', async () => {
    const { socket, user } = await openWhales(createApi([NEW_LONG]));
    await findRow();
    scrollFeed(120);

    for (const index of [1, 2, 3]) {
      socket.emitFromServer(
        'whale',
        buildWhaleTrade({ id: `new-${index}`, time: EVENT_TIME + index }),
      );
    }
    const pill = await screen.findByRole('button', { name: '3 new' });
    expect(getListedIds()).toEqual([NEW_LONG.id]);

    await user.press(pill);
    expect(getListedIds()).toEqual(['new-3', 'new-2', 'new-1', NEW_LONG.id]);
  });

  test('a scrolled list keeps its filters above the rows', async () => {
    const { user } = await openWhales(createApi([SPOT_BUY, NEW_LONG]));
    await findRow();

    scrollFeed(600);
    expect(
      within(screen.getByTestId('event-feed')).queryByRole('radio', { name: 'Spot' }),
    ).toBeNull();
    await user.press(screen.getByRole('radio', { name: 'Spot' }));

    await waitFor(() => expect(getListedIds()).toEqual(['spot']));
  });

  test('a scrolled list still updates the rows that it shows', async () => {
    const { socket } = await openWhales(createApi([PENDING]));
    await findRow();
    scrollFeed(120);

    socket.emitFromServer('whale', NEW_LONG);

    expect(await screen.findByText('OI ↑ 0.50%')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const firstPage = { items: [SPOT_BUY], nextCursor: 'second' };
  const secondPage = { items: [NEW_LONG], nextCursor: null };

  test('the end of the list loads the next page', async () => {
    await openWhales(
      createApi().on('GET', '/v1/whale-trades', ({ query }) =>
        query.cursor === 'second' ? secondPage : firstPage,
      ),
    );

    await waitFor(() => expect(getListedIds()).toEqual(['spot', NEW_LONG.id]));
    expect(screen.getByText('Nothing older')).toBeOnTheScreen();
  });

  test('a failed page keeps the rows and can be retried', async () => {
    const { api, user } = await openWhales(
      createApi().on('GET', '/v1/whale-trades', ({ query }) =>
        query.cursor ? createErrorResponse(500) : firstPage,
      ),
    );
    await screen.findByText('Couldn’t load older rows.');
    api.on('GET', '/v1/whale-trades', secondPage);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(getListedIds()).toEqual(['spot', NEW_LONG.id]));
  });
});

describe('totals and filters', () => {
  test('the window selects the totals', async () => {
    const { user } = await openWhales();
    await screen.findByText('$5.34M');

    await user.press(screen.getByRole('radio', { name: '1 h' }));

    expect(screen.getByTestId('totals-card')).toHaveTextContent(/New long\$750K/);
  });

  test('liquidations show their side, with totals captioned as lower bounds', async () => {
    const { user } = await openWhales(createApi([], [buildLiquidation()]));

    await user.press(screen.getByRole('radio', { name: 'Liquidations' }));

    expect(await screen.findByTestId('liquidation-row-liquidation-1')).toHaveTextContent(
      /^ETHLong liquidated\$186Kat \$3,875\.40/,
    );
    expect(screen.getByTestId('totals-card')).toHaveTextContent(
      /Lower bounds.*Longs liquidated\$41\.0M/,
    );
  });

  test('the shorts filter lists live short liquidations only', async () => {
    const { socket, user } = await openWhales(createApi([], [buildLiquidation()]));
    await user.press(screen.getByRole('radio', { name: 'Liquidations' }));
    await user.press(screen.getByRole('radio', { name: 'Shorts' }));

    socket.emitFromServer('liquidation', buildLiquidation({ id: 'long' }));
    socket.emitFromServer('liquidation', buildLiquidation({ id: 'short', side: 'short' }));

    await waitFor(() => expect(getListedIds()).toEqual(['short']));
  });

  test('the large filter applies the whale threshold of each symbol to live liquidations', async () => {
    const conditions = {
      majorSymbols: ['ETHUSDT'],
      whaleNotionalUsd: { major: 1e6, other: 250_000 },
    };
    const { api, socket, user } = await openWhales(
      createApi().on('GET', '/v1/alert-conditions', conditions),
    );
    await user.press(screen.getByRole('radio', { name: 'Liquidations' }));
    await user.press(screen.getByRole('checkbox', { name: 'Large' }));
    await screen.findByText('No liquidations yet');

    socket.emitFromServer('liquidation', buildLiquidation({ id: 'major', notionalUsd: 250_000 }));
    socket.emitFromServer(
      'liquidation',
      buildLiquidation({ id: 'other', symbol: 'SOLUSDT', notionalUsd: 250_000 }),
    );

    await waitFor(() => expect(getListedIds()).toEqual(['other']));
    expect(api.getRequests('GET', '/v1/liquidations').at(-1)?.query).toEqual({ isLarge: 'true' });
  });

  test('a symbol in the route filters the list until its chip is pressed', async () => {
    const ether = buildWhaleTrade({ id: 'ether', symbol: 'ETHUSDT' });
    const { user } = await openWhales(createApi([NEW_LONG, ether]), '/whales?symbol=ethusdt');
    await waitFor(() => expect(getListedIds()).toEqual(['ether']));

    await user.press(screen.getByRole('button', { name: 'ETH only' }));

    await waitFor(() => expect(getListedIds()).toEqual([NEW_LONG.id, 'ether']));
  });

  test('an open trade sheet follows the trade to its final label', async () => {
    const { socket, user } = await openWhales(createApi([PENDING]));
    await user.press(await findRow());
    expect(screen.getByText(/The label follows at about 11:40/)).toBeOnTheScreen();

    socket.emitFromServer('whale', NEW_LONG);

    expect(await screen.findByRole('heading', { name: 'BTC New long' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('says when there are no trades', async () => {
    await openWhales();

    expect(await screen.findByText('No whale trades yet')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { api, user } = await openWhales(createApi().fail('GET', '/v1/whale-trades'));
    api.on('GET', '/v1/whale-trades', createListHandler([NEW_LONG]));

    await user.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await findRow()).toBeOnTheScreen();
  });

  test('failed totals leave the rows usable', async () => {
    await openWhales(createApi([NEW_LONG]).fail('GET', '/v1/notional-totals'));

    expect(await screen.findByText('Couldn’t load the totals.')).toBeOnTheScreen();
    expect(await findRow()).toBeOnTheScreen();
  });

  test('an offline launch shows the saved rows and their time', async () => {
    const firstLaunch = await openWhales(createApi([NEW_LONG]));
    await findRow();
    firstLaunch.unmount();
    setOnline(false);

    await openWhales();

    expect(await findRow()).toBeOnTheScreen();
    expect(screen.getByText(/saved data as of \d\d:\d\d/)).toBeOnTheScreen();
  });

  test('a stale trade source is named', async () => {
    const sources = buildSourceList({
      items: [buildSourceStatus({ kind: 'futuresTrades', isStale: true })],
    });
    await openWhales(createApi([NEW_LONG]).on('GET', '/v1/sources', sources));

    expect(await screen.findByText(/Example Exchange/)).toBeOnTheScreen();
  });
});
