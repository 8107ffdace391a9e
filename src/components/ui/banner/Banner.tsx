import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../styles/tokens';
import { Button, type ButtonAction } from '../button/Button';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

interface BannerProps {
  tone?: 'warning' | 'error' | 'info' | 'accent';
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonAction;
  actionPlacement?: 'inline' | 'below';
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  actionPlacement = 'inline',
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const isActionBelow = actionPlacement === 'below';

  return (
    <View
      role="alert"
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Tint`], borderColor: `${colors[tone]}33` },
        isActionBelow && styles.withActionBelow,
        style,
      ]}
    >
      <Icon icon={icon} size={18} color={tone} />
      <View style={styles.labels}>
        <Text weight="semibold">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
        {action && isActionBelow && (
          <Button
            {...action}
            variant={tone === 'warning' ? 'warning' : 'primary'}
            size="small"
            style={styles.actionBelow}
          />
        )}
      </View>
      {action && !isActionBelow && <Button {...action} variant="text" color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    minHeight: 52,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  withActionBelow: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  labels: { flex: 1, gap: 2 },
  actionBelow: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
