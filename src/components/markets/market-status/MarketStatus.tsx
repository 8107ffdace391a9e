import { StyleSheet } from 'react-native';

import { useTickers, useTickerUpdates } from '../../../hooks/useTickers';
import { spacing } from '../../../styles/tokens';
import { DataStatusBanner } from '../../status/DataStatusBanner';
import { RefusalBanner } from '../../status/RefusalBanner';

/**
 * Subscribes to live prices and says when they are not current. It is separate from the page
 * because the time of the data changes with every update.
 */
export function MarketStatus() {
  const { refusal } = useTickerUpdates();
  const query = useTickers();

  return (
    <>
      <DataStatusBanner query={query} sourceKinds={['prices']} style={styles.banner} />
      <RefusalBanner refusal={refusal} style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
});
