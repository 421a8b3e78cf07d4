import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quiz } from '../../services/generated';
import type { QueryState } from '../../types/query';
import { SkeletonBlock } from '../common/Skeleton';
import { QueryContent } from '../layout/QueryContent';
import { Screen, type ScreenLayoutProps } from '../layout/Screen';

interface QuizScreenProps extends Partial<ScreenLayoutProps> {
  query: QueryState<Quiz>;
  refreshErrorBanner?: ReactNode;
  children: (quiz: Quiz) => ReactNode;
}

/** A screen about one quiz, with its loading and error states. The header defaults to its title and class. */
export function QuizScreen({
  query,
  refreshErrorBanner,
  title,
  subtitle,
  children,
  ...screenProps
}: QuizScreenProps) {
  const { t } = useTranslation();
  const summary = query.data?.summary;
  return (
    <Screen
      {...screenProps}
      title={title ?? summary?.title ?? t('quiz.title')}
      subtitle={subtitle ?? summary?.className}
    >
      <QueryContent
        query={query}
        skeleton={<QuizSkeleton />}
        refreshErrorBanner={refreshErrorBanner}
      >
        {children}
      </QueryContent>
    </Screen>
  );
}

export function QuizSkeleton() {
  return (
    <>
      <SkeletonBlock height={140} />
      <SkeletonBlock height={220} />
      <SkeletonBlock height={160} />
    </>
  );
}
