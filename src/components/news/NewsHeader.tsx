import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsOutdated } from '../../hooks/useIsOutdated';
import { spacing } from '../../styles/tokens';
import { DataStatusBanner } from '../status/DataStatusBanner';
import { AsOfLabel } from '../ui/as-of-label/AsOfLabel';
import { Chip } from '../ui/chip/Chip';
import { ChipRow } from '../ui/chip/ChipRow';
import { Divider } from '../ui/divider/Divider';
import { SectionHeader } from '../ui/section-header/SectionHeader';
import { Text } from '../ui/text/Text';
import type { NewsFeed } from './useNewsFeed';

const REGIONS = ['all', 'domestic', 'foreign'] as const;

export function NewsHeader({ feed }: { feed: NewsFeed }) {
  const { t } = useTranslation('home');
  const { formatTimestamp } = useFormatters();
  const { filter, changeFilter, query, savedIds } = feed;
  const { isSavedOnly } = filter;
  const isOutdated = useIsOutdated(query);
  const fetchedAt = query.data?.pages[0]?.fetchedAt;

  function renderCaption() {
    if (!isSavedOnly && fetchedAt === undefined) return null;
    if (!isSavedOnly && fetchedAt !== undefined && isOutdated)
      return <AsOfLabel time={fetchedAt} />;
    return (
      <Text variant="caption" color="textMuted" align="right" style={styles.caption}>
        {isSavedOnly ? t('news.savedCaption') : t('updated', { time: formatTimestamp(fetchedAt) })}
      </Text>
    );
  }

  return (
    <View testID="news-header">
      <SectionHeader title={t('news.title')} trailing={renderCaption()} style={styles.title} />
      <ChipRow
        trailing={
          <Chip
            role="checkbox"
            icon={Folder}
            label={String(savedIds.size)}
            aria-label={t('news.savedFilter', { savedCount: savedIds.size })}
            isSelected={isSavedOnly}
            onPress={() => changeFilter({ ...filter, isSavedOnly: !isSavedOnly })}
          />
        }
      >
        {REGIONS.map((region) => (
          <Chip
            key={region}
            label={t(`news.regions.${region}`)}
            isSelected={!isSavedOnly && region === filter.region}
            onPress={() => changeFilter({ region, isSavedOnly: false })}
          />
        ))}
      </ChipRow>
      {!isSavedOnly && !isOutdated && !query.isError && (
        <DataStatusBanner query={query} sourceKinds={['news']} style={styles.banner} />
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.md, marginBottom: -spacing.xxs },
  caption: { flexShrink: 1 },
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xxs },
  divider: { marginTop: 6 },
});
