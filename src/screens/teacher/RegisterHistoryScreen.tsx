import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { markAppearances } from '../../constants/markStatuses';
import { useClass } from '../../hooks/useClasses';
import { useMarkEvents } from '../../hooks/useRegister';
import {
  formatLearnerName,
  formatStaffName,
  joinDetails,
} from '../../i18n/formatText';
import type { MarkEvent } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function RegisterHistoryScreen({
  route,
}: ScreenProps<'RegisterHistory'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { classId, date } = route.params;
  const className = useClass(classId)?.name;
  const query = useMarkEvents(classId, date);
  return (
    <Screen
      title={t('register.history.title')}
      subtitle={joinDetails(className, dates.formatDayWithDate(date))}
    >
      <QueryContent query={query}>
        {({ items }) => (
          <GroupedList
            sections={[{ items: [...items.entries()] }]}
            getKey={([index]) => String(index)}
            renderItem={([, event]) => <MarkEventRow event={event} />}
            emptyState={{
              icon: 'history',
              title: t('register.history.emptyTitle'),
              message: t('register.history.emptyMessage'),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function MarkEventRow({ event }: { event: MarkEvent }) {
  const { t } = useTranslation();
  const dates = useDates();
  const name = formatLearnerName(event.displayName);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatStaffName(event.markedBy),
        dates.formatInstant(event.markedAt),
      )}
      leading={<Avatar name={name} />}
      pill={{
        ...markAppearances[event.status],
        label: t(`register.statuses.${event.status}`),
      }}
    />
  );
}
