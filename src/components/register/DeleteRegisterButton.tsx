import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAbsenceMutations } from '../../hooks/useAbsences';
import { useAction } from '../../hooks/useAction';
import { useLocalRegisters } from '../../hooks/useSessions';
import type { RegisterKey } from '../../services/register/registerKey';
import { getLocalState } from '../../services/register/sessionStates';
import { useDates } from '../../store/DatesContext';
import { SubmitButton } from '../form/SubmitButton';

/** Hidden while this phone has unsent marks for the register, which would create it again. */
export function DeleteRegisterButton({
  registerKey,
}: {
  registerKey: RegisterKey;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { deleteRegister } = useAbsenceMutations();
  const { runAction, isBusy } = useAction();
  const hasUnsentMarks = !!getLocalState(registerKey, useLocalRegisters());
  const { classId, date } = registerKey;

  const confirmDeletion = () =>
    runAction({
      confirmation: {
        icon: 'trash-can-outline',
        title: t('register.delete.title'),
        message: t('register.delete.message', {
          date: dates.formatLongDate(date),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      sendRequest: () => deleteRegister({ path: { classId, date } }),
      successMessage: t('register.delete.done'),
      onSuccess: () => navigation.goBack(),
    });

  return (
    !hasUnsentMarks && (
      <SubmitButton
        variant="dangerSecondary"
        icon="trash-can-outline"
        label={t('register.delete.action')}
        isCompact
        isBusy={isBusy}
        onPress={confirmDeletion}
      />
    )
  );
}
