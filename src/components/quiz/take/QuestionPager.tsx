import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizDraft } from '../../../hooks/useQuizDraft';
import type { Quiz } from '../../../services/generated';
import { useConfirm } from '../../../store/ConfirmContext';
import { AppText } from '../../common/AppText';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { ErrorBanner } from '../../common/ErrorBanner';
import { Sheet } from '../../common/Sheet';
import { StepButtons } from '../../common/StepButtons';
import { SubmitButton } from '../../form/SubmitButton';
import { ScreenBody } from '../../layout/Screen';
import { ScrollBody } from '../../layout/ScrollBody';
import { AnswerInput } from './AnswerInput';
import { PagerProgress } from './PagerProgress';
import { QuestionGrid } from './QuestionGrid';
import { SubmitReview } from './SubmitReview';

/** An open quiz, one question at a time, and then the review. */
export function QuestionPager({
  quiz,
  draft,
}: {
  quiz: Quiz;
  draft: QuizDraft;
}) {
  const { t } = useTranslation();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const { pageIndex, answers, showPage } = draft;
  const question = quiz.questions[pageIndex];
  const answer = answers[pageIndex];

  function jumpToPage(index: number) {
    setIsGridOpen(false);
    showPage(index);
  }

  return (
    <ScreenBody actionBar={<PagerActions draft={draft} />}>
      <DraftErrorBanner draft={draft} />
      <ScrollBody key={pageIndex}>
        <PagerProgress
          quiz={quiz.summary}
          answers={answers}
          onOpenGrid={question && (() => setIsGridOpen(true))}
        />
        {question && answer ? (
          <AnswerInput
            question={question}
            index={pageIndex}
            answer={answer}
            onChange={draft.setAnswer}
          />
        ) : (
          <SubmitReview
            questions={quiz.questions}
            answers={answers}
            onSelect={showPage}
          />
        )}
      </ScrollBody>
      {isGridOpen && (
        <Sheet
          title={t('quiz.allQuestions')}
          onClose={() => setIsGridOpen(false)}
        >
          {!!quiz.instructions && (
            <AppText color="textMuted">{quiz.instructions}</AppText>
          )}
          <QuestionGrid
            answers={answers}
            currentIndex={pageIndex}
            onSelect={jumpToPage}
          />
          <Button
            variant="secondary"
            label={t('quiz.take.review')}
            onPress={() => jumpToPage(answers.length)}
          />
        </Sheet>
      )}
    </ScreenBody>
  );
}

function PagerActions({ draft }: { draft: QuizDraft }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { pageIndex, answers, showPage } = draft;

  async function confirmAndSubmit() {
    const isConfirmed = await requestConfirmation({
      icon: 'send-outline',
      title: t('quiz.take.confirmTitle'),
      message: t('quiz.take.confirmMessage'),
      confirmLabel: t('quiz.take.submit'),
    });
    if (isConfirmed) {
      draft.submitAnswers();
    }
  }

  if (pageIndex === answers.length) {
    return (
      <SubmitButton
        icon="send-outline"
        label={t('quiz.take.submit')}
        isBusy={draft.isSending}
        onPress={() => void confirmAndSubmit()}
      />
    );
  }
  return (
    <StepButtons
      back={
        pageIndex > 0 && {
          label: t('quiz.take.previous'),
          onPress: () => showPage(pageIndex - 1),
        }
      }
      forward={{
        label: t(
          pageIndex === answers.length - 1 ? 'quiz.take.review' : 'common.next',
        ),
        onPress: () => showPage(pageIndex + 1),
      }}
    />
  );
}

function DraftErrorBanner({ draft }: { draft: QuizDraft }) {
  const { t } = useTranslation();
  const keptMessage = t(
    draft.hasStorageError ? 'quiz.take.storageFailed' : 'quiz.take.keptMessage',
  );
  if (!draft.sendError) {
    return (
      draft.hasStorageError && (
        <Banner tone="warning" icon="alert-outline" title={keptMessage} />
      )
    );
  }
  return (
    <ErrorBanner
      error={draft.sendError}
      retryMessage={keptMessage}
      onRetry={draft.submitAnswers}
    />
  );
}
