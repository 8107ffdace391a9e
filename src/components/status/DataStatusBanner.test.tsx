import { screen } from '@testing-library/react-native';

import { setOnline } from '../../../test/device';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { buildSourceList, buildSourceStatus } from '../../../test/fixtures/sources';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { DataStatusBanner } from './DataStatusBanner';

const TIME = new Date(2025, 9, 21, 11, 2).getTime();
const query = { dataUpdatedAt: TIME, isError: false, refetch: jest.fn() };

test('appears offline with the time of the saved data', async () => {
  await renderWithProviders(<DataStatusBanner query={query} />);
  expect(screen.queryByText('No connection')).toBeNull();

  setOnline(false);

  expect(screen.getByText('Showing saved data as of Oct 21 11:02')).toBeOnTheScreen();
});

test('offers a retry after a failed refresh', async () => {
  const { user } = await renderWithProviders(
    <DataStatusBanner query={{ ...query, isError: true }} />,
  );

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalled();
});

test('says since when the source of its own screen is behind', async () => {
  const items = [
    buildSourceStatus({ kind: 'prices', isStale: true }),
    buildSourceStatus({ kind: 'news', name: 'Example Wire', isStale: true, updatedAt: TIME }),
  ];
  const api = new FakeApi().on('GET', '/v1/sources', buildSourceList({ items }));

  await renderWithProviders(<DataStatusBanner query={query} sourceKinds={['news']} />, { api });

  expect(
    await screen.findByText('No update from Example Wire since Oct 21 11:02'),
  ).toBeOnTheScreen();
});
