import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/tokens';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

interface StatusPillProps {
  label: string;
  tone?: 'neutral' | 'warning';
  /** Replaces the accent dot. */
  icon?: LucideIcon;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps) {
  const styles = useStyles();
  const isWarning = tone === 'warning';
  const color = isWarning ? 'warning' : 'textSecondary';

  return (
    <View role="status" style={[styles.pill, isWarning && styles.warningPill]}>
      {icon ? (
        <Icon icon={icon} size={12} color={color} />
      ) : (
        <View style={[styles.dot, isWarning && styles.warningDot]} />
      )}
      <Text
        variant="caption"
        weight={isWarning ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  warningPill: { borderColor: `${colors.warning}55`, backgroundColor: colors.warningTint },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  warningDot: { backgroundColor: colors.warning },
}));
