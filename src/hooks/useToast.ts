import { useLayoutEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useServices } from '../context/ServicesContext';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;

export interface ToastContent {
  kind: 'success' | 'error';
  message: string;
  onUndo?(): Promise<unknown>;
}

interface ToastActions {
  showSuccessToast(message: string, onUndo?: () => Promise<unknown>): void;
  showErrorToast(message: string): void;
}

export function useToast(): ToastActions {
  const { playHaptic } = useServices();

  function presentToast(content: ToastContent): void {
    const needsAttention = content.kind === 'error' || content.onUndo !== undefined;
    Toast.show({
      props: content,
      visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
    playHaptic(content.kind === 'error' ? 'warning' : 'success');
    AccessibilityInfo.announceForAccessibility(content.message);
  }

  return {
    showSuccessToast: (message, onUndo) => presentToast({ kind: 'success', message, onUndo }),
    showErrorToast: (message) => presentToast({ kind: 'error', message }),
  };
}

/** An earlier toast would cover the controls of a new sheet or screen, and Undo could be hit. */
export function useToastDismissalOnMount(): void {
  useLayoutEffect(() => Toast.hide(), []);
}
