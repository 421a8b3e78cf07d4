import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useAccountMutations } from '../../hooks/useAuthentication';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { vAccountChange } from '../../services/generated/valibot.gen';
import { useAccount } from '../../store/AccountContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { displayName, email, memberships } = useAccount();
  const { updateAccount } = useAccountMutations();
  const hasLearners = memberships.some(({ role }) => role === 'learner');
  const form = useForm({
    resolver: valibotResolver(vAccountChange),
    defaultValues: { displayName },
  });
  const submission = useFormSubmission(form, async values => {
    await updateAccount(values);
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('account.profile.title')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.profile.name')}
        hint={hasLearners ? t('account.profile.learnerNameHint') : undefined}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <RowGroup>
        <ListRow
          title={t('account.email')}
          subtitle={email}
          leading={<IconBox icon="email-outline" tone="neutral" />}
        />
        <ListRow
          title={t('account.changePassword')}
          leading={<IconBox icon="lock-outline" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
    </FormScreen>
  );
}
