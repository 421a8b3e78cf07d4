import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/account/CredentialFields';
import { IntroCard } from '../../components/account/IntroCard';
import { EmptyState } from '../../components/common/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { usePasswordReset } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { vPasswordResetRequest } from '../../services/generated/valibot.gen';
import type { ScreenProps } from '../../types/navigation';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { requestReset } = usePasswordReset();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useForm({
    resolver: valibotResolver(vPasswordResetRequest),
    defaultValues: { email: route.params.email },
  });
  const submission = useFormSubmission(form, async values => {
    await requestReset(values);
    setRequestedEmail(values.email.trim());
  });

  return requestedEmail ? (
    <Screen title={t('account.forgot.title')} hasCloseButton>
      <ScrollBody>
        <EmptyState
          icon="email-check-outline"
          title={t('account.forgot.sentTitle')}
          message={t('account.forgot.sentMessage', { email: requestedEmail })}
          action={{
            label: t('account.forgot.enterCode'),
            variant: 'secondary',
            onPress: () => navigation.navigate('Join'),
          }}
        />
      </ScrollBody>
    </Screen>
  ) : (
    <FormScreen
      title={t('account.forgot.title')}
      submission={submission}
      submitButton={{
        label: t('account.forgot.submit'),
        icon: 'email-fast-outline',
      }}
    >
      <IntroCard
        icon="lock-reset"
        title={t('account.forgot.heading')}
        message={t('account.forgot.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
