import ExternalLink from 'lucide-react-native/icons/external-link';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { getDisplayHost, isWebUrl } from '../../utils/webUrl';
import { IconButton } from '../ui/icon-button/IconButton';
import { Text } from '../ui/text/Text';

interface BrowserHeaderProps {
  title: string;
  url: string;
  /** From 0 to 1. The bar disappears at 1. */
  progress: number;
  onClose: () => void;
  onOpenExternally: () => void;
}

/** Keeps the bar visible before the first progress event. */
const MIN_PERCENT = 8;

export function BrowserHeader({
  title,
  url,
  progress,
  onClose,
  onOpenExternally,
}: BrowserHeaderProps) {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        size={22}
        color="text"
        label={t('common:actions.close')}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <Text role="heading" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        {/* The end of a host name identifies the site, so truncation removes the start. */}
        <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="head">
          {getDisplayHost(url)}
        </Text>
      </View>
      {isWebUrl(url) && (
        <IconButton
          icon={ExternalLink}
          color="textSecondary"
          label={t('browser.openExternally')}
          onPress={onOpenExternally}
        />
      )}
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('browser.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${Math.max(percent, MIN_PERCENT)}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1, padding: spacing.xxs },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2, backgroundColor: colors.accent },
}));
