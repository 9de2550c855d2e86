import type { NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext, type ShowToast } from '../../hooks/feedback/useToast';
import type { RootStackParamList } from '../../types/navigation';
import { CurrentToastContext, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 4000;
/** A navigation within this time is the action's own, such as a saved form closing. */
export const NAVIGATION_GRACE_MS = 300;

interface ToastProviderProps {
  navigationRef: NavigationContainerRef<RootStackParamList>;
  children: ReactNode;
}

/** Holds a toast until it times out, or the employee goes to another screen. */
export function ToastProvider({ navigationRef, children }: ToastProviderProps) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'good') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const hideToast = () => setToast(null);
    const hideTimer = setTimeout(hideToast, TOAST_DURATION_MS);
    const graceTimer = setTimeout(
      () => navigationRef.addListener('state', hideToast),
      NAVIGATION_GRACE_MS,
    );
    return () => {
      clearTimeout(hideTimer);
      clearTimeout(graceTimer);
      navigationRef.removeListener('state', hideToast);
    };
  }, [toast, navigationRef]);

  return (
    <ToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
