import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BrandedPage } from '../../components/account/BrandedPage';
import {
  EmailField,
  ForgotPasswordButton,
  PasswordField,
} from '../../components/account/CredentialFields';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, RowGroup } from '../../components/common/Card';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { getNextKeyProps } from '../../components/form/FormTextField';
import { useSignIn } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useObservable } from '../../hooks/useObservable';
import { vCredentials } from '../../services/generated/valibot.gen';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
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
        <EmailField
          control={form.control}
          name="email"
          {...getNextKeyProps(() => form.setFocus('password'))}
        />
        <PasswordField
          control={form.control}
          name="password"
          onSubmitEditing={submit}
        />
        <ForgotPasswordButton getEmail={() => form.getValues('email')} />
        <Button
          label={t('account.signIn.submit')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      </Card>
      <RowGroup>
        <ListRow
          title={t('account.signIn.newHere')}
          subtitle={t('account.signIn.joinHint')}
          leading={<IconBox icon="link-variant" />}
          onPress={() => navigation.navigate('Join')}
        />
      </RowGroup>
    </BrandedPage>
  );
}
