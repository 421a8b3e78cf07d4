import { useTranslation } from 'react-i18next';

import { ClassRow } from '../../components/classes/ClassRow';
import { IconButton } from '../../components/common/IconButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useClasses } from '../../hooks/useClasses';
import { useJoinEnrolments } from '../../hooks/useJoin';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>) {
  const { t } = useTranslation();
  const { role } = useMembership();
  const query = useClasses();
  const hasPendingRequest = useJoinEnrolments().enrolments.some(
    ({ status }) => status === 'pending',
  );
  const actionsByRole = {
    admin: {
      icon: 'plus',
      label: t('classes.create'),
      onPress: () => navigation.navigate('ClassEditor'),
    },
    teacher: undefined,
    learner: {
      icon: 'link-variant',
      label: t('classes.join'),
      onPress: () => navigation.navigate('Join'),
    },
  } as const;
  const action = actionsByRole[role];
  return (
    <Screen
      title={t('classes.title')}
      headerActions={
        action && !!query.data?.length && <IconButton {...action} icon="plus" />
      }
    >
      <QueryContent query={query}>
        {classes => (
          <GroupedList
            variant="cards"
            sections={[
              { items: classes.filter(({ isArchived }) => !isArchived) },
              {
                title: t('classes.archived'),
                items: classes.filter(({ isArchived }) => isArchived),
              },
            ]}
            getKey={({ id }) => id}
            renderItem={schoolClass => <ClassRow schoolClass={schoolClass} />}
            emptyState={{
              icon: 'school-outline',
              title: t('classes.empty.title'),
              message: t(
                hasPendingRequest
                  ? 'join.requests.pending'
                  : `classes.empty.${role}`,
              ),
              action,
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
