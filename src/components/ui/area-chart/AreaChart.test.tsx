import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { renderWithProviders } from '../../../../test/renderWithProviders';
import { AreaChart } from './AreaChart';

test('the fill of a line that ends early closes below its last point', async () => {
  jest.useFakeTimers();
  await renderWithProviders(
    <AreaChart values={[1, 2, 1.5]} positions={[0, 0.1, 0.5]} height={50} label="Price" />,
  );

  fireEvent(screen.getByLabelText('Price'), 'layout', { nativeEvent: { layout: { width: 300 } } });

  const fill = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.fill?.startsWith('url'));
  const xs = [...fill!.props.d.matchAll(/[ML]([\d.]+)/g)].map(([, x]) => Math.round(Number(x)));
  expect(xs).toEqual([6, 6, 35, 150, 150, 6]);
});
