import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { entryAppearances } from '../../components/calendar/CalendarEntryRow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card, RowGroup } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { RecordActions } from '../../components/form/RecordActions';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import {
  useCalendarEvent,
  useCalendarMutations,
} from '../../hooks/useCalendar';
import { getAccessibleData } from '../../services/apiErrors';
import type { CalendarEvent } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';
import { getLocalDate } from '../../utils/dates';

export function CalendarEventScreen({
  route,
  navigation,
}: ScreenProps<'CalendarEvent'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { role, masjidName } = useMembership();
  const query = useCalendarEvent(route.params.eventId);
  const editableEvent = role === 'admin' && getAccessibleData(query);
  return (
    <Screen
      title={t('calendar.kinds.event')}
      subtitle={masjidName}
      headerActions={editableEvent && <EventActions event={editableEvent} />}
    >
      <QueryContent query={query} skeleton={<SkeletonBlock height={220} />}>
        {event => (
          <ScreenBody
            actionBar={
              role === 'admin' && (
                <Button
                  icon="pencil-outline"
                  label={t('calendar.event.edit')}
                  onPress={() =>
                    navigation.navigate('CalendarEventEditor', { event })
                  }
                />
              )
            }
          >
            <ScrollBody onRefresh={query.refetch}>
              <Card>
                <IconBox {...entryAppearances.event} />
                <AppText variant="title" role="heading">
                  {event.title}
                </AppText>
                {!!event.details && (
                  <AppText selectable>{event.details}</AppText>
                )}
              </Card>
              <RowGroup>
                <ListRow
                  title={dates.formatLongDate(
                    getLocalDate(event.startsAt, dates.timezone),
                  )}
                  subtitle={dates.formatPeriod(event.startsAt, event.endsAt)}
                  leading={<IconBox icon="clock-outline" />}
                />
              </RowGroup>
            </ScrollBody>
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function EventActions({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteCalendarEvent } = useCalendarMutations();
  return (
    <RecordActions
      title={event.title}
      editLabel={t('calendar.event.edit')}
      deletionMessage={t('calendar.event.deletionMessage')}
      onEdit={() => navigation.navigate('CalendarEventEditor', { event })}
      deleteRecord={() => deleteCalendarEvent({ path: { eventId: event.id } })}
    />
  );
}
