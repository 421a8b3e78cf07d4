import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ForgotPasswordButton,
  PasswordField,
} from '../../components/account/CredentialFields';
import { IntroCard } from '../../components/account/IntroCard';
import { MembershipList } from '../../components/account/MembershipList';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { Section } from '../../components/layout/Section';
import { useAccountMutations } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useObservable } from '../../hooks/useObservable';
import { vPasswordConfirmation } from '../../services/generated/valibot.gen';
import { useAccount } from '../../store/AccountContext';
import { useRegisterSync } from '../../store/RegisterSyncContext';
import { useToast } from '../../store/ToastContext';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { email, memberships } = useAccount();
  const { deleteAccount } = useAccountMutations();
  const queuedRegisters = useObservable(useRegisterSync().queue.registers);
  const form = useForm({
    resolver: valibotResolver(vPasswordConfirmation),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, async values => {
    await deleteAccount(values);
    showToast(t('account.deletion.done'));
  });
  return (
    <FormScreen
      title={t('account.deletion.action')}
      submission={submission}
      submitButton={{
        label: t('account.deletion.submit'),
        icon: 'delete-outline',
        variant: 'danger',
      }}
    >
      <IntroCard
        tone="danger"
        icon="alert-outline"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning')}
      />
      {queuedRegisters.length > 0 && (
        <Banner
          isInset
          tone="warning"
          icon="cloud-off-outline"
          title={t('account.deletion.unsentRegisters')}
        />
      )}
      {memberships.length > 0 && (
        <Section title={t('account.deletion.profiles')}>
          <MembershipList />
        </Section>
      )}
      {memberships.some(({ role }) => role === 'learner') && (
        <AppText variant="caption" color="textMuted">
          {t('account.deletion.marksStay')}
        </AppText>
      )}
      <PasswordField
        control={form.control}
        name="password"
        hint={t('account.deletion.passwordHint')}
        enterKeyHint="done"
      />
      <ForgotPasswordButton getEmail={() => email} />
    </FormScreen>
  );
}
