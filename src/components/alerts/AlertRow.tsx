import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertHistoryEntry } from '../../services/alerts/alertHistory';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { formatTime } from '../../utils/formatTime';
import { IconTile } from '../ui/icon-tile/IconTile';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';
import { ALERT_TYPE_STYLES } from './alertTypeStyles';

/** Captures the text around the first dollar amount, percentage or abbreviated number. */
const FIRST_FIGURE = /^([^]*?)(\$[\d.,]*\d[KMBT만억조]?|[+-]?\d[\d.,]*[%KM만])([^]*)$/;

interface AlertRowProps {
  entry: AlertHistoryEntry;
  onPress: (entry: AlertHistoryEntry) => void;
}

export const AlertRow = memo(function AlertRow({ entry, onPress }: AlertRowProps) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { type, title, body, time, isRead } = entry;
  // A summary lists several amounts of equal importance.
  const match = type === 'summary' ? null : FIRST_FIGURE.exec(body);
  const [, before = body, figure, after] = match ?? [];
  const label = [title, body, formatTime(time), ...(isRead ? [] : [t('unread')])].join(', ');

  return (
    <Touchable
      aria-label={label}
      feedback="highlight"
      testID="alert-row"
      onPress={() => onPress(entry)}
      style={[styles.row, !isRead && styles.unreadRow]}
    >
      <IconTile {...ALERT_TYPE_STYLES[type]} size={36} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text weight={isRead ? 'medium' : 'bold'} style={styles.title}>
            {title}
          </Text>
          {!isRead && <View style={styles.unreadDot} />}
          <Text variant="caption" color="textMuted" tabular>
            {formatTime(time)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {before}
          <Text weight="semibold" color="text">
            {figure}
          </Text>
          {after}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unreadRow: { backgroundColor: colors.surface },
  content: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
