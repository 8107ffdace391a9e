import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Money } from '../ui/money/Money';
import { FigureCaption, FigureCard, type FigureStatus } from './FigureCard';

export function KrwRateCard({ rate, status }: { rate: number | null; status: FigureStatus }) {
  const { t } = useTranslation('home', { keyPrefix: 'summary.krwRate' });
  return (
    <FigureCard title={t('title')} info={t('info')} source={status.source}>
      <View style={styles.row}>
        <Money value={rate} precision={0} sign="₩" variant="heading" weight="bold" />
        <FigureCaption status={status} caption={t('caption')} />
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
  },
});
