import { act, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../../../context/ThemeContext';
import { updatePreferences } from '../../../hooks/usePreferences';
import { darkPalette } from '../../../styles/tokens';
import { Change } from './Change';

test('the up colour preference recolours a displayed change', () => {
  updatePreferences({ theme: 'dark' });
  render(<Change percent={1.5} />, { wrapper: ThemeProvider });
  expect(screen.getByText('↑ 1.50%')).toHaveStyle({ color: darkPalette.success });

  act(() => updatePreferences({ upColor: 'red' }));

  expect(screen.getByText('↑ 1.50%')).toHaveStyle({ color: darkPalette.error });
});
