import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale } from '../../components/animations/PressableScale';
import { Avatar } from '../../components/common/Avatar';
import { SkeletonBlock, SkeletonRows } from '../../components/common/Skeleton';
import { HeroCard } from '../../components/home/HeroCard';
import { TeacherHero } from '../../components/home/TeacherHero';
import { TodaysClasses } from '../../components/home/TodaysClasses';
import { UnfinishedRegisters } from '../../components/home/UnfinishedRegisters';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { QueueBanner } from '../../components/register/QueueBanner';
import { spacing } from '../../constants/theme';
import { useRefreshOfflineData } from '../../hooks/useOfflineRefresh';
import { useRegisterQueue } from '../../hooks/useRegisterQueue';
import { useSessions } from '../../hooks/useSessions';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { role, masjidName, displayName } = useMembership();
  const queryClient = useQueryClient();
  const refreshOfflineData = useRefreshOfflineData();
  const query = useSessions();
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
      <QueryContent
        query={query}
        // The queue's banner already says that there is no connection.
        refreshErrorBanner={hasQueuedRegisters ? null : undefined}
        skeleton={
          <>
            <SkeletonBlock height={240} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {sessions => (
          <ScrollBody
            onRefresh={() =>
              Promise.all([
                refreshOfflineData(),
                queryClient.invalidateQueries(),
              ])
            }
          >
            {role === 'teacher' ? (
              <TeacherHero sessions={sessions} />
            ) : (
              <HeroCard />
            )}
            <UnfinishedRegisters sessions={sessions} />
            <TodaysClasses sessions={sessions} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { padding: spacing.xs } });
