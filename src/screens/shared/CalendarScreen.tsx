import { useTranslation } from 'react-i18next';

import { AgendaView } from '../../components/calendar/AgendaView';
import { entryAppearances } from '../../components/calendar/CalendarEntryRow';
import { MonthView } from '../../components/calendar/MonthView';
import { ActionMenu } from '../../components/common/ActionMenu';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';

const VIEWS = ['month', 'agenda'] as const;

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const { today } = useDates();
  const { role } = useMembership();
  const { date = today, view = 'month' } = route.params ?? {};
  const selectDate = (selectedDate: string) =>
    navigation.setParams({ date: selectedDate });

  return (
    <Screen
      title={t('calendar.title')}
      headerActions={
        <>
          {view === 'month' && date !== today && (
            <IconButton
              icon="calendar-today-outline"
              label={t('calendar.goToToday')}
              onPress={() => selectDate(today)}
            />
          )}
          {role === 'admin' && (
            <ActionMenu
              icon="plus"
              label={t('calendar.change')}
              title={t('calendar.change')}
              actions={[
                {
                  ...entryAppearances.event,
                  label: t('calendar.event.create'),
                  onPress: () =>
                    navigation.navigate('CalendarEventEditor', { date }),
                },
                {
                  ...entryAppearances.cancelled,
                  label: t('calendar.cancellations.create'),
                  onPress: () =>
                    navigation.navigate('CancellationEditor', { date }),
                },
                {
                  icon: 'calendar-text-outline',
                  label: t('calendar.cancellations.title'),
                  onPress: () => navigation.navigate('Cancellations'),
                },
              ]}
            />
          )}
        </>
      }
      headerAccessory={
        <SegmentedControl
          options={VIEWS.map(value => ({
            value,
            label: t(`calendar.views.${value}`),
          }))}
          value={view}
          onChange={selectedView =>
            navigation.setParams({ view: selectedView })
          }
        />
      }
    >
      {view === 'month' ? (
        <MonthView selectedDate={date} onSelectDate={selectDate} />
      ) : (
        <AgendaView />
      )}
    </Screen>
  );
}
