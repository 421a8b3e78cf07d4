import { useTranslation } from 'react-i18next';

import { getRefusal } from '../../services/apiErrors';
import { Banner } from '../common/Banner';
import { OfficeLinks } from './OfficeLinks';

export function isSuspensionError(error: unknown): boolean {
  return getRefusal(error)?.code === 'masjid_suspended';
}

/** Export is the only operation that a suspended masjid keeps. */
export function SuspendedOffice() {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        isInset
        tone="warning"
        icon="pause-circle-outline"
        title={t('office.suspended.title')}
        message={t('office.suspended.message')}
      />
      <OfficeLinks tone="info" screens={['Export']} />
    </>
  );
}
