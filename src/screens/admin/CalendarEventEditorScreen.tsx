import { valibotResolver } from '@hookform/resolvers/valibot';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateRangeFields } from '../../components/calendar/DateRangeFields';
import { FormDateTimeField } from '../../components/form/FormDateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { Columns } from '../../components/layout/Columns';
import { useCalendarMutations } from '../../hooks/useCalendar';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { describeErrorCode } from '../../i18n/errorMessages';
import type { CalendarEvent } from '../../services/generated';
import { vCalendarEventInput } from '../../services/generated/valibot.gen';
import { useDates } from '../../store/DatesContext';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';
import { getInstant, getLocalDate, getLocalTime } from '../../utils/dates';

const formSchema = v.pipe(
  v.object({
    ...v.pick(vCalendarEventInput, ['title', 'details']).entries,
    ...v.entriesFromList(
      ['fromDate', 'toDate', 'startTime', 'endTime'],
      v.string(),
    ),
  }),
  v.forward(
    v.check(
      ({ fromDate, toDate }) => fromDate <= toDate,
      describeReversedRange,
    ),
    ['toDate'],
  ),
  v.forward(
    v.check(
      ({ fromDate, toDate, startTime, endTime }) =>
        fromDate !== toDate || startTime <= endTime,
      describeReversedRange,
    ),
    ['endTime'],
  ),
);

function describeReversedRange(): string {
  return describeErrorCode('ends_before_start');
}

function getFormValues(
  { title, details, startsAt, endsAt }: CalendarEvent,
  timezone: string,
) {
  return {
    title,
    details,
    fromDate: getLocalDate(startsAt, timezone),
    toDate: getLocalDate(endsAt, timezone),
    startTime: getLocalTime(startsAt, timezone),
    endTime: getLocalTime(endsAt, timezone),
  };
}

export function CalendarEventEditorScreen({
  route,
  navigation,
}: ScreenProps<'CalendarEventEditor'>) {
  const { t } = useTranslation();
  const { timezone, today } = useDates();
  const showToast = useToast();
  const newId = useNewRecordId();
  const { createCalendarEvent, updateCalendarEvent } = useCalendarMutations();
  const { event, date = today } = route.params;
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: event
      ? getFormValues(event, timezone)
      : {
          title: '',
          details: '',
          fromDate: date,
          toDate: date,
          startTime: '18:00',
          endTime: '19:00',
        },
  });
  const submission = useFormSubmission(form, async values => {
    const body = {
      title: values.title,
      details: values.details,
      startsAt: getInstant(values.fromDate, values.startTime, timezone),
      endsAt: getInstant(values.toDate, values.endTime, timezone),
    };
    if (event) {
      await updateCalendarEvent({ path: { eventId: event.id }, body });
      navigation.goBack();
    } else {
      await createCalendarEvent({ body: { ...body, id: newId } });
      navigation.replace('CalendarEvent', { eventId: newId });
    }
    showToast(t(event ? 'common.saved' : 'calendar.event.created'));
  });

  return (
    <FormScreen
      title={t(event ? 'calendar.event.edit' : 'calendar.event.create')}
      submission={submission}
      submitButton={{ icon: 'check', label: t('common.save') }}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('calendar.event.title')}
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <DateRangeFields />
      </FormProvider>
      <Columns>
        <FormDateTimeField
          control={form.control}
          name="startTime"
          mode="time"
          label={t('calendar.event.startTime')}
        />
        <FormDateTimeField
          control={form.control}
          name="endTime"
          mode="time"
          label={t('calendar.event.endTime')}
        />
      </Columns>
      <FormTextField
        control={form.control}
        name="details"
        label={t('calendar.event.details')}
        multiline
      />
    </FormScreen>
  );
}
