import { useTranslation } from 'react-i18next';

import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { PendingEnrolmentCard } from '../../components/office/PendingEnrolmentCard';
import { usePendingEnrolments } from '../../hooks/useEnrolments';
import type { ScreenProps } from '../../types/navigation';

export function PendingEnrolmentsScreen({
  navigation,
}: ScreenProps<'PendingEnrolments'>) {
  const { t } = useTranslation();
  const query = usePendingEnrolments();
  return (
    <Screen title={t('member.requests.title')}>
      <QueryContent query={query}>
        {({ items }) => (
          <GroupedList
            variant="cards"
            sections={[{ items }]}
            getKey={({ id }) => id}
            renderItem={enrolment => (
              <PendingEnrolmentCard enrolment={enrolment} />
            )}
            emptyState={{
              icon: 'account-check-outline',
              title: t('member.requests.emptyTitle'),
              message: t('member.requests.emptyMessage'),
              action: {
                icon: 'link-variant',
                label: t('member.add.byLink'),
                onPress: () => navigation.navigate('JoinLinks'),
              },
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
