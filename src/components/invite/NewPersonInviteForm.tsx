import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useInviteMutations } from '../../hooks/useInvites';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { vInviteDraft } from '../../services/generated/valibot.gen';
import { EmailField } from '../account/CredentialFields';
import { useClassOptions } from '../classes/useClassOptions';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { IconBox } from '../common/IconBox';
import { FormScreen } from '../form/FormScreen';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField, getNextKeyProps } from '../form/FormTextField';

const vInviteForm = v.object({ ...vInviteDraft.entries, classId: v.string() });

const roleChoices = [
  { role: 'teacher', icon: 'clipboard-check-outline' },
  { role: 'learner', icon: 'school-outline' },
  { role: 'admin', icon: 'briefcase-outline' },
] as const;

export function NewPersonInviteForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation();
  const { createInvite } = useInviteMutations();
  const classOptions = useClassOptions(t('invite.editor.noClass'));
  const form = useForm({
    resolver: valibotResolver(vInviteForm),
    defaultValues: {
      id: useNewRecordId(),
      role: 'teacher' as const,
      displayName: '',
      email: '',
      classId: '',
    },
  });
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const canHaveClass = selectedRole !== 'admin';
  const submission = useFormSubmission(form, ({ classId, ...draft }) =>
    createInvite({
      body: canHaveClass && classId ? { ...draft, classId } : draft,
    }).then(onSent),
  );

  return (
    <FormScreen
      title={t('invite.create')}
      submission={submission}
      submitButton={{
        label: t('invite.editor.submit'),
        icon: 'email-fast-outline',
      }}
    >
      <RowGroup>
        {roleChoices.map(({ role, icon }) => (
          <ChoiceRow
            key={role}
            role="radio"
            title={t(`common.roles.${role}`)}
            subtitle={t(`invite.editor.roles.${role}`)}
            leading={<IconBox icon={icon} />}
            isChecked={role === selectedRole}
            onPress={() => form.setValue('role', role)}
          />
        ))}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('invite.editor.name')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextKeyProps(() => form.setFocus('email'))}
      />
      <EmailField
        control={form.control}
        name="email"
        placeholder={undefined}
        hint={t('invite.editor.emailHint')}
        autoComplete="off"
        enterKeyHint="done"
      />
      {canHaveClass && (
        <FormSelectField
          control={form.control}
          name="classId"
          label={t('invite.editor.class')}
          options={classOptions}
        />
      )}
    </FormScreen>
  );
}
