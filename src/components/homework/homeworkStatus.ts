import type { TFunction } from 'i18next';

import type { Tone } from '../../constants/theme';
import type {
  Homework,
  HomeworkEntry,
  HomeworkProgress,
} from '../../services/generated';
import type { IconName } from '../common/Icon';
import type { DueState } from './useDueState';

export const HOMEWORK_ICON: IconName = 'book-open-page-variant-outline';

interface HomeworkStatus {
  icon: IconName;
  tone: Tone;
  label?: string;
}

/** Returns the state of the class's work for staff, and of their own work for a learner. */
export function getHomeworkStatus(
  t: TFunction,
  { progress, entry }: Homework,
  due: DueState,
): HomeworkStatus {
  return {
    icon: HOMEWORK_ICON,
    tone: due.tone,
    ...(progress && getClassStatus(t, progress, due)),
    ...(entry && getLearnerStatus(t, entry, due)),
  };
}

function getClassStatus(
  t: TFunction,
  progress: HomeworkProgress,
  due: DueState,
): Partial<HomeworkStatus> {
  if (progress.unmarkedCount > 0) {
    return {
      tone: due.isPast ? 'warning' : due.tone,
      label: t('homework.toMarkCount', { number: progress.unmarkedCount }),
    };
  }
  return progress.submissionCount > 0
    ? { tone: 'success', label: t('homework.status.allReturned') }
    : {};
}

function getLearnerStatus(
  t: TFunction,
  entry: HomeworkEntry,
  due: DueState,
): Partial<HomeworkStatus> {
  switch (entry.status) {
    case 'returned':
      return {
        icon: 'star-outline',
        tone: 'success',
        label: describeMark(t, entry.mark),
      };
    case 'submitted':
      return {
        icon: 'check',
        tone: 'info',
        label: t('homework.status.submitted'),
      };
    default:
      return due.isPast
        ? { tone: 'danger', label: t('homework.status.overdue') }
        : { label: t('homework.status.toDo') };
  }
}

/** "92/100", or "Returned" for feedback with no mark. */
export function describeMark(t: TFunction, mark: number | undefined): string {
  return mark === undefined ? t('homework.status.returned') : `${mark}/100`;
}

/** "9 of 12 handed in". */
export function describeProgress(
  t: TFunction,
  progress: HomeworkProgress,
): string {
  return t('homework.handedInCount', {
    number: progress.submissionCount,
    total: progress.learnerCount,
  });
}
