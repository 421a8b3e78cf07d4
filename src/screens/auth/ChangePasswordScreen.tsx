import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ForgotPasswordButton,
  NewPasswordField,
  PasswordField,
} from '../../components/account/CredentialFields';
import { PasswordFormScreen } from '../../components/account/PasswordFormScreen';
import { getNextKeyProps } from '../../components/form/FormTextField';
import { useAccountMutations } from '../../hooks/useAuthentication';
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
  const { changePassword } = useAccountMutations();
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
    <PasswordFormScreen email={email} submission={submission}>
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
    </PasswordFormScreen>
  );
}
