import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

const LOGO_PATH = [
  'M17.69 4.5H46.31A31 31 0 0 1 50.99 7.5H13.01A31 31 0 0 1 17.69 4.5Z',
  'M7.51 13H56.49A31 31 0 0 1 59.66 18H4.34A31 31 0 0 1 7.51 13Z',
  'M2.19 23.5H61.81A31 31 0 0 1 63 31.5H1A31 31 0 0 1 2.19 23.5Z',
  'M2.34 41C12 35.5 22 36.5 32 41S52 46.5 62.2 39A31 31 0 0 1 2.34 41Z',
].join('');

export function Logo({ size = 32 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 1.75 64 64">
      <Path d={LOGO_PATH} fill={colors.accent} />
    </Svg>
  );
}
