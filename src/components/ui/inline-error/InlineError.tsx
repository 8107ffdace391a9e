import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Button } from '../button/Button';
import { Text } from '../text/Text';

/** A one-line error for a part of a page whose other parts are usable. */
export function InlineError({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.message}>
        {message}
      </Text>
      <Button
        variant="text"
        icon={RefreshCw}
        label={t('actions.retry')}
        onPress={() => onRetry()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
