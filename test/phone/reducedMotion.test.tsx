import './enableReducedMotion';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderApp } from '../renderApp';
import { createAppApi, openPage } from './openPage';

test('a sheet opens without a fade', async () => {
  const { user } = await openPage('/');

  await user.press(screen.getByRole('button', { name: /^Alerts for/ }));

  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  expect(modal?.props.animationType).toBe('none');
});

test('a skeleton does not pulse', async () => {
  await renderApp({ path: '/markets', api: createAppApi().stall('GET', '/v1/tickers') });
  await waitFor(() => screen.getByRole('progressbar'));

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByRole('progressbar').props.jestAnimatedStyle.value).toEqual({ opacity: 1 });
});
