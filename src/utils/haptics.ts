import * as Haptics from 'expo-haptics';

// Haptics are optional feedback: a device without a vibration motor rejects the call.
function ignoreError(): void {}

/** For a crosshair step or a changed selection. */
export function triggerSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

/** For a long press or a swipe that crosses its threshold. */
export function triggerImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
}
