import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasScreenLock } from '../../hooks/useAppLock';
import { describeSignOut } from '../../i18n/formatText';
import { createRegisterSync } from '../../services/register/registerSync';
import type { Services } from '../../services/startServices';
import { useServices } from '../../store/ServicesContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function UnlockCard() {
  const { t } = useTranslation();
  const { appLock } = useServices();
  const hasScreenLock = useHasScreenLock();
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (isSigningOut) {
    return <SignOutCard onCancel={() => setIsSigningOut(false)} />;
  }
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('lock.title')}
      </AppText>
      <AppText color="textMuted">
        {t(hasScreenLock ? 'lock.message' : 'lock.cannotUnlock')}
      </AppText>
      <Button
        icon="fingerprint"
        label={t('common.tryAgain')}
        isDisabled={!hasScreenLock}
        onPress={() => void appLock.unlock()}
      />
      <Button
        variant="secondary"
        icon="logout"
        label={t('account.signOut.action')}
        onPress={() => setIsSigningOut(true)}
      />
    </Card>
  );
}

/** Reads SQLite, because the lock is mounted above the register's context. */
function countQueuedRegisters(services: Services): number {
  const userId = services.auth.getSignedInState()?.account.id ?? '';
  return createRegisterSync(services, userId).queue.registers.get().length;
}

/** Confirms in place, because the lock covers every dialog. */
function SignOutCard({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [count] = useState(() => countQueuedRegisters(services));
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('account.signOut.title')}
      </AppText>
      <AppText color="textMuted">{describeSignOut(count)}</AppText>
      <Button
        label={t('account.signOut.action')}
        onPress={() => void services.auth.signOut()}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Card>
  );
}
