import { ALL_ROLES } from '../../constants/roles';
import { CalendarEventEditorScreen } from '../../screens/admin/CalendarEventEditorScreen';
import { CancellationEditorScreen } from '../../screens/admin/CancellationEditorScreen';
import { CancellationsScreen } from '../../screens/admin/CancellationsScreen';
import { CalendarEventScreen } from '../../screens/shared/CalendarEventScreen';
import { CalendarScreen } from '../../screens/shared/CalendarScreen';
import type { CalendarEvent } from '../../services/generated';
import type { RouteGroup } from '../../types/navigation';

export type CalendarParams = {
  Calendar: { date?: string; view?: 'month' | 'agenda' } | undefined;
  CalendarEvent: { eventId: string };
  /** Edits `event`, or else adds one on `date`. */
  CalendarEventEditor: { event?: CalendarEvent; date?: string };
  Cancellations: undefined;
  CancellationEditor: { date: string } | undefined;
};

export const calendarRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { Calendar: CalendarScreen, CalendarEvent: CalendarEventScreen },
    drawerItems: [
      {
        screen: 'Calendar',
        icon: 'calendar-month-outline',
        labelKey: 'calendar.title',
      },
    ],
  },
  {
    roles: ['admin'],
    screens: {
      CalendarEventEditor: CalendarEventEditorScreen,
      Cancellations: CancellationsScreen,
      CancellationEditor: CancellationEditorScreen,
    },
  },
];
