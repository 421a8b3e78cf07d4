import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCanAddLearners } from '../../hooks/useClasses';
import { useDraft } from '../../hooks/useRegisterEditor';
import type { RegisterKey } from '../../services/register/registerKey';
import type { RegisterView } from '../../services/register/registerView';
import { AddLearnersButton } from '../classes/AddLearnersButton';
import { Button } from '../common/Button';

interface RegisterActionProps {
  registerKey: RegisterKey;
  view: RegisterView;
  isFuture: boolean;
  onSave: () => void;
}

/** Save while there is something to save, and otherwise Done. An admin can fill an empty class. */
export function RegisterAction({
  registerKey,
  view,
  isFuture,
  onSave,
}: RegisterActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useDraft(registerKey, marks => marks.size > 0);
  const canAddLearners = useCanAddLearners(registerKey.classId);
  const canSave =
    !isFuture && (hasDraft || (!view.isSaved && view.entries.length > 0));
  if (view.entries.length === 0 && canAddLearners) {
    return <AddLearnersButton classId={registerKey.classId} />;
  }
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
