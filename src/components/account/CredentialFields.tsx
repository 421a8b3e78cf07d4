import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../common/TextButton';
import type { TextFieldProps } from '../common/TextField';
import { type FormFieldProps, FormTextField } from '../form/FormTextField';

type CredentialFieldProps<Input extends FieldValues, Output> = FormFieldProps<
  Input,
  Output
> &
  Partial<Omit<TextFieldProps, 'value'>>;

export function EmailField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.email')}
      placeholder={t('account.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.password')}
      icon="lock-outline"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function NewPasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.newPassword')}
      hint={t('account.newPasswordHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function ForgotPasswordButton({
  getEmail,
}: {
  getEmail: () => string | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      label={t('account.forgot.title')}
      onPress={() =>
        navigation.navigate('ForgotPassword', { email: getEmail() ?? '' })
      }
      style={{ alignSelf: 'flex-end' }}
    />
  );
}
