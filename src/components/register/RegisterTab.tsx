import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalRegisters, useSessions } from '../../hooks/useSessions';
import { joinDetails } from '../../i18n/formatText';
import {
  getLocalState,
  type LocalRegisters,
  type SessionState,
  type TrackedSession,
} from '../../services/register/sessionStates';
import { useDates } from '../../store/DatesContext';
import type { ClassTabProps } from '../../types/navigation';
import { Button } from '../common/Button';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { GroupedList, type ListSection } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { ScreenBody } from '../layout/Screen';
import { describeSession, SessionRow } from './SessionRow';

const UPCOMING_SESSION_COUNT = 2;

interface Row {
  date: string;
  state: SessionState;
  subtitle?: string;
}

/** A class's sessions: today's, the next few, and the last 30 days. */
export function RegisterTab({ classId }: ClassTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const query = useSessions();
  const local = useLocalRegisters();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function buildSections(sessions: TrackedSession[]): ListSection<Row>[] {
    const rows = sessions
      .filter(session => session.classId === classId)
      .map(session => ({
        date: session.date,
        state: session.state,
        subtitle: joinDetails(
          dates.formatTime(session.startsAt),
          describeSession(t, session),
        ),
      }));
    return [
      { items: rows.filter(({ date }) => date === dates.today) },
      {
        title: t('register.sessions.unscheduled'),
        items: listUnscheduledRows(classId, rows, local),
      },
      {
        title: t('register.sessions.upcoming'),
        items: rows
          .filter(({ date }) => date > dates.today)
          .slice(0, UPCOMING_SESSION_COUNT),
      },
      {
        title: t('register.sessions.earlier'),
        items: rows.filter(({ date }) => date < dates.today).reverse(),
      },
    ];
  }

  return (
    <ScreenBody
      actionBar={
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={t('register.anotherDate')}
          onPress={() => setIsPickingDate(true)}
        />
      }
    >
      <QueryContent query={query}>
        {sessions => (
          <GroupedList
            sections={buildSections(sessions)}
            getKey={row => row.date}
            renderItem={row => (
              <SessionRow
                {...row}
                classId={classId}
                title={dates.formatDayWithDate(row.date)}
              />
            )}
            emptyState={{
              icon: 'calendar-blank-outline',
              title: t('register.sessions.emptyTitle'),
              message: t('register.sessions.emptyMessage'),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          label={t('register.anotherDate')}
          value={dates.today}
          onSelect={date => navigation.navigate('Register', { classId, date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </ScreenBody>
  );
}

/** Returns the drafts and queued registers of dates that the session list does not have. */
function listUnscheduledRows(
  classId: string,
  rows: Row[],
  local: LocalRegisters,
): Row[] {
  const localDates = new Set(
    [...local.queued, ...local.drafts].map(({ date }) => date),
  );
  rows.forEach(({ date }) => localDates.delete(date));
  return [...localDates].flatMap(date => {
    const state = getLocalState({ classId, date }, local);
    return state ? { date, state } : [];
  });
}
