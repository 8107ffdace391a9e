import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('shows a message for a render error and recovers after a reset', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isCorrupt = true;
  function Content() {
    if (isCorrupt) throw new Error('Corrupt data.');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onReset={() => (isCorrupt = false)}>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
