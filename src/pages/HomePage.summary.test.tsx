import { act, screen, within } from '@testing-library/react-native';

import { setOnline } from '../../test/device';
import { buildHomeSources, buildSummary, createHomeApi } from '../../test/fixtures/home';
import { buildSourceList } from '../../test/fixtures/sources';
import { renderApp } from '../../test/renderApp';
import { updatePreferences } from '../hooks/usePreferences';

const EMPTY_SUMMARY = Object.fromEntries(Object.keys(buildSummary()).map((key) => [key, null]));

async function findSummary() {
  return within(await screen.findByTestId('summary'));
}

test('shows the index with its label, three dominances and the KRW rate', async () => {
  await renderApp({ api: createHomeApi() });

  const summary = await findSummary();

  expect(summary.getByRole('img', { name: /34 out of 100, Fear$/ })).toBeOnTheScreen();
  for (const text of ['58.9%', '5.0%', '36.1%', '₩1,478']) {
    expect(summary.getByText(text)).toBeOnTheScreen();
  }
  expect(summary.queryByText(/^as of/)).toBeNull();
});

test('a summary event updates the figures', async () => {
  const { socket } = await renderApp({ api: createHomeApi() });
  await findSummary();

  act(() => socket.emitFromServer('summary', buildSummary({ krwPerUsdt: 1502 })));

  expect(await screen.findByText('₩1,502')).toBeOnTheScreen();
});

test('a credit opens its source in the in-app browser', async () => {
  const { user } = await renderApp({ api: createHomeApi() });

  await user.press(await screen.findByRole('link', { name: 'Example Mood website' }));

  expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: 'https://mood.example/' });
});

test('an info sheet explains a figure and names its source', async () => {
  const { user } = await renderApp({ api: createHomeApi() });

  await user.press(await screen.findByRole('button', { name: 'About KRW per USDT' }));

  expect(screen.getByText(/it is not a bank’s rate/)).toBeOnTheScreen();
  expect(screen.getByText(/^Source: Example KRW, as of/)).toBeOnTheScreen();
});

test('acceptance check 11: in airplane mode, cached summary values show an "as of" time', async () => {
  const api = createHomeApi({ summary: buildSummary({ updatedAt: new Date().setHours(11, 2) }) });
  const { unmount } = await renderApp({ api });
  for (const text of ['₩1,478', '2.9%', 'Story 1']) await screen.findByText(text);
  unmount();

  setOnline(false);
  await renderApp({ api });

  const summary = await findSummary();
  expect(summary.getByText('₩1,478')).toBeOnTheScreen();
  expect(summary.getAllByText(/^as of .*11:02$/)).toHaveLength(3);
  expect(screen.getByText(/^Showing saved data as of/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('calendar')).getByText(/^as of/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('news-header')).getByText(/^as of/)).toBeOnTheScreen();
  expect(screen.getByText('Story 1')).toBeOnTheScreen();
});

test('offline without a cache, each section says so and loads once online', async () => {
  setOnline(false);
  await renderApp({ api: createHomeApi() });

  expect(await screen.findByText(/^The market summary will load/)).toBeOnTheScreen();
  expect(await screen.findByText(/^The calendar will load/)).toBeOnTheScreen();
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  setOnline(true);

  expect(await screen.findByText('₩1,478')).toBeOnTheScreen();
});

test('a failed summary request leaves the other sections usable and can be retried', async () => {
  const api = createHomeApi().fail('GET', '/v1/summary');
  const { user } = await renderApp({ api });
  await screen.findByText('Couldn’t load the market summary.');
  expect(await screen.findByText('Story 1')).toBeOnTheScreen();

  api.on('GET', '/v1/summary', buildSummary());
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('₩1,478')).toBeOnTheScreen();
});

test('a failed refresh keeps the figures with their time', async () => {
  const { api } = await renderApp({ api: createHomeApi() });
  const summary = await findSummary();

  api.fail('GET', '/v1/summary');
  await act(() => screen.getByTestId('home-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(summary.getAllByText(/^as of/)).toHaveLength(3);
});

test('only the figure of a stale source shows an "as of" time', async () => {
  await renderApp({ api: createHomeApi().on('GET', '/v1/sources', buildHomeSources('krwRate')) });

  expect(await screen.findByText(/^No update from Example krwRate since/)).toBeOnTheScreen();
  expect((await findSummary()).getAllByText(/^as of/)).toHaveLength(1);
  expect(screen.queryByText('Tether price')).toBeNull();
});

test('a configured figure without a value shows a dash', async () => {
  await renderApp({ api: createHomeApi().on('GET', '/v1/summary', EMPTY_SUMMARY) });

  const summary = await findSummary();

  expect(summary.getAllByText('—')).toHaveLength(5);
  expect(summary.getAllByText('No data yet')).toHaveLength(3);
});

test('a server without sources says so in each section', async () => {
  const api = createHomeApi({ indicators: [], news: [] })
    .on('GET', '/v1/summary', EMPTY_SUMMARY)
    .on('GET', '/v1/sources', buildSourceList());

  await renderApp({ api });

  expect(await screen.findAllByText('No source set up')).toHaveLength(3);
  expect(await screen.findByText('This server has no calendar source set up.')).toBeOnTheScreen();
  expect(await screen.findByText('This server has no news source set up.')).toBeOnTheScreen();
});

test('each section shows a skeleton while it loads', async () => {
  const api = createHomeApi()
    .stall('GET', '/v1/summary')
    .stall('GET', '/v1/indicators')
    .stall('GET', '/v1/news');

  await renderApp({ api });

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(3);
});

test('shows every section in Korean', async () => {
  updatePreferences({ language: 'ko' });

  await renderApp({ api: createHomeApi() });

  for (const text of ['공포', '소비자물가지수(CPI)', '국내']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
