import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminShortcuts } from '../../components/absence/AdminShortcuts';
import { AttendanceCard } from '../../components/absence/AttendanceCard';
import { OverviewRow } from '../../components/absence/OverviewRow';
import { WeeklyChart } from '../../components/absence/WeeklyChart';
import { useClassOptions } from '../../components/classes/useClassOptions';
import { IconButton } from '../../components/common/IconButton';
import { OptionSheet } from '../../components/common/OptionSheet';
import { SkeletonBlock, SkeletonRows } from '../../components/common/Skeleton';
import { GroupedList } from '../../components/layout/GroupedList';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useAbsenceOverview } from '../../hooks/useAbsences';
import { useClasses } from '../../hooks/useClasses';
import { joinDetails } from '../../i18n/formatText';
import { sumStatusCounts } from '../../services/attendance';
import type { AbsenceOverview } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

export function AbsenceOverviewScreen({
  route,
  navigation,
}: ScreenProps<'Absences'>) {
  const { t } = useTranslation();
  const isAdmin = useMembership().role === 'admin';
  const [isFiltering, setIsFiltering] = useState(false);
  const classId = route.params?.classId;
  const classes = useClasses().data ?? [];
  const classOptions = useClassOptions(t('absence.allClasses'));
  const className = classes.find(({ id }) => id === classId)?.name;
  const query = useAbsenceOverview(classId);

  return (
    <Screen
      title={t('absence.title')}
      subtitle={joinDetails(
        className ?? t('absence.allClasses'),
        t('absence.overview.period'),
      )}
      headerActions={
        (classes.length > 1 || !!classId) && (
          <IconButton
            icon="filter-variant"
            label={t('absence.overview.filter')}
            background={classId ? 'primaryTint' : undefined}
            onPress={() => setIsFiltering(true)}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={200} />
            <SkeletonRows rowCount={5} />
          </>
        }
      >
        {overview => (
          <GroupedList
            header={
              <>
                {isAdmin && <AdminShortcuts />}
                {overview.entries.length > 0 && <SummaryCard {...overview} />}
              </>
            }
            sections={[
              {
                title: t('absence.followUp.title'),
                items: overview.entries.filter(entry => entry.isFlagged),
              },
              {
                title: t(
                  overview.entries[0]?.isFlagged
                    ? 'absence.overview.others'
                    : 'absence.overview.learners',
                ),
                items: overview.entries.filter(entry => !entry.isFlagged),
              },
            ]}
            getKey={entry => entry.learner.id}
            renderItem={entry => (
              <OverviewRow
                entry={entry}
                showsClassNames={!classId && classes.length > 1}
              />
            )}
            emptyState={{
              icon: 'account-group-outline',
              title: t('absence.overview.emptyTitle'),
              message: t(
                isAdmin
                  ? 'member.empty.learners.message'
                  : 'register.empty.message',
              ),
              action: isAdmin
                ? {
                    label: t('member.add.one'),
                    onPress: () =>
                      navigation.navigate('NewLearner', { classId }),
                  }
                : undefined,
            }}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isFiltering && (
        <OptionSheet
          title={t('absence.overview.filter')}
          options={classOptions}
          value={classId ?? ''}
          onSelect={selectedId =>
            navigation.setParams({ classId: selectedId || undefined })
          }
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}

function SummaryCard({ fromDate, days, entries }: AbsenceOverview) {
  const { t } = useTranslation();
  const total = entries.filter(entry => entry.isFlagged).length;
  return (
    <AttendanceCard
      label={t('absence.attendance')}
      counts={sumStatusCounts(days.filter(({ date }) => date >= fromDate))}
      flagLabel={
        total > 0 ? t('absence.overview.flagged', { total }) : undefined
      }
    >
      <WeeklyChart days={days} />
    </AttendanceCard>
  );
}
