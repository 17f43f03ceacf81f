import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { ToastContext } from '../../hooks/useToast';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export function ToastProvider({ children }) {
  const { haptics } = useAdapters();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const toasts = useMemo(
    () => ({
      showSuccess(message, action) {
        haptics.notifySuccess();
        setToast({ message, action });
      },
      showError(message) {
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        setToast({ message, isError: true });
      },
      dismissToast: () => setToast(null),
    }),
    [haptics],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
