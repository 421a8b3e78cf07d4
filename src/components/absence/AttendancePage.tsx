import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  useAbsenceReports,
  useLearnerAttendance,
} from '../../hooks/useAbsences';
import { formatLearnerName, joinDetails } from '../../i18n/formatText';
import type {
  AttendanceLearner,
  LearnerAttendance,
} from '../../services/generated';
import { invalidateTags } from '../../services/queryClient';
import { useMembership } from '../../store/AccountContext';
import { isolatePhoneNumbers } from '../../utils/guardianContact';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { SkeletonBlock } from '../common/Skeleton';
import { GroupedList } from '../layout/GroupedList';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { SectionQuery } from '../layout/SectionQuery';
import { StatusCountTiles } from '../register/StatusCountTiles';
import { AbsenceReportRow } from './AbsenceReportRow';
import { AttendanceCard } from './AttendanceCard';
import { AttendanceMonth } from './AttendanceMonth';
import { GuardianContactButton } from './GuardianContactButton';

/** A learner's totals, months and reports, for themselves or for staff. */
export function AttendancePage({ learnerId }: { learnerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { role } = useMembership();
  const query = useLearnerAttendance(learnerId);
  const reports = useAbsenceReports({ learnerId });
  const { learner, classes = [] } = query.data ?? {};
  const isStaff = role !== 'learner';

  return (
    <Screen
      title={
        isStaff && learner
          ? formatLearnerName(learner.displayName)
          : t('absence.title')
      }
      subtitle={joinDetails(...classes.map(({ name }) => name))}
      actionBar={
        role !== 'teacher' &&
        classes.length > 0 && (
          <Button
            icon="calendar-edit-outline"
            label={t(isStaff ? 'absence.form.record' : 'absence.form.report')}
            onPress={() =>
              navigation.navigate('AbsenceReportEditor', { learnerId })
            }
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={150} />
            <SkeletonBlock height={320} />
          </>
        }
      >
        {attendance => (
          <GroupedList
            header={
              <>
                {isStaff && <GuardianCard learner={attendance.learner} />}
                <TotalsCard attendance={attendance} />
                <AttendanceMonth learnerId={learnerId} />
              </>
            }
            sections={[
              { title: t('absence.reports.title'), items: reports.data ?? [] },
            ]}
            getKey={report => report.id}
            renderItem={report => <AbsenceReportRow report={report} />}
            footer={
              !reports.data && (
                <SectionQuery query={reports}>{() => null}</SectionQuery>
              )
            }
            onEndReached={reports.loadNextPage}
            onRefresh={() => invalidateTags(queryClient, ['absence'])}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function GuardianCard({ learner }: { learner: AttendanceLearner }) {
  const { t } = useTranslation();
  const contact = learner.guardianContact;
  return (
    <Card>
      <CardHeader
        title={t('absence.guardian.title')}
        action={
          <GuardianContactButton name={learner.displayName} contact={contact} />
        }
      />
      <AppText variant="caption" color="textMuted">
        {isolatePhoneNumbers(contact) || t('absence.guardian.none')}
      </AppText>
    </Card>
  );
}

function TotalsCard({ attendance }: { attendance: LearnerAttendance }) {
  const { t } = useTranslation();
  const { counts, isFlagged, recentAbsenceCount } = attendance;
  return (
    <AttendanceCard
      label={t('absence.learner.overallAttendance')}
      counts={counts}
      flagLabel={
        isFlagged
          ? t('register.recentAbsences', { count: recentAbsenceCount })
          : undefined
      }
    >
      <StatusCountTiles counts={counts} />
    </AttendanceCard>
  );
}
