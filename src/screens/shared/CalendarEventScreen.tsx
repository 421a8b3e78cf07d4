import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { entryAppearances } from '../../components/calendar/CalendarEntryRow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card, RowGroup } from '../../components/common/Card';
import { IconBox } from '../../components/common/IconBox';
import { ListRow } from '../../components/common/ListRow';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { SubmitButton } from '../../components/form/SubmitButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAction } from '../../hooks/useAction';
import {
  useCalendarEvent,
  useDeleteCalendarEvent,
} from '../../hooks/useCalendar';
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
  return (
    <Screen title={t('calendar.kinds.event')} subtitle={masjidName}>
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
              {role === 'admin' && <DeleteEventButton event={event} />}
            </ScrollBody>
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function DeleteEventButton({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEvent = useDeleteCalendarEvent();
  const { runAction, isBusy } = useAction();
  const confirmDeletion = () =>
    runAction({
      confirmation: {
        icon: 'trash-can-outline',
        title: t('calendar.event.deleteTitle'),
        message: t('calendar.event.deleteMessage', { title: event.title }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      sendRequest: () => deleteEvent({ path: { eventId: event.id } }),
      successMessage: t('calendar.event.deleted'),
      onSuccess: () => navigation.goBack(),
    });
  return (
    <SubmitButton
      variant="dangerSecondary"
      icon="trash-can-outline"
      label={t('common.delete')}
      isBusy={isBusy}
      onPress={confirmDeletion}
    />
  );
}
