import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { IconTile } from '../icon-tile/IconTile';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** The current value, shown before the chevron. */
  value?: string;
  /** A control at the end of the row; it replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  disabled,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text weight="medium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={16} />)}
    </>
  );

  return onPress ? (
    <Touchable
      feedback="highlight"
      onPress={onPress}
      disabled={disabled}
      testID={testID}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  labels: { flex: 1, paddingLeft: spacing.xxs },
  value: { maxWidth: '40%' },
});
