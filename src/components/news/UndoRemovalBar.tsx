import FolderMinus from 'lucide-react-native/icons/folder-minus';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Banner } from '../ui/banner/Banner';

const VISIBLE_DURATION_MS = 10_000;

export function UndoRemovalBar({
  onUndo,
  onTimeout,
}: {
  onUndo: () => void;
  onTimeout: () => void;
}) {
  const { t } = useTranslation('home', { keyPrefix: 'news' });
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Banner
      tone="accent"
      icon={FolderMinus}
      title={t('removed')}
      action={{ label: t('undo'), onPress: onUndo }}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.sm },
});
