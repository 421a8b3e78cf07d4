import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { CancellationSavedPage } from '../../components/calendar/CancellationSavedPage';
import { DateRangeFields } from '../../components/calendar/DateRangeFields';
import { useClassOptions } from '../../components/classes/useClassOptions';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import { useCalendarMutations } from '../../hooks/useCalendar';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import type { Cancellation } from '../../services/generated';
import { vNewCancellation } from '../../services/generated/valibot.gen';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

const formSchema = v.object({
  ...vNewCancellation.entries,
  classId: v.string(),
});

export function CancellationEditorScreen({
  route,
  navigation,
}: ScreenProps<'CancellationEditor'>) {
  const { t } = useTranslation();
  const { today } = useDates();
  const classOptions = useClassOptions(t('calendar.cancellations.wholeSchool'));
  const { createCancellation } = useCalendarMutations();
  const [saved, setSaved] = useState<Cancellation>();
  const date = route.params?.date ?? today;
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      id: useNewRecordId(),
      classId: '',
      fromDate: date,
      toDate: date,
      reason: '',
    },
  });
  const submission = useFormSubmission(form, async values =>
    setSaved(
      await createCancellation({
        body: { ...values, classId: values.classId || undefined },
      }),
    ),
  );

  if (saved) {
    return (
      <CancellationSavedPage cancellation={saved} navigation={navigation} />
    );
  }
  return (
    <FormScreen
      title={t('calendar.cancellations.create')}
      submission={submission}
      submitButton={{ icon: 'check', label: t('calendar.cancellations.save') }}
    >
      <FormSelectField
        control={form.control}
        name="classId"
        label={t('absence.class')}
        options={classOptions}
      />
      <FormProvider {...form}>
        <DateRangeFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('absence.reason')}
        hint={t('calendar.cancellations.reasonHint')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
