import { act, render, screen } from '@testing-library/react-native';

import '../../../i18n/i18n';
import { ToastHost } from './ToastHost';
import { showToast } from './toastStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is dismissed after 5 seconds', () => {
  render(<ToastHost />);
  act(() => showToast({ tone: 'success', title: 'Saved' }));

  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});
