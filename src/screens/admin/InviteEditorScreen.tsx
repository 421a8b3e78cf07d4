import { useTranslation } from 'react-i18next';

import { LoginInviteForm } from '../../components/invite/LoginInviteForm';
import { NewPersonInviteForm } from '../../components/invite/NewPersonInviteForm';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function InviteEditorScreen({
  navigation,
  route,
}: ScreenProps<'InviteEditor'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  function handleSent() {
    showToast(t('invite.sent'));
    navigation.goBack();
  }
  return route.params ? (
    <LoginInviteForm {...route.params} onSent={handleSent} />
  ) : (
    <NewPersonInviteForm onSent={handleSent} />
  );
}
