import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { TextButton } from '../../components/common/TextButton';
import { MessagePage } from '../../components/layout/MessagePage';
import { useConfirmedSignOut } from '../../hooks/useAuthentication';
import type { ScreenProps } from '../../types/navigation';

export function NoMembershipScreen({
  navigation,
}: ScreenProps<'NoMembership'>) {
  const { t } = useTranslation();
  const signOut = useConfirmedSignOut();
  return (
    <MessagePage
      icon="mosque-outline"
      title={t('account.noMembership.title')}
      message={t('account.noMembership.message')}
      action={{
        label: t('join.title'),
        icon: 'link-variant',
        onPress: () => navigation.navigate('Join'),
      }}
    >
      <TextButton
        label={t('account.signOut.action')}
        onPress={() => void signOut()}
      />
      <DeleteAccountButton />
    </MessagePage>
  );
}
