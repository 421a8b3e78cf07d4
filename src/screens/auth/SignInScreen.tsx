import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BrandedPage } from '../../components/account/BrandedPage';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { FormTextField } from '../../components/form/FormTextField';
import { useSignIn } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useObservable } from '../../hooks/useObservable';
import { vCredentials } from '../../services/generated/valibot.gen';
import { useServices } from '../../store/ServicesContext';

export function SignInScreen() {
  const { t } = useTranslation();
  const isExpired =
    useObservable(useServices().auth.state).status === 'expired';
  const form = useForm({
    resolver: valibotResolver(vCredentials),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, error } = useFormSubmission(form, useSignIn());

  return (
    <BrandedPage>
      <Card>
        <AppText variant="title" role="heading">
          {t('account.signIn.title')}
        </AppText>
        {isExpired && !error && (
          <Banner
            isInset
            tone="info"
            icon="information-outline"
            title={t('account.signIn.expiredTitle')}
            message={t('account.signIn.expiredMessage')}
          />
        )}
        <ErrorBanner
          isInset
          error={error}
          title={t('account.signIn.failed')}
          onRetry={submit}
        />
        <FormTextField
          control={form.control}
          name="email"
          label={t('account.email')}
          placeholder={t('account.emailPlaceholder')}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('account.password')}
          icon="lock-outline"
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Button
          label={t('account.signIn.submit')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      </Card>
    </BrandedPage>
  );
}
