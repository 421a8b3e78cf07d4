import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRegisterQueue } from '../../hooks/useRegisterQueue';
import { Banner } from '../common/Banner';

/** Opens the list of queued registers. It renders nothing while that list needs no attention. */
export function QueueBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { waiting, rejected, conflicts, isDelayed } = useRegisterQueue();
  const openQueue = () => navigation.navigate('RegisterQueue');

  if (rejected.length > 0) {
    return (
      <Banner
        tone="danger"
        icon="cloud-alert-outline"
        title={t('register.queue.rejected', { count: rejected.length })}
        message={t('register.queue.review')}
        onPress={openQueue}
      />
    );
  }
  if (waiting.length > 0 && isDelayed) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={t('register.queue.queued', { count: waiting.length })}
        message={t('register.queue.explanation')}
        onPress={openQueue}
      />
    );
  }
  if (conflicts.length > 0) {
    return (
      <Banner
        tone="info"
        icon="information-outline"
        title={t('register.queue.conflicts', { count: conflicts.length })}
        message={t('register.queue.review')}
        onPress={openQueue}
      />
    );
  }
  return null;
}
