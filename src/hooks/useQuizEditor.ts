import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import {
  type FieldPath,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { Quiz, QuizInput } from '../services/generated';
import {
  createQuizFormSchema,
  EDITOR_STEPS,
  type EditorStep,
  getInitialValues,
  type QuizFormValues,
} from '../services/quiz/quizForm';
import { hasOpened } from '../services/quiz/quizStates';
import { useMembership } from '../store/AccountContext';
import { useConfirm } from '../store/ConfirmContext';
import { useNow } from '../store/DatesContext';
import { useServices } from '../store/ServicesContext';
import { getInstant } from '../utils/dates';
import { useFormSubmission } from './useFormSubmission';

export type QuizForm = UseFormReturn<QuizFormValues, unknown, QuizInput>;
export type QuizEditor = ReturnType<typeof useQuizEditor>;

/** Holds the wizard's form and position. It moves to the first invalid field in place of going on. */
export function useQuizEditor(
  quiz: Quiz | undefined,
  initialStep: EditorStep,
  sendQuiz: (input: QuizInput) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const now = useNow();
  const { clock } = useServices();
  const { timezone } = useMembership();
  // A refetch of `quiz` must not change the rules under input that is already typed.
  const [{ schema, defaultValues, hasAttempts }] = useState(() => ({
    schema: createQuizFormSchema({
      timezone,
      getNow: () => clock.getTime(),
      savedSchedule: quiz?.summary.schedule,
    }),
    defaultValues: getInitialValues(quiz, clock.getTime(), timezone),
    hasAttempts: !!quiz?.summary.progress?.attemptCount,
  }));
  const form = useForm<QuizFormValues, unknown, QuizInput>({
    resolver: valibotResolver(schema),
    defaultValues,
  });
  useRevalidateInvalidFields(form);
  const opening = useWatch({ control: form.control, name: 'schedule.opening' });
  const submission = useFormSubmission(form, sendQuiz);
  const [step, setStep] = useState(initialStep);
  const [expandedIndex, setExpandedIndex] = useState(0);
  const [focusRequest, setFocusRequest] = useState<{
    path: FieldPath<QuizFormValues>;
  }>();

  const { setFocus } = form;
  useEffect(() => {
    if (focusRequest) {
      setFocus(focusRequest.path);
    }
  }, [focusRequest, setFocus]);

  /** Returns whether the steps up to `lastStep` are valid, and otherwise shows the first error. */
  function validateSteps(lastStep: EditorStep, isDraft: boolean): boolean {
    form.setValue('isDraft', isDraft);
    setFocusRequest(undefined);
    const issue = v.safeParse(schema, form.getValues(), { abortEarly: true })
      .issues?.[0];
    if (!issue) {
      return true;
    }
    // The answer key has no input of its own, so the first option takes the focus.
    const path = v
      .getDotPath(issue)
      ?.replace(
        'correctOptions',
        'options.0.text',
      ) as FieldPath<QuizFormValues>;
    const [invalidStep, questionIndex] = path.split('.') as [
      EditorStep,
      string,
    ];
    if (EDITOR_STEPS.indexOf(invalidStep) > EDITOR_STEPS.indexOf(lastStep)) {
      return true;
    }
    setStep(invalidStep);
    if (invalidStep === 'questions') {
      setExpandedIndex(Number(questionIndex));
    }
    void form.trigger(invalidStep).then(() => setFocusRequest({ path }));
    return false;
  }

  /** A draft stores no schedule, so dates that were chosen are dropped only after a confirmation. */
  async function saveDraft() {
    const hasChosenDates =
      !!quiz?.summary.schedule ||
      JSON.stringify(form.getValues('schedule')) !==
        JSON.stringify(defaultValues.schedule);
    const isAllowed =
      validateSteps('schedule', true) &&
      (!hasChosenDates ||
        (await requestConfirmation({
          icon: 'calendar-remove-outline',
          title: t('quiz.editor.dropDatesTitle'),
          message: t('quiz.editor.dropDatesMessage'),
          confirmLabel: t('quiz.editor.saveDraft'),
        })));
    if (isAllowed) {
      submission.submit();
    }
  }

  const stepIndex = EDITOR_STEPS.indexOf(step);
  return {
    form,
    submission,
    hasAttempts,
    canSaveDraft: !quiz || !hasOpened(quiz.summary),
    opensImmediately:
      Date.parse(getInstant(opening.date, opening.time, timezone)) <= now,
    step,
    stepIndex,
    expandedIndex,
    setExpandedIndex,
    showPreviousStep: () => setStep(EDITOR_STEPS[stepIndex - 1] ?? step),
    showNextStep: () =>
      validateSteps(step, false) &&
      setStep(EDITOR_STEPS[stepIndex + 1] ?? step),
    saveDraft: () => void saveDraft(),
    saveScheduled: () =>
      validateSteps('schedule', false) && submission.submit(),
  };
}

/** The resolver parses every question, so an edit runs it only for a field that shows an error. */
function useRevalidateInvalidFields({
  subscribe,
  getFieldState,
  trigger,
}: QuizForm): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          const path = name as FieldPath<QuizFormValues>;
          if (type === 'change' && getFieldState(path).error?.message) {
            void trigger(path);
          }
        },
      }),
    [subscribe, getFieldState, trigger],
  );
}
