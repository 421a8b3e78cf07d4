import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ForgotPasswordButton,
  NewPasswordField,
  PasswordField,
} from '../../components/account/CredentialFields';
import { IntroCard } from '../../components/account/IntroCard';
import { FormScreen } from '../../components/form/FormScreen';
import { getNextKeyProps } from '../../components/form/FormTextField';
import { useAccountActions } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { vPasswordChange } from '../../services/generated/valibot.gen';
import { useAccount } from '../../store/AccountContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { email } = useAccount();
  const { changePassword } = useAccountActions();
  const form = useForm({
    resolver: valibotResolver(vPasswordChange),
    defaultValues: { password: '', newPassword: '' },
  });
  const submission = useFormSubmission(form, async values => {
    await changePassword(values);
    showToast(t('account.passwordChanged'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('account.changePassword')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <IntroCard
        icon="lock-reset"
        title={email}
        message={t('account.otherPhonesSignedOut')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.currentPassword')}
        {...getNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
      <ForgotPasswordButton getEmail={() => email} />
    </FormScreen>
  );
}
