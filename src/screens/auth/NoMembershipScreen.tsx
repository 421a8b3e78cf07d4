import { useTranslation } from 'react-i18next';

import { MessagePage } from '../../components/layout/MessagePage';
import { useConfirmedSignOut } from '../../hooks/useAuthentication';

export function NoMembershipScreen() {
  const { t } = useTranslation();
  const signOut = useConfirmedSignOut();
  return (
    <MessagePage
      icon="mosque-outline"
      title={t('account.noMembership.title')}
      message={t('account.noMembership.message')}
      action={{
        label: t('account.signOut.action'),
        icon: 'logout',
        variant: 'secondary',
        onPress: () => void signOut(),
      }}
    />
  );
}
