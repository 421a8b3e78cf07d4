import { useTranslation } from 'react-i18next';

import { useHasScreenLock } from '../../hooks/useAppLock';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../store/ServicesContext';
import { useToast } from '../../store/ToastContext';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

export function AppLockRow() {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const showToast = useToast();
  const isEnabled = useObservable(appLock.isEnabled);
  const hasScreenLock = useHasScreenLock();

  async function toggleLock() {
    if (isEnabled) {
      await appLock.isEnabled.save(false);
    } else if (!(await appLock.enable())) {
      showToast(t('lock.enableFailed'), 'danger');
    }
  }

  const text = {
    title: t('lock.setting'),
    subtitle: t(hasScreenLock ? 'lock.description' : 'lock.unavailable'),
  };
  return hasScreenLock || isEnabled ? (
    <SwitchRow
      {...text}
      leading={<IconBox icon="fingerprint" tone="success" />}
      isChecked={isEnabled}
      onPress={() => void toggleLock()}
    />
  ) : (
    <ListRow
      {...text}
      leading={<IconBox icon="fingerprint" tone="neutral" />}
    />
  );
}
