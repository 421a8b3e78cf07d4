import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { CardHeader } from '../../components/common/CardHeader';
import { IconBox } from '../../components/common/IconBox';
import { EditorPlaceholder } from '../../components/form/EditorPlaceholder';
import { FormScreen } from '../../components/form/FormScreen';
import {
  FormTextField,
  getNextKeyProps,
} from '../../components/form/FormTextField';
import { SubmissionCard } from '../../components/homework/SubmissionCard';
import {
  type MarkingTask,
  useHomework,
  useMarkingTask,
} from '../../hooks/useHomework';
import { useMarkingForm } from '../../hooks/useMarkingForm';
import type { Submission } from '../../services/generated';
import { useToast } from '../../store/ToastContext';
import type { ScreenProps } from '../../types/navigation';

export function HomeworkMarkingScreen(props: ScreenProps<'HomeworkMarking'>) {
  const { homeworkId, learnerId, displayName } = props.route.params;
  const query = useMarkingTask(homeworkId, learnerId);
  return query.data ? (
    <MarkingForm
      {...props}
      task={query.data}
      reloadSubmission={async () => (await query.refetch()).data?.submission}
    />
  ) : (
    <EditorPlaceholder title={displayName} query={query} />
  );
}

interface MarkingFormProps extends ScreenProps<'HomeworkMarking'> {
  task: MarkingTask;
  reloadSubmission: () => Promise<Submission | undefined>;
}

function MarkingForm({
  route,
  navigation,
  task,
  reloadSubmission,
}: MarkingFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { homeworkId, learnerId, displayName } = route.params;
  const homework = useHomework(homeworkId).data;
  const { submission } = task;
  const isCorrection = submission?.status === 'returned';
  const nextEntry =
    submission?.status === 'submitted' ? task.nextEntry : undefined;

  const { form, formSubmission } = useMarkingForm({
    path: { homeworkId, learnerId },
    submission,
    reloadSubmission,
    onReturned: () => {
      showToast(
        isCorrection
          ? t('common.saved')
          : t('homework.marking.returned', { name: displayName }),
      );
      if (nextEntry) {
        navigation.replace('HomeworkMarking', {
          homeworkId,
          learnerId: nextEntry.learnerId,
          displayName: nextEntry.displayName,
        });
      } else {
        navigation.goBack();
      }
    },
  });

  const returnLabel = t(
    nextEntry ? 'homework.marking.returnAndNext' : 'homework.marking.return',
  );
  return (
    <FormScreen
      title={displayName}
      subtitle={homework?.title}
      submission={formSubmission}
      submitButton={{
        icon: 'check',
        label: isCorrection ? t('common.save') : returnLabel,
      }}
    >
      {submission ? (
        <SubmissionCard submission={submission} />
      ) : (
        <Card>
          <CardHeader
            title={t('homework.status.missing')}
            subtitle={t('homework.marking.paperHint')}
            leading={<IconBox icon="notebook-outline" tone="neutral" />}
          />
        </Card>
      )}
      <FormTextField
        control={form.control}
        name="mark"
        label={t('homework.marking.mark')}
        icon="star-outline"
        inputMode="numeric"
        {...getNextKeyProps(() => form.setFocus('feedback'))}
      />
      <FormTextField
        control={form.control}
        name="feedback"
        label={t('homework.marking.feedback')}
        multiline
      />
    </FormScreen>
  );
}
