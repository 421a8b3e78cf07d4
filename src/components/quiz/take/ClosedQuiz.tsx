import { useTranslation } from 'react-i18next';

import type { QuizDraft } from '../../../hooks/useQuizDraft';
import type { Quiz } from '../../../services/generated';
import { Banner } from '../../common/Banner';
import { EmptyState } from '../../common/EmptyState';
import { ScrollBody } from '../../layout/ScrollBody';
import { AnswerList } from '../AnswerList';

const appearances = {
  untaken: { icon: 'lock-clock', tone: 'primary' },
  notReceived: { icon: 'lock-clock', tone: 'danger' },
  unconfirmed: { icon: 'cloud-question-outline', tone: 'warning' },
} as const;

/** A quiz that has closed with no attempt by the learner that the phone knows of. */
export function ClosedQuiz({ quiz, draft }: { quiz: Quiz; draft: QuizDraft }) {
  const { t } = useTranslation();
  const outcome = getOutcome(quiz, draft);
  const notice = {
    ...appearances[outcome],
    title: t(`quiz.closed.${outcome}.title`),
    message: t(`quiz.closed.${outcome}.message`),
  };
  if (outcome === 'untaken' && quiz.summary.status !== 'released') {
    return (
      <ScrollBody>
        <EmptyState {...notice} />
      </ScrollBody>
    );
  }
  return (
    <AnswerList
      questions={quiz.questions}
      answers={draft.answers}
      header={<Banner {...notice} isInset />}
    />
  );
}

function getOutcome(quiz: Quiz, draft: QuizDraft): keyof typeof appearances {
  if (!draft.isStarted) {
    return 'untaken';
  }
  // Only a response from after the closing time proves that a send did not arrive.
  return draft.wasSent && quiz.summary.status === 'open'
    ? 'unconfirmed'
    : 'notReceived';
}
