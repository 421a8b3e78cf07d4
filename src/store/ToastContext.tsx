import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from '../components/common/Toast';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const durationsMs = { success: 2_500, danger: 5_000 };

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const [ToastContext, useToast] =
  createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const { appLock } = useServices();
  const [toast, setToast] = useState<ToastProps>();
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      setToast({ message, tone });
      if (appLock.status.get() !== 'locked') {
        AccessibilityInfo.announceForAccessibility(message);
      }
    },
    [appLock],
  );

  useEffect(() => {
    const timer =
      toast && setTimeout(() => setToast(undefined), durationsMs[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
