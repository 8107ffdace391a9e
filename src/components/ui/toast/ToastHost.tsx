import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../context/ThemeContext';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { durations, radii, spacing } from '../../../styles/tokens';
import { IconButton } from '../icon-button/IconButton';
import { IconTile } from '../icon-tile/IconTile';
import { Text } from '../text/Text';
import { dismissToast, registerToastHost, useToastStore } from './toastStore';

const TOAST_TIMEOUT_MS = 5000;

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info, warning: TriangleAlert };

/** Displays the current toast. The app mounts one, and each open sheet another above it. */
export function ToastHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(dismissToast, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(durations.control)}
      style={[styles.toast, { top: insets.top + spacing.xs }]}
    >
      <View style={[styles.edge, { backgroundColor: colors[toast.tone] }]} />
      <IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} />
      <View style={styles.labels}>
        <Text weight="semibold">{toast.title}</Text>
        {toast.message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {toast.message}
          </Text>
        )}
      </View>
      <IconButton icon={X} size={16} label={t('actions.dismiss')} onPress={dismissToast} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.lg,
    backgroundColor: scheme === 'dark' ? colors.surfaceOverlay : colors.surface,
  },
  edge: { width: 3, alignSelf: 'stretch' },
  labels: { flex: 1, paddingVertical: spacing.sm },
}));
