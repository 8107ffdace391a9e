import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { getToneColors, type Tone } from '../../../styles/theme';
import { Icon } from '../icon/Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 32 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, tint } = getToneColors(tone);
  const backgroundColor = tone === 'neutral' ? colors.surfaceRaised : colors[tint];

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
