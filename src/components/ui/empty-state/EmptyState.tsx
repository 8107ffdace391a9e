import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import type { Tone } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { Button, type ButtonAction } from '../button/Button';
import { IconTile } from '../icon-tile/IconTile';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** The lines beside the icon echo the chart's level lines. */
const LINE_SIZES = [
  { width: 28, height: 1 },
  { width: 52, height: 2 },
  { width: 40, height: 4 },
];

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  style,
}: EmptyStateProps) {
  const styles = useStyles();
  const lines = LINE_SIZES.map((size) => <View key={size.height} style={[styles.line, size]} />);

  return (
    <View style={[styles.container, style]}>
      <View style={styles.illustration}>
        <View style={styles.leftLines}>{lines}</View>
        <IconTile icon={icon} tone={tone} size={68} />
        <View style={styles.rightLines}>{lines}</View>
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  leftLines: { alignItems: 'flex-end', gap: spacing.sm },
  rightLines: { alignItems: 'flex-start', gap: spacing.sm },
  line: { borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm },
}));
