import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Liquidation } from '../../../services/api/types';
import { formatCurrency, formatPrice } from '../../../utils/formatNumber';
import { Text } from '../../ui/text/Text';
import { EventRow } from '../event-row/EventRow';
import { LIQUIDATION_TONES } from '../whaleTones';

interface LiquidationRowProps {
  liquidation: Liquidation;
  onPress: (liquidation: Liquidation) => void;
}

export const LiquidationRow = memo(function LiquidationRow({
  liquidation,
  onPress,
}: LiquidationRowProps) {
  const { t } = useTranslation('whales');
  const detail = t('row.atPrice', { price: formatCurrency(formatPrice(liquidation.price)) });

  return (
    <EventRow
      testID={`liquidation-row-${liquidation.id}`}
      event={liquidation}
      label={t(`liquidated.${liquidation.side}`)}
      tone={LIQUIDATION_TONES[liquidation.side]}
      description={detail}
      onPress={() => onPress(liquidation)}
    >
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </EventRow>
  );
});
