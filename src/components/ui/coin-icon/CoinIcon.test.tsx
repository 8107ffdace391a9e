import { render, screen } from '@testing-library/react-native';
import { parse, SvgXml } from 'react-native-svg';

import { CoinIcon } from './CoinIcon';
import { coinIcons } from './coinIcons';

test('a contract with a multiplier shows the logo of its coin', () => {
  render(<CoinIcon base="1000PEPE" />);

  expect(screen.UNSAFE_getByType(SvgXml).props.xml).toContain('PEPE');
});

test('a coin without a logo shows a monogram', () => {
  render(<CoinIcon base="QWERTY" />);

  expect(screen.getByText('QW', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('every bundled logo parses', () => {
  expect(Object.entries(coinIcons).filter(([, xml]) => !parse(xml ?? '')?.children.length)).toEqual(
    [],
  );
});
