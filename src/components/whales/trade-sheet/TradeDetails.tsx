import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWhaleTradeDetail } from '../../../hooks/useWhaleTradeDetail';
import type { WhaleTrade } from '../../../services/api/types';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';
import { formatNumber } from '../../../utils/formatNumber';
import { getBaseAsset } from '../../../utils/symbols';
import { InlineError } from '../../ui/inline-error/InlineError';
import { Money } from '../../ui/money/Money';
import { Text } from '../../ui/text/Text';
import { OpenInterestCard } from './OpenInterestCard';

export function TradeDetails({ trade }: { trade: WhaleTrade }) {
  const { t } = useTranslation('whales');
  const styles = useStyles();
  const { data: detail, isError, refetch } = useWhaleTradeDetail(trade);
  const isFutures = trade.market === 'futures';
  const hasFailed = isError && detail === undefined;
  const quantity = `${formatNumber(trade.quantity)} ${getBaseAsset(trade.symbol)}`;

  return (
    <>
      <View style={styles.amount}>
        <Money value={trade.notionalUsd} compact variant="display" weight="bold" tabular={false} />
        <Text color="textMuted">{t(`sheet.quantity.${trade.side}`, { quantity })}</Text>
      </View>
      {hasFailed && <InlineError message={t('sheet.loadFailed')} onRetry={refetch} />}
      {isFutures && !hasFailed && <OpenInterestCard trade={trade} detail={detail} />}
      <View>
        <DetailRow label={t('sheet.fillCount')}>
          <Text mono weight="semibold">
            {formatNumber(trade.fillCount)}
          </Text>
        </DetailRow>
        <DetailRow label={t('sheet.averagePrice')}>
          <Money value={trade.price} mono />
        </DetailRow>
        <DetailRow label={t('sheet.threshold')}>
          <Money value={detail?.thresholdUsd} compact mono />
        </DetailRow>
      </View>
      <Text variant="caption" color="textMuted">
        {t(isFutures ? 'sheet.futuresNote' : 'sheet.spotNote')}
      </Text>
    </>
  );
}

function DetailRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <Text color="textMuted" style={styles.rowLabel}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.borderStrong,
  },
  rowLabel: { flex: 1 },
}));
