import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Divider } from '../../ui/divider/Divider';
import { InlineError } from '../../ui/inline-error/InlineError';
import { CoinListSkeleton } from '../../ui/skeleton/CoinListSkeleton';
import { Text } from '../../ui/text/Text';

export function FeedFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation('whales');

  function renderStatus() {
    if (!query.hasNextPage) {
      return (
        <Text variant="caption" color="textMuted" align="center" style={styles.status}>
          {t('feed.end')}
        </Text>
      );
    }
    if (!query.isError || query.isFetching) return <CoinListSkeleton rowCount={1} />;
    return (
      <View style={styles.status}>
        <InlineError
          message={t('feed.loadMoreFailed')}
          onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      </View>
    );
  }

  return (
    <>
      <Divider />
      {renderStatus()}
    </>
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.md } });
