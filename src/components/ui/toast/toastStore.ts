import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  tone: 'success' | 'error' | 'info' | 'warning';
  title: string;
  message?: string;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts, in mount order. The last one is the topmost and shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Shows `toast` in place of the current one and announces it to screen readers. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.message].filter(Boolean).join('. '),
  );
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Registers a host and returns the function that removes it. The last removal drops the toast. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds, toast }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
      toast: hostIds.length > 1 ? toast : null,
    }));
}
