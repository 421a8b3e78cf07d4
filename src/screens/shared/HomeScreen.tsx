import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AbsencesSection } from '../../components/absence/AbsencesSection';
import { JoinEnrolmentList } from '../../components/account/JoinEnrolmentList';
import { PressableScale } from '../../components/animations/PressableScale';
import { UpcomingCancellations } from '../../components/calendar/UpcomingCancellations';
import { Avatar } from '../../components/common/Avatar';
import { HeroCard } from '../../components/home/HeroCard';
import { TeacherHero } from '../../components/home/TeacherHero';
import { TodaysClasses } from '../../components/home/TodaysClasses';
import { UnfinishedRegisters } from '../../components/home/UnfinishedRegisters';
import { DueHomeworkSection } from '../../components/homework/DueHomeworkSection';
import { RefreshErrorBanner } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LatestNoticesSection } from '../../components/notice/LatestNoticesSection';
import { OfficeDashboard } from '../../components/office/OfficeDashboard';
import { QuizzesSection } from '../../components/quiz/QuizzesSection';
import { QueueBanner } from '../../components/register/QueueBanner';
import { HeroVerse } from '../../components/verse/HeroVerse';
import { VerseCard } from '../../components/verse/VerseCard';
import { spacing } from '../../constants/theme';
import { useRefreshOfflineData } from '../../hooks/useOfflineRefresh';
import { useRegisterQueue } from '../../hooks/useRegisterQueue';
import { useSessions } from '../../hooks/useSessions';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

/** Each section loads by itself, so none waits for or blanks another. */
export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { role, masjidName, displayName } = useMembership();
  const queryClient = useQueryClient();
  const refreshOfflineData = useRefreshOfflineData();
  const sessionsQuery = useSessions();
  const sessions = sessionsQuery.data ?? [];
  // While registers wait, the queue's banner already says that there is no connection.
  const hasQueuedRegisters = useRegisterQueue().waiting.length > 0;

  return (
    <Screen
      title={masjidName}
      headerActions={
        <PressableScale
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.avatar}
        >
          <Avatar name={displayName} />
        </PressableScale>
      }
    >
      <QueueBanner />
      {!!sessionsQuery.error && !hasQueuedRegisters && (
        <RefreshErrorBanner query={sessionsQuery} />
      )}
      <ScrollBody
        onRefresh={() =>
          Promise.all([refreshOfflineData(), queryClient.invalidateQueries()])
        }
      >
        {role === 'admin' && <OfficeDashboard />}
        {role === 'teacher' && <TeacherHero sessions={sessions} />}
        {role === 'learner' && (
          <>
            <HeroCard>
              <HeroVerse />
            </HeroCard>
            <JoinEnrolmentList />
          </>
        )}
        <UpcomingCancellations sessions={sessions} />
        <UnfinishedRegisters sessions={sessions} />
        <TodaysClasses query={sessionsQuery} />
        {role !== 'learner' && <VerseCard />}
        <DueHomeworkSection />
        <QuizzesSection />
        <AbsencesSection />
        <LatestNoticesSection />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { padding: spacing.xs } });
