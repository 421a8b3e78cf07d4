import { useTranslation } from 'react-i18next';

import { IconNote } from '../common/IconNote';
import { ProgressBar } from '../common/ProgressBar';

export function UploadProgress({ fraction }: { fraction: number }) {
  const label = useTranslation().t('resource.uploading');
  return (
    <>
      <IconNote icon="cloud-upload-outline" text={label} />
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
