import { useTranslation } from 'react-i18next';

import { useClass } from '../../../hooks/useClasses';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useQuizEditor } from '../../../hooks/useQuizEditor';
import { useQuizMutations } from '../../../hooks/useQuizzes';
import type { Quiz } from '../../../services/generated';
import { EDITOR_STEPS, type EditorStep } from '../../../services/quiz/quizForm';
import { useToast } from '../../../store/ToastContext';
import { ErrorBanner } from '../../common/ErrorBanner';
import { IconButton } from '../../common/IconButton';
import { StepButtons } from '../../common/StepButtons';
import { StepIndicator } from '../../common/StepIndicator';
import { OfflineNote } from '../../form/SubmitButton';
import { Screen } from '../../layout/Screen';
import { DetailsStep } from './DetailsStep';
import { QuestionsStep } from './QuestionsStep';
import { ScheduleStep } from './ScheduleStep';

const steps = {
  details: DetailsStep,
  questions: QuestionsStep,
  schedule: ScheduleStep,
};

interface QuizWizardProps {
  classId: string;
  quizId: string;
  /** Absent for a new quiz. */
  quiz?: Quiz;
  initialStep?: EditorStep;
  onSaved: () => void;
}

export function QuizWizard({
  classId,
  quizId,
  quiz,
  initialStep = 'details',
  onSaved,
}: QuizWizardProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const className = useClass(classId)?.name;
  const { saveQuiz } = useQuizMutations();
  const isScheduled = !!quiz?.summary.schedule;
  const editor = useQuizEditor(quiz, initialStep, async body => {
    await saveQuiz({ path: { classId, quizId }, body });
    showToast(
      t(body.schedule ? 'quiz.editor.saved' : 'quiz.editor.draftSaved'),
    );
    onSaved();
  });
  const { submit, isSubmitting, error } = editor.submission;
  useDiscardGuard(editor.submission);
  useHardwareBack(
    editor.stepIndex > EDITOR_STEPS.indexOf(initialStep),
    editor.showPreviousStep,
  );
  // An editor that opens on a later step is for that step alone.
  const isLastStep =
    editor.step === 'schedule' ||
    (editor.step === initialStep && editor.stepIndex > 0);
  const scheduleKey = editor.opensImmediately
    ? 'quiz.editor.openNow'
    : 'quiz.editor.schedule';
  const forwardButton = isLastStep
    ? {
        label: t(isScheduled ? 'common.save' : scheduleKey),
        isDisabled: !isOnline,
        onPress: editor.saveScheduled,
      }
    : { label: t('common.next'), onPress: editor.showNextStep };
  const Step = steps[editor.step];

  return (
    <Screen
      hasCloseButton
      title={t(quiz ? 'quiz.editor.editTitle' : 'quiz.editor.newTitle')}
      subtitle={className}
      headerActions={
        !isLastStep && (
          <IconButton
            icon="content-save-outline"
            color="primary"
            label={t(isScheduled ? 'common.save' : 'quiz.editor.saveDraft')}
            isDisabled={!isOnline || isSubmitting}
            onPress={isScheduled ? editor.saveScheduled : editor.saveDraft}
          />
        )
      }
      headerAccessory={
        <StepIndicator
          labels={EDITOR_STEPS.map(step => t(`quiz.editor.steps.${step}`))}
          currentIndex={editor.stepIndex}
        />
      }
      actionBar={
        <>
          <OfflineNote />
          <StepButtons
            back={
              editor.stepIndex > 0 && {
                label: t('common.back'),
                onPress: editor.showPreviousStep,
              }
            }
            forward={{ ...forwardButton, isBusy: isSubmitting }}
          />
        </>
      }
    >
      <ErrorBanner error={error} onRetry={submit} />
      <Step editor={editor} />
    </Screen>
  );
}
