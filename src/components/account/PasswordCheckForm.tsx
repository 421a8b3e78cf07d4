import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountMutations } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { vPasswordConfirmation } from '../../services/generated/valibot.gen';
import { AppText } from '../common/AppText';
import { ErrorBanner } from '../common/ErrorBanner';
import { SubmitButton } from '../form/SubmitButton';
import { PasswordField } from './CredentialFields';

export function PasswordCheckForm({ onCorrect }: { onCorrect: () => void }) {
  const { t } = useTranslation();
  const { verifyPassword } = useAccountMutations();
  const form = useForm({
    resolver: valibotResolver(vPasswordConfirmation),
    defaultValues: { password: '' },
  });
  const { submit, isSubmitting, error } = useFormSubmission(form, values =>
    verifyPassword(values).then(onCorrect),
  );
  return (
    <>
      <AppText color="textMuted">
        {t('account.switcher.confirmMessage')}
      </AppText>
      <ErrorBanner isInset error={error} onRetry={submit} />
      {/* Autofill would answer for whoever holds the phone. */}
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <SubmitButton
        label={t('account.switcher.submit')}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
