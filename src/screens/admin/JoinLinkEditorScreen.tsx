import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClassOptions } from '../../components/classes/useClassOptions';
import { RowGroup } from '../../components/common/Card';
import { ChoiceRow } from '../../components/common/ChoiceRow';
import { FormScreen } from '../../components/form/FormScreen';
import { Section } from '../../components/layout/Section';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useJoinLinkMutations } from '../../hooks/useInvites';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function JoinLinkEditorScreen({
  navigation,
}: ScreenProps<'JoinLinkEditor'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const id = useNewRecordId();
  const { createJoinLink } = useJoinLinkMutations();
  const options = useClassOptions(t('invite.links.anyClass'));
  const form = useForm({ defaultValues: { classId: '' } });
  const selectedId = useWatch({ control: form.control, name: 'classId' });
  const submission = useFormSubmission(form, async ({ classId }) => {
    await createJoinLink({ body: { id, classId: classId || undefined } });
    showToast(t('invite.links.created'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t('invite.links.new')}
      submission={submission}
      submitButton={{ label: t('invite.links.create'), icon: 'link-variant' }}
    >
      <Section title={t('invite.links.chooseClass')}>
        <RowGroup>
          {options.map(({ value, label }) => (
            <ChoiceRow
              key={value}
              role="radio"
              title={label}
              isChecked={value === selectedId}
              onPress={() => form.setValue('classId', value)}
            />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
