import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { Toast, type ToastProps } from '../components/common/Toast';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createRequiredContext } from './createRequiredContext';

const durationsMs = { success: 2_500, danger: 5_000 };

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const [ToastContext, useToast] =
  createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastProps>();
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );
  useAnnouncement(toast?.message);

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
