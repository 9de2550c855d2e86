import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ToastContext, type ShowToast } from '../../hooks/feedback/useToast';
import { Toast, type ToastProps } from './Toast';

const TOAST_DURATION_MS = 4000;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'good') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
