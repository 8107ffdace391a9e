import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MarketSummary } from '../../services/api/types';
import { formatNumber } from '../../utils/formatNumber';
import { Text } from '../ui/text/Text';
import { FigureCaption, FigureCard, type FigureStatus } from './FigureCard';
import { RingGauge } from './RingGauge';

const MAX_INDEX = 100;
/** The ring does not grow with the font scale. */
const MAX_FONT_SCALE = 1.15;

export function FearGreedCard({
  summary,
  status,
}: {
  summary: MarketSummary;
  status: FigureStatus;
}) {
  const { t } = useTranslation('home', { keyPrefix: 'summary.fearGreed' });
  const { fearGreed, fgLabel } = summary;
  const label = fgLabel && t(`labels.${fgLabel}`);
  const isExtreme = fgLabel === 'extremeFear' || fgLabel === 'extremeGreed';

  return (
    <FigureCard title={t('title')} info={t('info')} source={status.source}>
      <RingGauge
        fraction={fearGreed === null ? null : fearGreed / MAX_INDEX}
        label={label ? t('description', { value: formatNumber(fearGreed), label }) : t('title')}
      >
        <Text variant="title" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatNumber(fearGreed)}
        </Text>
        {label && (
          <Text
            variant={isExtreme ? 'micro' : 'caption'}
            weight="semibold"
            color="accent"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </RingGauge>
      <View style={styles.caption}>
        <FigureCaption status={status} caption={t('scale')} />
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: 62 },
  caption: { flexDirection: 'row', justifyContent: 'center' },
});
