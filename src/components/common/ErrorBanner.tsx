import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/errorMessages';
import { isTransientError } from '../../services/apiErrors';
import { Banner } from './Banner';

interface ErrorBannerProps {
  /** Nothing renders while this is null or undefined. */
  error: unknown;
  /** Defaults to the title of a failed send. */
  title?: string;
  /** Offered only if a retry could succeed. */
  onRetry?: () => void;
  /** Replaces the error's description while a retry is offered. */
  retryMessage?: string;
  isInset?: boolean;
}

export function ErrorBanner({
  error,
  title,
  onRetry,
  retryMessage,
  isInset,
}: ErrorBannerProps) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const canRetry = onRetry && isTransientError(error);
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={title ?? t('common.sendFailed')}
      message={canRetry && retryMessage ? retryMessage : describeError(error)}
      action={
        canRetry ? { label: t('common.tryAgain'), onPress: onRetry } : undefined
      }
      isInset={isInset}
    />
  );
}
