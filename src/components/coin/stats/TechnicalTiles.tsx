import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { SeriesStore } from '../../../hooks/useChart';
import type { OverlayValues, Technicals } from '../../../services/api/types';
import { formatNumber, MISSING_VALUE } from '../../../utils/formatNumber';
import { Money } from '../../ui/money/Money';
import { Text } from '../../ui/text/Text';
import { StatTile } from './StatTile';

interface TechnicalTilesProps {
  technicals: Technicals;
  store: SeriesStore;
  pricePrecision: number;
  tileStyle: StyleProp<ViewStyle>;
}

interface LiveValueProps extends Omit<TechnicalTilesProps, 'tileStyle'> {
  name: keyof OverlayValues & keyof Technicals;
}

const EMA_PERIODS = [20, 50, 200] as const;

/** Follows the live candle, so that a tile always agrees with the chart's legend. */
function LiveValue({ name, technicals, store, pricePrecision }: LiveValueProps) {
  const value = useStore(store, (series) => (series?.latest.overlays ?? technicals)[name]);

  return name === 'rsi14' ? (
    <Text weight="semibold" tabular>
      {formatNumber(value, 2)}
    </Text>
  ) : (
    <Money value={value} precision={pricePrecision} />
  );
}

export function TechnicalTiles({ tileStyle, ...valueProps }: TechnicalTilesProps) {
  const { t } = useTranslation('chart');
  const { atr14, volumeMultiple } = valueProps.technicals;

  return (
    <>
      <StatTile title={t('stats.rsi')} explanation={t('explanations.rsi')} style={tileStyle}>
        <LiveValue name="rsi14" {...valueProps} />
      </StatTile>
      <StatTile title={t('stats.atr')} explanation={t('explanations.atr')} style={tileStyle}>
        <Money value={atr14} precision={valueProps.pricePrecision} />
      </StatTile>
      <StatTile
        title={t('stats.volumeMultiple')}
        explanation={t('explanations.volumeMultiple')}
        style={tileStyle}
      >
        <Text weight="semibold" tabular>
          {volumeMultiple === null ? MISSING_VALUE : `${formatNumber(volumeMultiple, 2)}×`}
        </Text>
      </StatTile>
      {EMA_PERIODS.map((period) => (
        <StatTile
          key={period}
          title={t('stats.ema', { period })}
          explanation={t('explanations.ema', { period })}
          lineColor={`ema${period}`}
          style={tileStyle}
        >
          <LiveValue name={`ema${period}`} {...valueProps} />
        </StatTile>
      ))}
    </>
  );
}
