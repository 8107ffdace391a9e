import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import type { SourceStatus } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../ui/icon-button/IconButton';
import { Tag } from '../ui/tag/Tag';
import { Text } from '../ui/text/Text';

const MAX_GAP_COUNT = 3;

/** `isCurrent` is false for a cached status, which cannot tell that a source is up to date. */
export function SourceRow({ source, isCurrent }: { source: SourceStatus; isCurrent: boolean }) {
  const { t } = useTranslation('settings', { keyPrefix: 'sources' });
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();
  const { name, creditUrl, notice, updatedAt, isStale, gaps } = source;

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text weight="medium">{name}</Text>
        <Text variant="caption" color="textMuted">
          {updatedAt === null ? t('waiting') : t('updated', { time: formatTimestamp(updatedAt) })}
        </Text>
        {gaps.slice(0, MAX_GAP_COUNT).map(({ startTime, endTime }) => (
          <Text key={startTime} variant="caption" color="warning">
            {t('gap', { start: formatTimestamp(startTime), end: formatTimestamp(endTime) })}
          </Text>
        ))}
        {notice !== null && (
          <Text variant="caption" color="textMuted">
            {notice}
          </Text>
        )}
      </View>
      {creditUrl !== null && (
        <IconButton
          icon={ExternalLink}
          size={16}
          label={t('openWebsite', { name })}
          onPress={() => navigation.navigate('NewsBrowser', { url: creditUrl, title: name })}
        />
      )}
      {isStale && <Tag label={t('delayed')} tone="warning" />}
      {!isStale && isCurrent && updatedAt !== null && <Tag label={t('current')} tone="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  labels: { flex: 1 },
});
