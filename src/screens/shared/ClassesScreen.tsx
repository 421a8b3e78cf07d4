import { useTranslation } from 'react-i18next';

import { ClassRow } from '../../components/classes/ClassRow';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useClasses } from '../../hooks/useClasses';
import { useMembership } from '../../store/AccountContext';

export function ClassesScreen() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const query = useClasses();
  return (
    <Screen title={t('classes.title')}>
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
              message: t(`classes.empty.${role}`),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
