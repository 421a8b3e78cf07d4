import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClass } from '../../hooks/useClasses';
import { joinDetails } from '../../i18n/formatText';
import { countMarks } from '../../services/attendance';
import type { TrackedSession } from '../../services/register/sessionStates';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import type { QueryState } from '../../types/query';
import { RowGroup } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import {
  describeSession,
  sessionAppearances,
  SessionRow,
} from '../register/SessionRow';

export function TodaysClasses({
  query,
}: {
  query: QueryState<TrackedSession[]>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useDates();
  const isTeacher = useMembership().role === 'teacher';
  const isFreeDay = query.data?.every(({ date }) => date !== today);
  const hasNextSession = query.data?.some(({ state }) => state === 'upcoming');
  // TeacherHero already says so, and names the next class.
  if (isTeacher && isFreeDay && hasNextSession) {
    return null;
  }
  return (
    <Section
      title={t('home.todaysClasses')}
      action={{
        label: t('calendar.title'),
        onPress: () => navigation.navigate('Calendar'),
      }}
    >
      <SectionQuery query={query}>
        {sessions => <TodaysRows sessions={sessions} />}
      </SectionQuery>
    </Section>
  );
}

function TodaysRows({ sessions }: { sessions: TrackedSession[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const Row =
    useMembership().role === 'learner' ? LearnerSessionRow : StaffSessionRow;
  const todaysSessions = sessions.filter(({ date }) => date === dates.today);
  const nextSession = sessions.find(({ state }) => state === 'upcoming');
  return (
    <RowGroup>
      {todaysSessions.map(session => (
        <Row key={session.classId} session={session} />
      ))}
      {todaysSessions.length === 0 && (
        <ListRow
          title={t('home.noClassesToday')}
          subtitle={
            nextSession &&
            t('home.nextClass', {
              details: joinDetails(
                nextSession.className,
                dates.formatInstant(nextSession.startsAt),
              ),
            })
          }
          leading={<IconBox icon="calendar-blank-outline" tone="neutral" />}
          onPress={() => navigation.navigate('Classes')}
        />
      )}
    </RowGroup>
  );
}

function StaffSessionRow({ session }: { session: TrackedSession }) {
  const { t } = useTranslation();
  const learnerCount = useClass(session.classId)?.learnerCount ?? 0;
  const unmarkedCount = session.register
    ? learnerCount - countMarks(session.register.counts)
    : 0;
  const subtitle = joinDetails(
    useDates().formatTime(session.startsAt),
    describeSession(t, session),
    unmarkedCount > 0 &&
      t('register.countLabel', {
        status: t('register.notMarked'),
        total: unmarkedCount,
      }),
  );
  return (
    <SessionRow {...session} title={session.className} subtitle={subtitle} />
  );
}

function LearnerSessionRow({ session }: { session: TrackedSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { state, classId } = session;
  return (
    <ListRow
      title={session.className}
      subtitle={joinDetails(
        dates.formatTimeRange(session.startsAt, session.endsAt),
        describeSession(t, session),
      )}
      leading={<IconBox icon="school-outline" />}
      pill={
        state === 'past'
          ? undefined
          : {
              label: t(`register.sessionStates.${state}`),
              tone: sessionAppearances[state].tone,
            }
      }
      onPress={() => navigation.navigate('ClassDetail', { classId })}
    />
  );
}
