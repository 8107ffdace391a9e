import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';

import '../../../i18n/i18n';
import { InfoButton } from '../info-button/InfoButton';
import { ToastHost } from '../toast/ToastHost';
import { showToast } from '../toast/toastStore';

async function openInfoSheet() {
  render(
    <>
      <InfoButton title="Funding" body="Paid between longs and shorts." />
      <ToastHost />
    </>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'About Funding' }));
}

test('an info button opens its explanation', async () => {
  await openInfoSheet();

  expect(screen.getByText('Paid between longs and shorts.')).toBeOnTheScreen();
});

test('the close button closes the sheet', async () => {
  await openInfoSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Paid between longs and shorts.')).toBeNull();
});

test('the Android back button closes the sheet', async () => {
  await openInfoSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Paid between longs and shorts.')).toBeNull();
});

test('a toast shows once above an open sheet and remains after the sheet closes', async () => {
  await openInfoSheet();

  act(() => showToast({ tone: 'error', title: 'Not saved' }));
  expect(screen.getAllByText('Not saved')).toHaveLength(1);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});
