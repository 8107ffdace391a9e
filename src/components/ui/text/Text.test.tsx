import { render, screen } from '@testing-library/react-native';

import { fontFamilies } from '../../../styles/tokens';
import { Text } from './Text';

test('a bold Korean word uses the bold system font', () => {
  render(<Text weight="bold">마켓</Text>);

  expect(screen.getByText('마켓')).toHaveStyle({ fontFamily: 'System', fontWeight: '700' });
});

test('an amount with a Korean unit keeps the bundled font', () => {
  render(<Text weight="bold">482만</Text>);

  expect(screen.getByText('482만')).toHaveStyle({ fontFamily: fontFamilies.sans.bold });
});
