import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state/EmptyState';
import type { MarketFilters } from './MarketList';

interface MarketEmptyStateProps {
  filters: MarketFilters;
  onClearFilters: () => void;
  onRetry: () => void;
}

export function MarketEmptyState({ filters, onClearFilters, onRetry }: MarketEmptyStateProps) {
  const { t } = useTranslation(['markets', 'common']);
  const query = filters.query.trim();
  const showAllAction = { label: t('empty.showAll'), onPress: onClearFilters };

  if (query !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('empty.noMatchTitle', { query })}
        message={t(
          filters.isWatchlistOnly ? 'empty.noWatchlistMatchMessage' : 'empty.noMatchMessage',
        )}
        action={showAllAction}
      />
    );
  }
  if (filters.isWatchlistOnly) {
    return (
      <EmptyState
        icon={Star}
        title={t('empty.watchlistTitle')}
        message={t('empty.watchlistMessage')}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon={ChartCandlestick}
      title={t('empty.noCoinsTitle')}
      message={t('empty.noCoinsMessage')}
      action={{ label: t('common:actions.tryAgain'), onPress: () => onRetry() }}
    />
  );
}
