import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../App';
import { createTestServices, type Fakes } from './createTestServices';
import { ensureFakeTimers } from './fakeTimers';

/** Launches the whole app through a deep link to `path`. Stored data survives between launches. */
export async function renderApp({ path = '/', ...fakes }: Fakes & { path?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`tidemark:/${path}`);
  ensureFakeTimers();
  const context = createTestServices(fakes);
  const view = render(<App services={context.services} />);
  await waitFor(() => expect(screen.getAllByRole('tab')).not.toHaveLength(0));
  return { ...view, ...context, user: userEvent.setup() };
}
