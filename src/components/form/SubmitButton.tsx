import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../common/Button';
import { IconNote } from '../common/IconNote';

/** A button that sends a request. Offline it is disabled, and says why. */
export function SubmitButton(props: ButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNote />
      <Button {...props} isDisabled={props.isDisabled || !isOnline} />
    </>
  );
}

/** Explains disabled actions while the phone is offline, and otherwise renders nothing. */
export function OfflineNote() {
  const { t } = useTranslation();
  return (
    !useIsOnline() && (
      <IconNote icon="wifi-off" text={t('common.offline.actionDisabled')} />
    )
  );
}
