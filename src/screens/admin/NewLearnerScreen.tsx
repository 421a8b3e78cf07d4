import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useClassOptions } from '../../components/classes/useClassOptions';
import { RowGroup } from '../../components/common/Card';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/FormSelectField';
import { MemberFields } from '../../components/office/MemberFields';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useMemberMutations } from '../../hooks/useMembers';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { vLearnerCreation } from '../../services/generated/valibot.gen';
import { usePlatform } from '../../store/ServicesContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

const NO_CLASS = '';
const formSchema = v.object({
  ...vLearnerCreation.entries,
  classId: v.string(),
});

export function NewLearnerScreen({
  route,
  navigation,
}: ScreenProps<'NewLearner'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { device } = usePlatform();
  const classOptions = useClassOptions();
  const { createLearner } = useMemberMutations();
  const [addsAnother, setAddsAnother] = useState(false);
  const onlyClassId =
    classOptions.length === 1 ? classOptions[0]?.value : undefined;
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      id: useNewRecordId(),
      displayName: '',
      guardianContact: '',
      classId: route.params?.classId ?? onlyClassId ?? NO_CLASS,
    },
  });
  const submission = useFormSubmission(
    form,
    async ({ classId, ...learner }) => {
      await createLearner({
        body: {
          ...learner,
          classId: classId === NO_CLASS ? undefined : classId,
        },
      });
      showToast(t('member.add.done', { name: learner.displayName }));
      if (addsAnother) {
        form.setFocus('displayName');
        form.reset(
          {
            id: device.createUuid(),
            displayName: '',
            guardianContact: '',
            classId,
          },
          { keepFieldsRef: true },
        );
      } else {
        navigation.goBack();
      }
    },
  );

  return (
    <FormScreen
      title={t('member.add.one')}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <FormProvider {...form}>
        <MemberFields isLearner isNew />
      </FormProvider>
      <FormSelectField
        control={form.control}
        name="classId"
        label={t('member.form.class')}
        options={[
          ...classOptions,
          { value: NO_CLASS, label: t('member.noClass') },
        ]}
      />
      <RowGroup>
        <SwitchRow
          title={t('member.add.another')}
          isChecked={addsAnother}
          onPress={() => setAddsAnother(!addsAnother)}
        />
      </RowGroup>
    </FormScreen>
  );
}
