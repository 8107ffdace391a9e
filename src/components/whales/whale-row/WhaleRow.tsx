import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useEffectiveWidth } from '../../../hooks/useEffectiveWidth';
import type { WhaleTrade } from '../../../services/api/types';
import { formatChange, formatCurrency, formatPrice } from '../../../utils/formatNumber';
import { Icon } from '../../ui/icon/Icon';
import { Text } from '../../ui/text/Text';
import { EventRow } from '../event-row/EventRow';
import { MarketTag } from '../market-tag/MarketTag';
import { LABEL_TONES } from '../whaleTones';

interface WhaleRowProps {
  trade: WhaleTrade;
  onPress: (trade: WhaleTrade) => void;
}

/** Below this width the full pending text would wrap, and the row would shrink on its label. */
const NARROW_WIDTH = 370;

export const WhaleRow = memo(function WhaleRow({ trade, onPress }: WhaleRowProps) {
  const { t } = useTranslation('whales');
  const isNarrow = useEffectiveWidth() < NARROW_WIDTH;

  function getDetail(): string {
    if (trade.market === 'spot')
      return t('row.atPrice', { price: formatCurrency(formatPrice(trade.price)) });
    if (trade.isPending) return t(isNarrow ? 'row.oiPendingShort' : 'row.oiPending');
    if (trade.oiDelta === null) return t('row.oiUnconfirmed');
    return t('row.oiChange', { change: formatChange(trade.oiDelta) });
  }
  const detail = getDetail();

  return (
    <EventRow
      testID={`whale-row-${trade.id}`}
      event={trade}
      label={t(`labels.${trade.label}`)}
      tone={LABEL_TONES[trade.label]}
      description={`${t(`filters.${trade.market}`)}, ${detail}`}
      onPress={() => onPress(trade)}
    >
      <MarketTag market={trade.market} />
      {trade.isPending && <Icon icon={Hourglass} size={12} color="warning" />}
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </EventRow>
  );
});
