import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { QueueBanner } from './QueueBanner';

interface RegisterBannerProps {
  isFuture: boolean;
  isSaved: boolean;
  cancellationReason: string | undefined;
}

/** The queue's banner waits for the save: coming and going, it would move rows between taps. */
export function RegisterBanner({
  isFuture,
  isSaved,
  cancellationReason,
}: RegisterBannerProps) {
  const { t } = useTranslation();
  if (isSaved) {
    return <QueueBanner />;
  }
  if (cancellationReason !== undefined) {
    return (
      <Banner
        tone="neutral"
        icon="calendar-remove-outline"
        title={t('register.cancelledTitle')}
        message={cancellationReason}
      />
    );
  }
  return (
    isFuture && (
      <Banner
        tone="info"
        icon="calendar-clock-outline"
        title={t('register.future.title')}
        message={t('register.future.message')}
      />
    )
  );
}
