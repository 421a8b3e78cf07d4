import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconBox } from '../../components/common/IconBox';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { SubmitButton } from '../../components/form/SubmitButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useAction } from '../../hooks/useAction';
import {
  useCalendarMutations,
  useCancellations,
} from '../../hooks/useCalendar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../i18n/formatText';
import type { Cancellation } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

export function CancellationsScreen({
  navigation,
}: ScreenProps<'Cancellations'>) {
  const { t } = useTranslation();
  const { today } = useDates();
  const query = useCancellations();
  return (
    <Screen
      title={t('calendar.cancellations.title')}
      actionBar={
        <SubmitButton
          icon="calendar-remove-outline"
          label={t('calendar.cancellations.create')}
          onPress={() => navigation.navigate('CancellationEditor')}
        />
      }
    >
      <QueryContent query={query}>
        {cancellations => (
          <GroupedList
            sections={[
              {
                title: t('calendar.cancellations.upcoming'),
                items: cancellations
                  .filter(({ toDate }) => toDate >= today)
                  .reverse(),
              },
              {
                title: t('calendar.cancellations.earlier'),
                items: cancellations.filter(({ toDate }) => toDate < today),
              },
            ]}
            getKey={cancellation => cancellation.id}
            renderItem={cancellation => <CancellationRow {...cancellation} />}
            emptyState={{
              icon: 'calendar-check-outline',
              title: t('calendar.cancellations.emptyTitle'),
              message: t('calendar.cancellations.emptyMessage'),
            }}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function CancellationRow({
  id,
  className,
  fromDate,
  toDate,
  reason,
}: Cancellation) {
  const { t } = useTranslation();
  const dates = useDates();
  const isOnline = useIsOnline();
  const { deleteCancellation } = useCalendarMutations();
  const { runAction, isBusy } = useAction();
  const title = className ?? t('calendar.cancellations.wholeSchool');
  const dateRange = dates.formatDateRange(fromDate, toDate);
  const details = joinDetails(title, dateRange);

  const confirmRemoval = () =>
    runAction({
      confirmation: {
        icon: 'calendar-refresh-outline',
        title: t('calendar.cancellations.removeTitle'),
        message: t('calendar.cancellations.removeMessage', { details }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      sendRequest: () => deleteCancellation({ path: { cancellationId: id } }),
      successMessage: t('calendar.cancellations.removed'),
    });

  return (
    <ListRow
      title={title}
      subtitle={dateRange}
      leading={
        <IconBox
          icon="calendar-remove-outline"
          tone={toDate < dates.today ? 'neutral' : 'danger'}
        />
      }
      action={
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('calendar.cancellations.remove', { details })}
          isDisabled={!isOnline || isBusy}
          onPress={confirmRemoval}
        />
      }
    >
      <AppText variant="caption">{reason}</AppText>
    </ListRow>
  );
}
