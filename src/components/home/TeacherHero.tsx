import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useClass } from '../../hooks/useClasses';
import { joinDetails } from '../../i18n/formatText';
import {
  findDueSession,
  getSessionTiming,
  type TrackedSession,
} from '../../services/register/sessionStates';
import { useDates, useNow } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Pill, type PillProps } from '../common/Pill';
import { HeroCard } from './HeroCard';

/** Offers the register that is due, or else names the next class. */
export function TeacherHero({ sessions }: { sessions: TrackedSession[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const todaysSessions = sessions.filter(
    ({ date, state }) => date === dates.today && state !== 'cancelled',
  );
  const dueSession = findDueSession(todaysSessions, useNow());
  const nextSession = sessions.find(({ state }) => state === 'upcoming');
  const hasRejected = todaysSessions.some(({ state }) => state === 'rejected');
  const hasClassesToday = todaysSessions.length > 0;

  return (
    <HeroCard>
      {dueSession && <DueSession session={dueSession} />}
      {!dueSession && !hasRejected && nextSession && (
        <ClassSummary
          pill={{
            icon: hasClassesToday ? 'check-bold' : 'calendar-blank-outline',
            label: t(
              hasClassesToday
                ? 'home.allRegistersTaken'
                : 'home.noClassesToday',
            ),
          }}
          className={nextSession.className}
          details={t('home.nextClass', {
            details: joinDetails(
              dates.formatInstant(nextSession.startsAt),
              nextSession.room,
            ),
          })}
        />
      )}
    </HeroCard>
  );
}

function DueSession({ session }: { session: TrackedSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { classId, date } = session;
  const count = useClass(classId)?.learnerCount;
  const isCurrent = getSessionTiming(session, useNow()) === 'current';
  const timeLabel = joinDetails(
    t(isCurrent ? 'register.sessionStates.current' : 'common.dates.today'),
    dates.formatTimeRange(session.startsAt, session.endsAt),
  );
  return (
    <>
      <ClassSummary
        pill={{ icon: 'clock-outline', label: timeLabel }}
        className={session.className}
        details={joinDetails(
          session.room,
          count !== undefined && t('common.learnerCount', { count }),
        )}
      />
      <Button
        variant="onHero"
        icon="clipboard-check-outline"
        label={t(
          session.state === 'draft' ? 'register.continue' : 'register.take',
        )}
        onPress={() => navigation.navigate('Register', { classId, date })}
      />
    </>
  );
}

function ClassSummary({
  pill,
  className,
  details,
}: {
  pill: PillProps;
  className: string;
  details: string;
}) {
  return (
    <View>
      <Pill {...pill} tone="onHero" style={styles.pill} />
      <AppText variant="display" color="onHero" numberOfLines={3}>
        {className}
      </AppText>
      <AppText variant="caption" color="onHeroMuted">
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', marginBottom: spacing.xs },
});
