import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRefreshQuizzes } from '../../../hooks/useQuizzes';
import { formatLearnerName } from '../../../i18n/formatText';
import type { Quiz, QuizResults } from '../../../services/generated';
import { useDates } from '../../../store/DatesContext';
import { Avatar } from '../../common/Avatar';
import { ListRow, type ListRowProps } from '../../common/ListRow';
import { GroupedList } from '../../layout/GroupedList';

type Row = ListRowProps & { id: string };

export function LearnerResults({
  quiz: { summary },
  results,
}: {
  quiz: Quiz;
  results: QuizResults;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const refreshQuizzes = useRefreshQuizzes();
  const attemptRows = results.attempts.map(
    ({ id, displayName, submittedAt, score, unmarkedCount }): Row => ({
      id,
      title: formatLearnerName(displayName),
      subtitle: dates.formatInstant(submittedAt),
      pill:
        unmarkedCount > 0
          ? {
              tone: 'warning',
              label: t('quiz.toMark', { number: unmarkedCount }),
            }
          : {
              label: t('quiz.scoreOutOf', {
                score,
                total: summary.totalPoints,
              }),
            },
      onPress: () =>
        navigation.navigate('QuizAttempt', {
          quizId: summary.id,
          attemptId: id,
        }),
    }),
  );
  const missingRows = results.missingLearners.map(
    ({ id, displayName }): Row => ({
      id,
      title: formatLearnerName(displayName),
    }),
  );
  return (
    <GroupedList
      sections={[
        { title: t('quiz.states.missed'), items: missingRows },
        { title: t('quiz.states.submitted'), items: attemptRows },
      ]}
      getKey={row => row.id}
      renderItem={row => (
        <ListRow {...row} leading={<Avatar name={row.title} />} />
      )}
      emptyState={{
        icon: 'account-group-outline',
        title: t('quiz.results.noLearnersTitle'),
        message: t('quiz.results.noLearnersMessage'),
      }}
      onRefresh={refreshQuizzes}
    />
  );
}
