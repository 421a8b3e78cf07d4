import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useInviteMutations } from '../../hooks/useInvites';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { vLoginInviteDraft } from '../../services/generated/valibot.gen';
import { EmailField } from '../account/CredentialFields';
import { IntroCard } from '../account/IntroCard';
import { FormScreen } from '../form/FormScreen';

interface LoginInviteFormProps {
  membershipId: string;
  displayName: string;
  onSent: () => void;
}

/** Invites a login for a member whom the masjid already has. */
export function LoginInviteForm({
  membershipId,
  displayName,
  onSent,
}: LoginInviteFormProps) {
  const { t } = useTranslation();
  const { createLoginInvite } = useInviteMutations();
  const form = useForm({
    resolver: valibotResolver(vLoginInviteDraft),
    defaultValues: { id: useNewRecordId(), membershipId, email: '' },
  });
  const submission = useFormSubmission(form, body =>
    createLoginInvite({ body }).then(onSent),
  );
  return (
    <FormScreen
      title={t('invite.editor.loginTitle')}
      submission={submission}
      submitButton={{
        label: t('invite.editor.submit'),
        icon: 'email-fast-outline',
      }}
    >
      <IntroCard
        icon="account-key-outline"
        title={displayName}
        message={t('invite.editor.loginMessage')}
      />
      <EmailField
        control={form.control}
        name="email"
        placeholder={undefined}
        hint={t('invite.editor.emailHint')}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
