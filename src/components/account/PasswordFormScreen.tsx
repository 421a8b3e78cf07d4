import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSubmission } from '../../hooks/useFormSubmission';
import { FormScreen } from '../form/FormScreen';
import { IntroCard } from './IntroCard';

/** The frame of a form that sets a new password for `email`. */
export function PasswordFormScreen({
  email,
  submission,
  children,
}: PropsWithChildren<{ email: string; submission: FormSubmission }>) {
  const { t } = useTranslation();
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
      {children}
    </FormScreen>
  );
}
