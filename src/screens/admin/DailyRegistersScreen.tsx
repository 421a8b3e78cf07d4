import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LearnerRow } from '../../components/absence/LearnerRow';
import { PeriodStepper } from '../../components/calendar/PeriodStepper';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { DateTimeDialog } from '../../components/common/DateTimeDialog';
import { IconButton } from '../../components/common/IconButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import {
  describeSession,
  SessionRow,
} from '../../components/register/SessionRow';
import { StatusCountTiles } from '../../components/register/StatusCountTiles';
import { spacing } from '../../constants/theme';
import { useDailyRegisters } from '../../hooks/useAbsences';
import { useLocalRegisters } from '../../hooks/useSessions';
import { formatStaffName, joinDetails } from '../../i18n/formatText';
import { computeDailyTotals } from '../../services/dailyTotals';
import type { Session, UnexplainedAbsence } from '../../services/generated';
import {
  getLocalState,
  getServerState,
} from '../../services/register/sessionStates';
import { useDates, useNow } from '../../store/DatesContext';
import type { ScreenProps } from '../../types/navigation';
import { addDays } from '../../utils/dates';

export function DailyRegistersScreen({
  route,
  navigation,
}: ScreenProps<'DailyRegisters'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const date = route.params?.date ?? dates.today;
  const query = useDailyRegisters(date);
  const selectDate = (selectedDate: string) =>
    navigation.setParams({ date: selectedDate });

  return (
    <Screen
      title={t('absence.daily.title')}
      headerActions={
        <IconButton
          icon="calendar-outline"
          label={t('register.anotherDate')}
          onPress={() => setIsPickingDate(true)}
        />
      }
      headerAccessory={
        <View style={styles.stepper}>
          <PeriodStepper
            title={dates.formatDayWithDate(date)}
            unit="day"
            onPrevious={() => selectDate(addDays(date, -1))}
            onNext={() => selectDate(addDays(date, 1))}
          />
        </View>
      }
    >
      <QueryContent query={query}>
        {({ sessions, unexplainedAbsences }) => (
          <GroupedList<Session | UnexplainedAbsence>
            header={<ProgressCard date={date} sessions={sessions} />}
            sections={[
              { items: sessions },
              {
                title: t('absence.daily.unexplained'),
                items: unexplainedAbsences,
              },
            ]}
            getKey={item =>
              'learner' in item ? item.learner.id : item.classId
            }
            renderItem={item =>
              'learner' in item ? (
                <LearnerRow
                  learner={item.learner}
                  subtitle={joinDetails(...item.classNames)}
                />
              ) : (
                <DailySessionRow session={item} />
              )
            }
            emptyState={{
              icon: 'calendar-blank-outline',
              title: t('absence.daily.emptyTitle'),
              message: t('absence.daily.emptyMessage'),
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isPickingDate && (
        <DateTimeDialog
          mode="date"
          label={t('register.anotherDate')}
          value={date}
          onSelect={selectDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

function ProgressCard({
  sessions,
  date,
}: {
  sessions: Session[];
  date: string;
}) {
  const { t } = useTranslation();
  const { sessionCount, registerCount, counts } = computeDailyTotals(
    sessions,
    date,
  );
  const label = t('absence.daily.received', {
    received: registerCount,
    total: sessionCount,
  });
  return (
    sessionCount > 0 && (
      <Card>
        <AppText variant="title">{label}</AppText>
        <ProgressBar label={label} fraction={registerCount / sessionCount} />
        <StatusCountTiles counts={counts} />
      </Card>
    )
  );
}

function DailySessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const dates = useDates();
  const local = useLocalRegisters();
  const now = useNow();
  const details = joinDetails(
    dates.formatTime(session.startsAt),
    describeSession(t, session),
  );
  const takenBy =
    session.register &&
    t('register.takenBy', { name: formatStaffName(session.register.takenBy) });
  return (
    <SessionRow
      {...session}
      state={getLocalState(session, local) ?? getServerState(session, now)}
      title={session.className}
      subtitle={takenBy ? `${details}\n${takenBy}` : details}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.sm },
});
