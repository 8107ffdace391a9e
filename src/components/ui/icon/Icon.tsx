import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../styles/theme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** A decorative Lucide icon in a theme colour. */
export function Icon({ icon: Glyph, size = 20, color = 'textMuted', filled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
