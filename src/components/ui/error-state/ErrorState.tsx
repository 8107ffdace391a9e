import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmptyState } from '../empty-state/EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  isOffline?: boolean;
  /** Replaces the generic title of a failed request. */
  title?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shown when a request has failed and no cached data exists. */
export function ErrorState({ onRetry, isOffline = false, title, style }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone="warning"
      title={isOffline ? t('loadError.offlineTitle') : (title ?? t('loadError.title'))}
      message={t(isOffline ? 'loadError.offlineMessage' : 'loadError.message')}
      action={{ label: t('actions.tryAgain'), onPress: () => onRetry() }}
      style={style}
    />
  );
}
