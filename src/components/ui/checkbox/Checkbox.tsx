import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/tokens';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from '../touchable/Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Shown between the box and the label. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  detail?: string;
  disabled?: boolean;
}

/** A full-width row with a checkbox. */
export function Checkbox({ label, isChecked, onChange, leading, detail, disabled }: CheckboxProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      feedback="highlight"
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} size={16} color="textOnFill" />}
      </View>
      {leading}
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text
          variant="caption"
          color={isChecked ? 'textSecondary' : 'textMuted'}
          align="right"
          style={styles.detail}
        >
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: radii.sm,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
}));
