import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorPlaceholder } from '../../components/form/EditorPlaceholder';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberFields } from '../../components/office/MemberFields';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useMember, useMemberMutations } from '../../hooks/useMembers';
import type { MemberDetails } from '../../services/generated';
import { vMemberInput } from '../../services/generated/valibot.gen';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>) {
  const { t } = useTranslation();
  const query = useMember(route.params.memberId);
  return query.data ? (
    <MemberForm member={query.data} />
  ) : (
    <EditorPlaceholder title={t('member.form.title')} query={query} />
  );
}

function MemberForm({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { updateMember } = useMemberMutations();
  const { id: memberId, displayName, guardianContact } = member;
  const form = useForm({
    resolver: valibotResolver(vMemberInput),
    defaultValues: { displayName, guardianContact },
  });
  const submission = useFormSubmission(form, async body => {
    await updateMember({ path: { memberId }, body });
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('member.form.title')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <FormProvider {...form}>
        <MemberFields isLearner={member.role === 'learner'} />
      </FormProvider>
    </FormScreen>
  );
}
