import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDraft } from '../../hooks/useRegisterEditor';
import { formatStaffName, joinDetails } from '../../i18n/formatText';
import type { Register } from '../../services/generated';
import type { RegisterKey } from '../../services/register/registerKey';
import { useMembership } from '../../store/AccountContext';
import { useConfirm } from '../../store/ConfirmContext';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { DeleteRegisterButton } from './DeleteRegisterButton';

interface RegisterFooterProps {
  registerKey: RegisterKey;
  register: Register;
  onDiscardDraft: () => void;
}

export function RegisterFooter({
  registerKey,
  register,
  onDiscardDraft,
}: RegisterFooterProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const requestConfirmation = useConfirm();
  const isAdmin = useMembership().role === 'admin';
  const hasDraft = useDraft(registerKey, marks => marks.size > 0);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'undo',
      title: t('register.discardDraft.title'),
      message: t('register.discardDraft.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscardDraft();
    }
  }

  return (
    <View style={styles.footer}>
      {register.registerTakenAt !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {joinDetails(
            t('register.takenBy', {
              name: formatStaffName(register.takenBy ?? ''),
            }),
            dates.formatInstant(register.registerTakenAt),
          )}
        </AppText>
      )}
      {hasDraft && (
        <TextButton
          icon="undo"
          label={t('register.discardDraft.action')}
          onPress={() => void confirmDiscard()}
        />
      )}
      {isAdmin && register.registerTakenAt !== null && !hasDraft && (
        <DeleteRegisterButton registerKey={registerKey} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.md, gap: spacing.sm },
});
