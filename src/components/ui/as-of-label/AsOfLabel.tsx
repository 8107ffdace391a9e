import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles/tokens';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

/** Marks data that is not live with its `time` in epoch milliseconds. */
export function AsOfLabel({ time }: { time: number }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();

  return (
    <View style={styles.label}>
      <Icon icon={Clock} size={11} color="warning" />
      <Text variant="micro" weight="medium" color="warning" style={styles.text}>
        {t('asOf', { time: formatTimestamp(time) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flexShrink: 1 },
});
