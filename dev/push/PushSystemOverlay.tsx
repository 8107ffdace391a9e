import { useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../src/components/ui/button/Button';
import { Logo } from '../../src/components/ui/logo/Logo';
import { Text } from '../../src/components/ui/text/Text';
import { Touchable } from '../../src/components/ui/touchable/Touchable';
import { darkPalette, radii, spacing } from '../../src/styles/tokens';
import type { RelayPushSystem } from './RelayPushSystem';

const BANNER_TIMEOUT_MS = 6000;
const DIALOG_TITLES = {
  prompt: 'Allow Tidemark to send you notifications?',
  settings: 'Notification settings for Tidemark',
};

/** Draws what the operating system would: the permission dialog and the notification banner. */
export function PushSystemOverlay({ pushSystem }: { pushSystem: RelayPushSystem }) {
  const { overlayStore } = pushSystem;
  const { dialog, banner } = useStore(overlayStore);

  useEffect(() => {
    const timer = setTimeout(() => overlayStore.setState({ banner: null }), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [banner, overlayStore]);

  return (
    <>
      {banner && (
        <Touchable
          testID="system-notification"
          style={[styles.panel, styles.banner]}
          onPress={() => {
            overlayStore.setState({ banner: null });
            pushSystem.tapNotification(banner);
          }}
        >
          <Logo size={32} />
          <View style={styles.labels}>
            <Text weight="semibold">{banner.title}</Text>
            <Text variant="caption" color="textSecondary">
              {banner.body}
            </Text>
          </View>
        </Touchable>
      )}
      {dialog && (
        <Modal transparent aria-label={DIALOG_TITLES[dialog.kind]}>
          <View testID="system-permission-dialog" style={styles.backdrop}>
            <View style={styles.panel}>
              <Text variant="subheading" align="center">
                {DIALOG_TITLES[dialog.kind]}
              </Text>
              <Text variant="caption" color="textSecondary" align="center">
                A stand-in for the phone’s own dialog.
              </Text>
              <Button label="Allow" onPress={() => dialog.onAnswer('granted')} />
              <Button label="Deny" variant="secondary" onPress={() => dialog.onAnswer('denied')} />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 48, backgroundColor: '#000000AA' },
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: darkPalette.borderStrong,
  },
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  labels: { flex: 1 },
});
