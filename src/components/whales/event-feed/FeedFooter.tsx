import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PagingFooter } from '../../ui/paging-footer/PagingFooter';
import { CoinListSkeleton } from '../../ui/skeleton/CoinListSkeleton';

export function FeedFooter({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation('whales');

  return (
    <PagingFooter
      query={query}
      skeleton={<CoinListSkeleton rowCount={1} />}
      endMessage={t('feed.end')}
      errorMessage={t('feed.loadMoreFailed')}
    />
  );
}
