import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ClassInput } from '../../services/generated';
import { useToast } from '../../store/ToastContext';
import { FormDateTimeField } from '../form/FormDateTimeField';
import { FormScreen } from '../form/FormScreen';
import { FormTextField, getNextKeyProps } from '../form/FormTextField';
import { FormWeekdaysField } from '../form/FormWeekdaysField';
import { Columns } from '../layout/Columns';
import { classFormSchema } from './classFormSchema';
import { TeachersField } from './TeachersField';

interface ClassFormProps {
  mode: 'create' | 'edit';
  storedValues: ClassInput;
  saveClass: (input: ClassInput) => Promise<unknown>;
}

/** `children` follow the schedule's fields. */
export function ClassForm({
  mode,
  storedValues,
  saveClass,
  children,
}: PropsWithChildren<ClassFormProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { schedule } = storedValues;
  const form = useForm({
    resolver: valibotResolver(classFormSchema),
    // Deleting a planned schedule can change the stored one. Save must not restore it.
    resetOptions: { keepDirtyValues: true },
    values: {
      ...storedValues,
      schedule: { ...schedule, durationMin: String(schedule.durationMin) },
    },
  });
  const { control } = form;
  const submission = useFormSubmission(form, async input => {
    await saveClass(input);
    showToast(t(mode === 'create' ? 'classes.created' : 'common.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t(`classes.form.${mode}.title`)}
      submission={submission}
      submitButton={{ label: t('common.save') }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('classes.form.name')}
        {...getNextKeyProps(() => form.setFocus('room'))}
      />
      <FormTextField
        control={control}
        name="room"
        label={t('classes.form.room')}
      />
      <FormWeekdaysField control={control} name="schedule.weekdays" />
      <Columns>
        <FormDateTimeField
          control={control}
          name="schedule.startTime"
          mode="time"
          label={t('classes.form.startTime')}
        />
        <FormTextField
          control={control}
          name="schedule.durationMin"
          label={t('classes.form.duration')}
          inputMode="numeric"
        />
      </Columns>
      <FormDateTimeField
        control={control}
        name="schedule.validFrom"
        mode="date"
        label={t(`classes.form.${mode}.validFrom`)}
        hint={t(`classes.form.${mode}.validFromHint`)}
      />
      {children}
      <TeachersField control={control} />
    </FormScreen>
  );
}
