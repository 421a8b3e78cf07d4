import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/common/ChoiceRow';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { getMemberRowProps } from '../../components/office/memberFormat';
import {
  MemberList,
  MemberSearchField,
} from '../../components/office/MemberSearch';
import { useClass } from '../../hooks/useClasses';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEnrolmentMutations } from '../../hooks/useEnrolments';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { vEnrolmentChange } from '../../services/generated/valibot.gen';
import { useDates } from '../../store/DatesContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';
import { toggleValue } from '../../utils/selection';

/** Enrols several of the masjid's learners in one class. */
export function LearnerPickerScreen({
  route,
  navigation,
}: ScreenProps<'LearnerPicker'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { classId } = route.params;
  const { changeEnrolments } = useEnrolmentMutations();
  const [search, setSearch] = useState('');
  const form = useForm({
    resolver: valibotResolver(vEnrolmentChange),
    defaultValues: {
      learnerIds: [],
      toClassId: classId,
      effectiveOn: useDates().today,
    },
  });
  const { field } = useController({
    control: form.control,
    name: 'learnerIds',
  });
  const submission = useFormSubmission(form, async body => {
    await changeEnrolments({ body });
    showToast(t('member.enrolment.add.done'));
    navigation.goBack();
  });
  const { submit, isSubmitting, error } = submission;
  useDiscardGuard(submission);
  const count = field.value.length;

  return (
    <Screen
      hasCloseButton
      title={t('member.add.several')}
      subtitle={useClass(classId)?.name}
      headerAccessory={
        <MemberSearchField value={search} onChangeText={setSearch} />
      }
      actionBar={
        <SubmitButton
          label={
            count === 0
              ? t('member.enrolment.add.action')
              : t('member.add.selected', { count })
          }
          isDisabled={count === 0}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ErrorBanner error={error} onRetry={submit} />
      <MemberList
        group="learners"
        search={search}
        header={
          !search && (
            <FormDateTimeField
              control={form.control}
              name="effectiveOn"
              mode="date"
              label={t('member.enrolment.firstDayIn')}
            />
          )
        }
        renderItem={member => (
          <ChoiceRow
            {...getMemberRowProps(t, member)}
            role="checkbox"
            isChecked={field.value.includes(member.id)}
            onPress={() => field.onChange(toggleValue(field.value, member.id))}
          />
        )}
      />
    </Screen>
  );
}
