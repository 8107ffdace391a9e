import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { IconButton } from '../icon-button/IconButton';
import { Text } from '../text/Text';

interface StackHeaderProps {
  title?: string;
  /** Replaces `title`. */
  children?: ReactNode;
  onBack: () => void;
  trailing?: ReactNode;
}

/** The header of a pushed page, with its back button. */
export function StackHeader({ title, children, onBack, trailing }: StackHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        size={24}
        color="text"
        label={t('actions.back')}
        onPress={onBack}
      />
      <View style={styles.content}>
        {children ?? (
          <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
