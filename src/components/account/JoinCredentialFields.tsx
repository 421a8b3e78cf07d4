import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JoinFormValues } from '../../hooks/useJoin';
import type { InvitePreview } from '../../services/generated';
import { getNextKeyProps } from '../form/FormTextField';
import {
  EmailField,
  ForgotPasswordButton,
  PasswordField,
} from './CredentialFields';

interface JoinCredentialFieldsProps {
  form: UseFormReturn<JoinFormValues>;
  invite: InvitePreview | undefined;
  onSubmit: () => void;
}

/** The same two fields create a login or sign in to one. Only an invite says which its email needs. */
export function JoinCredentialFields({
  form,
  invite,
  onSubmit,
}: JoinCredentialFieldsProps) {
  const { t } = useTranslation();
  const email = useWatch({ control: form.control, name: 'email' });
  const hasLogin = invite?.email === email ? invite?.hasLogin : undefined;
  const knownLoginHint = t(
    hasLogin ? 'join.login.existingHint' : 'account.newPasswordHint',
  );
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        hint={
          hasLogin === undefined ? t('join.login.eitherHint') : knownLoginHint
        }
        autoComplete={hasLogin ? 'current-password' : 'new-password'}
        onSubmitEditing={onSubmit}
      />
      {hasLogin !== false && <ForgotPasswordButton getEmail={() => email} />}
    </>
  );
}
