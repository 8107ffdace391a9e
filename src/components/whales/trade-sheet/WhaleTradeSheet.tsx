import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useLanguage } from '../../../i18n/i18n';
import type { WhaleTrade } from '../../../services/api/types';
import { getToneColors } from '../../../styles/theme';
import { formatDay, formatTimeWithSeconds } from '../../../utils/formatTime';
import { getBaseAsset } from '../../../utils/symbols';
import { Button } from '../../ui/button/Button';
import { CoinIcon } from '../../ui/coin-icon/CoinIcon';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/text/Text';
import { MarketTag } from '../market-tag/MarketTag';
import { LABEL_TONES } from '../whaleTones';
import { TradeDetails } from './TradeDetails';

interface WhaleTradeSheetProps {
  /** Null closes the sheet. */
  trade: WhaleTrade | null;
  onClose: () => void;
  /** Called after `onClose`. */
  onShowOnChart: (trade: WhaleTrade) => void;
}

export function WhaleTradeSheet({
  trade: openTrade,
  onClose,
  onShowOnChart,
}: WhaleTradeSheetProps) {
  const { t } = useTranslation('whales');
  const language = useLanguage();
  const now = useNow(60_000);
  // The last trade stays rendered during the closing animation.
  const [trade, setTrade] = useState(openTrade);
  if (openTrade !== null && openTrade !== trade) setTrade(openTrade);
  if (trade === null) return null;

  const baseAsset = getBaseAsset(trade.symbol);
  const label = t(`labels.${trade.label}`);

  return (
    <Sheet
      isOpen={openTrade !== null}
      onClose={onClose}
      title={`${baseAsset} ${label}`}
      leading={<CoinIcon base={baseAsset} size={40} />}
      header={
        <>
          <Text variant="heading" weight="bold" role="heading" aria-level={2}>
            {baseAsset}{' '}
            <Text weight="semibold" color={getToneColors(LABEL_TONES[trade.label]).foreground}>
              {label}
            </Text>
          </Text>
          <View style={styles.subtitle}>
            <MarketTag market={trade.market} />
            <Text variant="caption" color="textMuted">
              {formatDay(trade.time, now, language)} {formatTimeWithSeconds(trade.time)}
            </Text>
          </View>
        </>
      }
      footer={
        <Button
          icon={ChartCandlestick}
          label={t('sheet.showOnChart')}
          onPress={() => {
            onClose();
            onShowOnChart(trade);
          }}
        />
      }
    >
      <TradeDetails trade={trade} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
