import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeAlertApi } from '../../../test/fakes/FakeAlertApi';
import { buildIndicator } from '../../../test/fixtures/home';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useAlertPreferences } from '../../services/alerts/alertPreferences';
import { IndicatorAlertSheet } from './IndicatorAlertSheet';

const getLead = (name: string) => screen.getByRole('checkbox', { name });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function renderSheet({ areAlertsOn = true } = {}) {
  const api = new FakeAlertApi();
  const onClose = jest.fn();
  const indicator = buildIndicator({ nextReleaseAt: Date.now() + 45 * 60_000 });
  const view = await renderWithProviders(
    <IndicatorAlertSheet indicator={indicator} name="CPI" onClose={onClose} />,
    { api },
  );
  if (areAlertsOn) await act(() => view.services.deviceSync.enable());
  return { ...view, api, onClose };
}

test('saving writes the selected leads to the server and closes the sheet', async () => {
  const { user, api, onClose } = await renderSheet();

  await user.press(getLead('15 min before'));
  await user.press(getLead('At release'));
  await user.press(getSaveButton());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(api.record?.settings.indicatorAlerts).toEqual([
    { indicatorCode: 'cpi', enabled: true, leads: [0, 15] },
  ]);
});

test('the switch selects the 15-minute lead when none is selected', async () => {
  const { user } = await renderSheet();

  await user.press(screen.getByRole('switch', { name: 'Alerts for this indicator' }));

  expect(getLead('15 min before')).toBeChecked();
});

test('a lead that has already passed applies from the next release', async () => {
  await renderSheet();

  expect(getLead('1 h before')).toHaveTextContent(/From the next release/);
  expect(getLead('15 min before')).not.toHaveTextContent(/From the next release/);
});

test('a failed save shows a toast and the previous values', async () => {
  const { user, api, onClose } = await renderSheet();
  api.fail('PUT', '/v1/device');

  await user.press(getLead('15 min before'));
  await user.press(getSaveButton());

  expect(await screen.findByText('Couldn’t save the alert')).toBeOnTheScreen();
  expect(getLead('15 min before')).not.toBeChecked();
  expect(onClose).not.toHaveBeenCalled();
});

test('with alerts off, the sheet offers to turn them on', async () => {
  const { user, api } = await renderSheet({ areAlertsOn: false });

  await user.press(screen.getByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByText('Push alerts are off')).toBeNull());
  expect(api.record).toBeDefined();
});

test('a save without a response fails after 10 s', async () => {
  const { user, api } = await renderSheet();
  api.stall('PUT', '/v1/device');
  await user.press(getLead('15 min before'));

  fireEvent.press(getSaveButton());
  await act(() => jest.advanceTimersByTimeAsync(9900));
  expect(getSaveButton()).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getByText('Couldn’t save the alert')).toBeOnTheScreen();
  expect(useAlertPreferences.getState().indicatorAlerts).toEqual([]);
});
