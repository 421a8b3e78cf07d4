import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAbsenceMutations } from '../../hooks/useAbsences';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AbsenceDecision } from '../../services/generated';
import { vAbsenceDecision } from '../../services/generated/valibot.gen';
import { useToast } from '../../store/ToastContext';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { FormTextField } from '../form/FormTextField';
import { OfflineNote } from '../form/SubmitButton';
import { Columns } from '../layout/Columns';
import { ScreenBody } from '../layout/Screen';
import { ReportDetails, type ReportDetailsProps } from './ReportDetails';

const decisionButtons = [
  { status: 'rejected', icon: 'close', variant: 'dangerSecondary' },
  { status: 'approved', icon: 'check', variant: 'primary' },
] as const;

/** The admin's view of a report. The button of the current decision appears only to save an edited note. */
export function ReportReview(props: ReportDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { reviewAbsenceReport } = useAbsenceMutations();
  const { report } = props;
  const form = useForm({
    resolver: valibotResolver(vAbsenceDecision),
    defaultValues: { reviewerNote: report.reviewerNote ?? '' },
  });
  const submittedStatus = useWatch({ control: form.control, name: 'status' });
  const { submit, isSubmitting, isSent, error } = useFormSubmission(
    form,
    async body => {
      await reviewAbsenceReport({ path: { reportId: report.id }, body });
      showToast(t(`absence.review.done.${body.status}`));
      navigation.goBack();
    },
  );
  const isNoteEdited = !!form.formState.dirtyFields.reviewerNote;
  useDiscardGuard({ isDirty: isNoteEdited, isSubmitting, isSent });

  function getLabel(status: AbsenceDecision['status']): string {
    if (report.status === 'pending') {
      return t(`absence.review.decide.${status}`);
    }
    return status === report.status
      ? t('common.save')
      : t(`absence.review.change.${status}`);
  }

  return (
    <ScreenBody
      actionBar={
        <>
          <OfflineNote />
          <Columns>
            {decisionButtons
              .filter(({ status }) => status !== report.status || isNoteEdited)
              .map(({ status, ...appearance }) => (
                <Button
                  key={status}
                  {...(status === report.status
                    ? { variant: 'secondary' }
                    : appearance)}
                  label={getLabel(status)}
                  isBusy={isSubmitting && status === submittedStatus}
                  isDisabled={
                    !isOnline || (isSubmitting && status !== submittedStatus)
                  }
                  onPress={() => {
                    form.setValue('status', status);
                    submit();
                  }}
                />
              ))}
          </Columns>
        </>
      }
    >
      <ErrorBanner error={error} onRetry={submit} />
      <ReportDetails
        {...props}
        noteField={
          <FormTextField
            control={form.control}
            name="reviewerNote"
            label={t('absence.review.note')}
            hint={t('absence.review.noteHint')}
            multiline
          />
        }
      />
    </ScreenBody>
  );
}
