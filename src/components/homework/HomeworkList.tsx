import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActiveClasses } from '../../hooks/useClasses';
import { useHomeworkList } from '../../hooks/useHomework';
import { useMembership } from '../../store/AccountContext';
import { useNow } from '../../store/DatesContext';
import { SubmitButton } from '../form/SubmitButton';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ScreenBody } from '../layout/Screen';
import { HomeworkCard } from './HomeworkCard';
import { HomeworkRow } from './HomeworkRow';
import { HOMEWORK_ICON } from './homeworkStatus';
import { isPastDue } from './useDueState';

/** The open and past homework of one class, or of all the membership's classes. */
export function HomeworkList({ classId }: { classId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useHomeworkList(classId);
  const { role } = useMembership();
  const isStaff = role !== 'learner';
  const hasActiveClass = useActiveClasses(classId).length > 0;
  const needsClass = role === 'admin' && !classId && !hasActiveClass;
  const createClassAction = {
    label: t('classes.create'),
    onPress: () => navigation.navigate('ClassEditor'),
  };
  const HomeworkItem = isStaff ? HomeworkCard : HomeworkRow;

  return (
    <ScreenBody
      actionBar={
        isStaff &&
        hasActiveClass && (
          <SubmitButton
            icon="plus"
            label={t('homework.set')}
            onPress={() => navigation.navigate('HomeworkEditor', { classId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {items => (
          <GroupedList
            variant={isStaff ? 'cards' : 'rows'}
            sections={[
              {
                title: t('homework.open'),
                items: items.filter(({ dueAt }) => !isPastDue(dueAt, now)),
              },
              {
                title: t('homework.past'),
                items: items.filter(({ dueAt }) => isPastDue(dueAt, now)),
              },
            ]}
            getKey={({ id }) => id}
            renderItem={homework => (
              <HomeworkItem homework={homework} showsClass={!classId} />
            )}
            emptyState={{
              icon: HOMEWORK_ICON,
              title: t('homework.empty.title'),
              message: t(
                isStaff ? 'homework.empty.staff' : 'homework.empty.learner',
              ),
              action: needsClass ? createClassAction : undefined,
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </ScreenBody>
  );
}
