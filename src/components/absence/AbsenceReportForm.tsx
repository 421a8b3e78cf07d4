import { valibotResolver } from '@hookform/resolvers/valibot';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useAbsenceMutations } from '../../hooks/useAbsences';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useNewRecordId } from '../../hooks/useNewRecordId';
import { splitReportPeriod } from '../../services/attendance';
import type { AttendanceClass } from '../../services/generated';
import { vNewAbsenceReport } from '../../services/generated/valibot.gen';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { useToast } from '../../store/ToastContext';
import type { RouteParams } from '../../types/navigation';
import { DateRangeFields } from '../calendar/DateRangeFields';
import { Banner } from '../common/Banner';
import { FormScreen } from '../form/FormScreen';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField } from '../form/FormTextField';

const formSchema = v.object({
  ...v.pick(vNewAbsenceReport, ['fromDate', 'toDate', 'reason']).entries,
  classId: v.string(),
});

type AbsenceReportFormProps = RouteParams['AbsenceReportEditor'] & {
  learnerName: string;
  classes: readonly AttendanceClass[];
  onSent: (firstReportId: string) => void;
};

export function AbsenceReportForm({
  learnerId,
  learnerName,
  classes,
  mark,
  onSent,
}: AbsenceReportFormProps) {
  const { t } = useTranslation();
  const { today } = useDates();
  const showToast = useToast();
  const isAdmin = useMembership().role === 'admin';
  const { createAbsenceReport } = useAbsenceMutations();
  // The learner may have left the class of the mark.
  const classNamesById = new Map(classes.map(({ id, name }) => [id, name]));
  if (mark) {
    classNamesById.set(mark.classId, mark.className);
  }
  const idsByKind = { explanation: useNewRecordId(), notice: useNewRecordId() };
  const form = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: {
      fromDate: mark?.date ?? today,
      toDate: mark?.date ?? today,
      classId: mark?.classId ?? '',
      reason: '',
    },
  });
  const [fromDate, toDate] = useWatch({
    control: form.control,
    name: ['fromDate', 'toDate'],
  });
  const periods = splitReportPeriod(
    { fromDate, toDate },
    today,
    mark ? 'explanation' : 'notice',
  );
  const kind = periods.length > 1 ? 'both' : periods[0].kind;

  const submission = useFormSubmission(form, async values => {
    for (const period of periods) {
      await createAbsenceReport({
        body: {
          ...period,
          id: idsByKind[period.kind],
          learnerId,
          classId: values.classId || undefined,
          reason: values.reason,
        },
      });
    }
    showToast(t(isAdmin ? 'absence.form.recorded' : 'absence.form.sent'));
    onSent(idsByKind[periods[0].kind]);
  });

  return (
    <FormScreen
      title={t(isAdmin ? 'absence.form.record' : 'absence.form.report')}
      subtitle={learnerName}
      submission={submission}
      submitButton={
        isAdmin
          ? { icon: 'check', label: t('absence.form.saveApproved') }
          : { icon: 'send-outline', label: t('absence.form.send') }
      }
    >
      <FormProvider {...form}>
        <DateRangeFields />
      </FormProvider>
      <Banner
        isInset
        tone="info"
        icon="information-outline"
        title={t(`absence.kinds.${kind}`)}
        message={t(`absence.form.kindHints.${kind}`)}
      />
      <FormSelectField
        control={form.control}
        name="classId"
        label={t('absence.class')}
        options={[
          { value: '', label: t('absence.allClasses') },
          ...[...classNamesById].map(([value, label]) => ({ value, label })),
        ]}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('absence.reason')}
        hint={t('absence.form.reasonHint')}
        multiline
      />
    </FormScreen>
  );
}
