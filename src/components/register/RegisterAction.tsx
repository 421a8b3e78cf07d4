import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDraft } from '../../hooks/useRegisterEditor';
import type { RegisterKey } from '../../services/register/registerKey';
import type { RegisterView } from '../../services/register/registerView';
import { Button } from '../common/Button';

interface RegisterActionProps {
  registerKey: RegisterKey;
  view: RegisterView;
  isFuture: boolean;
  onSave: () => void;
}

/** Save while there is something to save, and otherwise Done. */
export function RegisterAction({
  registerKey,
  view,
  isFuture,
  onSave,
}: RegisterActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useDraft(registerKey, marks => marks.size > 0);
  const canSave =
    !isFuture && (hasDraft || (!view.isSaved && view.entries.length > 0));
  return canSave ? (
    <Button
      icon="check"
      label={t(view.isSaved ? 'register.saveChanges' : 'register.save')}
      onPress={onSave}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('common.done')}
      onPress={() => navigation.goBack()}
    />
  );
}
