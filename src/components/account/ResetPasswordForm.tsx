import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePasswordReset } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { vPasswordReset } from '../../services/generated/valibot.gen';
import { useToast } from '../../store/ToastContext';
import { NewPasswordField } from './CredentialFields';
import { PasswordFormScreen } from './PasswordFormScreen';

export function ResetPasswordForm({
  code,
  email,
}: {
  code: string;
  email: string;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { resetPassword } = usePasswordReset();
  const form = useForm({
    resolver: valibotResolver(vPasswordReset),
    defaultValues: { code, newPassword: '' },
  });
  const submission = useFormSubmission(form, async values => {
    await resetPassword(values);
    showToast(t('account.passwordChanged'));
  });
  return (
    <PasswordFormScreen email={email} submission={submission}>
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
    </PasswordFormScreen>
  );
}
