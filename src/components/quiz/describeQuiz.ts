import { t } from 'i18next';

import type { Tone } from '../../constants/theme';
import type { DateFormatter } from '../../i18n/DateFormatter';
import { joinDetails } from '../../i18n/formatText';
import type { QuizSummary } from '../../services/generated';
import { getQuizState, type QuizState } from '../../services/quiz/quizStates';
import type { IconName } from '../common/Icon';

const appearances: Record<QuizState, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  scheduled: { icon: 'calendar-clock-outline', tone: 'info' },
  open: { icon: 'help-box-multiple-outline', tone: 'primary' },
  closed: { icon: 'lock-outline', tone: 'neutral' },
  unmarked: { icon: 'text-box-edit-outline', tone: 'warning' },
  releasable: { icon: 'send-check-outline', tone: 'primary' },
  released: { icon: 'chart-box-outline', tone: 'success' },
  untaken: { icon: 'help-box-multiple-outline', tone: 'warning' },
  submitted: { icon: 'check-bold', tone: 'primary' },
  scored: { icon: 'star-outline', tone: 'success' },
  missed: { icon: 'lock-outline', tone: 'neutral' },
};

export function describeState(quiz: QuizSummary) {
  const state = getQuizState(quiz);
  return { ...appearances[state], label: getStateLabel(state, quiz) };
}

function getStateLabel(state: QuizState, quiz: QuizSummary): string {
  switch (state) {
    case 'unmarked':
      return t('quiz.toMark', { number: quiz.progress?.unmarkedCount });
    case 'scored':
      return t('quiz.scoreOutOf', {
        score: quiz.ownAttempt?.score,
        total: quiz.totalPoints,
      });
    default:
      return t(`quiz.states.${state}`);
  }
}

/** "4 questions · 10 points". */
export function describeSize({
  questionCount,
  totalPoints,
}: Pick<QuizSummary, 'questionCount' | 'totalPoints'>): string {
  return joinDetails(
    t('quiz.questionCount', { count: questionCount }),
    t('quiz.pointCount', { count: totalPoints }),
  );
}

/** Returns when the quiz opens, closes or closed. For a draft it returns its size. */
export function describeTiming(
  dates: DateFormatter,
  quiz: QuizSummary,
): string {
  const { status, schedule } = quiz;
  if (!schedule) {
    return describeSize(quiz);
  }
  if (status === 'scheduled') {
    return t('quiz.opensAt', { time: dates.formatInstant(schedule.opensAt) });
  }
  return t(status === 'open' ? 'quiz.closesAt' : 'quiz.closedAt', {
    time: dates.formatInstant(schedule.closesAt),
  });
}

/** Returns the closing time of a scheduled quiz, whose `describeTiming` names only its opening. */
export function describeLaterClosing(
  dates: DateFormatter,
  quiz: QuizSummary,
): string | undefined {
  return quiz.status === 'scheduled'
    ? describeTiming(dates, { ...quiz, status: 'open' })
    : undefined;
}
