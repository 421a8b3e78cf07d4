import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useClass } from '../../hooks/useClasses';
import { useClassQuizzes } from '../../hooks/useQuizzes';
import type { QuizSummary } from '../../services/generated';
import { hasOpened } from '../../services/quiz/quizStates';
import { useMembership } from '../../store/AccountContext';
import type { ClassTabProps } from '../../types/navigation';
import { Button } from '../common/Button';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ScreenBody } from '../layout/Screen';
import { AttemptProgress } from './AttemptProgress';
import { QuizRow } from './QuizRow';

const SECTION_ORDER = [
  'open',
  'closed',
  'scheduled',
  'draft',
  'released',
] as const;

export function QuizzesTab({ classId }: ClassTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClassQuizzes(classId);
  const isArchived = useClass(classId)?.isArchived;
  const canCreate = useMembership().role !== 'learner' && !isArchived;
  return (
    <ScreenBody
      actionBar={
        canCreate && (
          <Button
            icon="plus"
            label={t('quiz.editor.newTitle')}
            onPress={() => navigation.navigate('QuizEditor', { classId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {quizzes => (
          <GroupedList
            variant="cards"
            sections={SECTION_ORDER.map(status => ({
              title: t(`quiz.states.${status}`),
              items: quizzes.filter(quiz => quiz.status === status),
            }))}
            getKey={quiz => quiz.id}
            renderItem={quiz => <QuizCard quiz={quiz} />}
            emptyState={{
              icon: 'help-box-multiple-outline',
              title: t('quiz.emptyTitle'),
              message: t(
                canCreate ? 'quiz.emptyStaffMessage' : 'quiz.emptyMessage',
              ),
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </ScreenBody>
  );
}

function QuizCard({ quiz }: { quiz: QuizSummary }) {
  const showsProgress = !!quiz.progress && hasOpened(quiz);
  return (
    <>
      <QuizRow quiz={quiz} showsState={!showsProgress} />
      {showsProgress && (
        <View style={styles.progress}>
          <AttemptProgress quiz={quiz} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
