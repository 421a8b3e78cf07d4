import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import { MessagePage } from '../../components/layout/MessagePage';
import { useAccount, useMembership } from '../../store/AccountContext';
import { useSwitcher } from '../../store/SwitcherContext';

/** Replaces the drawer while the provider has suspended the masjid. */
export function SuspendedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, masjidName } = useMembership();
  const canSwitch = useAccount().memberships.length > 1;
  const { openSwitcher } = useSwitcher();
  const isAdmin = role === 'admin';
  const exportAction: ButtonProps = {
    label: t('account.suspended.export'),
    icon: 'tray-arrow-down',
    onPress: () => navigation.navigate('Export'),
  };
  return (
    <MessagePage
      icon="pause-circle-outline"
      title={t('account.suspended.title', { masjidName })}
      message={t(
        isAdmin
          ? 'account.suspended.adminMessage'
          : 'account.suspended.memberMessage',
      )}
      action={isAdmin ? exportAction : undefined}
    >
      {canSwitch && (
        <TextButton
          icon="account-switch-outline"
          label={t('account.switcher.title')}
          onPress={openSwitcher}
        />
      )}
      <TextButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </MessagePage>
  );
}
