import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../../styles/createThemedStyles';
import { durations, radii, spacing } from '../../../styles/tokens';
import { IconButton } from '../icon-button/IconButton';
import { Text } from '../text/Text';
import { ToastHost } from '../toast/ToastHost';

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** Also the accessible name of the dialog. */
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Replaces the title and subtitle. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: durations.sheet };

/**
 * A bottom sheet that fits its content and scrolls when the content is taller than the screen.
 * The native `Modal` confines screen reader focus and keeps the caller's React context.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  header,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={onClose}
          style={styles.backdrop}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={windowHeight - insets.top - spacing.md}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              <View style={styles.header}>
                {leading}
                <View style={styles.titles}>
                  {header ?? (
                    <>
                      <Text variant="heading" role="heading" aria-level={2}>
                        {title}
                      </Text>
                      {subtitle !== undefined && (
                        <Text variant="caption" color="textMuted">
                          {subtitle}
                        </Text>
                      )}
                    </>
                  )}
                </View>
                <IconButton
                  icon={X}
                  label={t('actions.close')}
                  onPress={onClose}
                  style={styles.closeButton}
                />
              </View>
              {children}
              {footer}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

// The library's own background and handle announce themselves as sliders, in English only.
function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop, opacity: 0.6 },
  background: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.surfaceRaised,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  closeButton: { marginRight: -spacing.sm },
}));
