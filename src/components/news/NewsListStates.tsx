import Folder from 'lucide-react-native/icons/folder';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSources } from '../../hooks/useSources';
import { spacing } from '../../styles/tokens';
import { Divider } from '../ui/divider/Divider';
import { EmptyState } from '../ui/empty-state/EmptyState';
import { ErrorState } from '../ui/error-state/ErrorState';
import { PagingFooter } from '../ui/paging-footer/PagingFooter';
import { Skeleton, SkeletonGroup } from '../ui/skeleton/Skeleton';
import type { NewsFeed } from './useNewsFeed';

function NewsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width="40%" height={10} />
          <Skeleton height={16} />
          <Skeleton width="65%" height={16} />
          <Skeleton width="85%" height={10} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The loading, error or empty state of a news list without rows. */
export function NewsPlaceholder({ feed }: { feed: NewsFeed }) {
  const { t } = useTranslation('home', { keyPrefix: 'news' });
  const isOnline = useIsOnline();
  const isConfigured = useSources().data?.items.some(({ kind }) => kind === 'news') ?? true;
  const { isSavedOnly } = feed.filter;
  const query = isSavedOnly ? feed.savedQuery : feed.query;

  if (query.data === undefined) {
    if (!query.isError) return <NewsSkeleton rowCount={4} />;
    return (
      <ErrorState
        title={t('loadFailed')}
        isOffline={!isOnline && !isSavedOnly}
        onRetry={query.refetch}
        style={styles.placeholder}
      />
    );
  }
  if (isSavedOnly) {
    const showAllNews = () => feed.changeFilter({ region: 'all', isSavedOnly: false });
    return (
      <EmptyState
        icon={Folder}
        title={t('emptySaved.title')}
        message={t('emptySaved.message')}
        action={{ label: t('emptySaved.action'), onPress: showAllNews }}
        style={styles.placeholder}
      />
    );
  }
  return (
    <EmptyState
      icon={Newspaper}
      title={t('empty.title')}
      message={t(isConfigured ? 'empty.message' : 'empty.notConfigured')}
      style={styles.placeholder}
    />
  );
}

export function NewsFooter({ feed: { entries, filter, query } }: { feed: NewsFeed }) {
  const { t } = useTranslation('home', { keyPrefix: 'news' });
  if (entries.length === 0) return null;
  if (filter.isSavedOnly) return <Divider />;

  return (
    <PagingFooter
      query={query}
      skeleton={<NewsSkeleton rowCount={1} />}
      endMessage={t('end')}
      errorMessage={t('loadMoreFailed')}
    />
  );
}

const styles = StyleSheet.create({
  skeletonRow: { gap: spacing.xs, padding: spacing.md },
  placeholder: { flexGrow: 0 },
});
