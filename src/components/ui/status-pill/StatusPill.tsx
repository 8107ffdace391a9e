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
  /** Shows only the icon or dot; `label` remains the accessible name. */
  isCompact?: boolean;
}

export function StatusPill({ label, tone = 'neutral', icon, isCompact = false }: StatusPillProps) {
  const styles = useStyles();
  const isWarning = tone === 'warning';
  const color = isWarning ? 'warning' : 'textSecondary';

  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.pill, isWarning && styles.warningPill, isCompact && styles.compactPill]}
    >
      {icon ? (
        <Icon icon={icon} size={12} color={color} />
      ) : (
        <View style={[styles.dot, isWarning && styles.warningDot]} />
      )}
      {!isCompact && (
        <Text
          variant="caption"
          weight={isWarning ? 'semibold' : 'medium'}
          color={color}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      )}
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
  compactPill: { width: 28, justifyContent: 'center', paddingHorizontal: 0 },
  warningPill: { borderColor: `${colors.warning}55`, backgroundColor: colors.warningTint },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  warningDot: { backgroundColor: colors.warning },
}));
