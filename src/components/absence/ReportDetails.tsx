import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { markAppearances } from '../../constants/markStatuses';
import { formatLearnerName } from '../../i18n/formatText';
import type {
  AbsenceReportDetail,
  AbsenceReportSession,
} from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { IconNote } from '../common/IconNote';
import { ListRow } from '../common/ListRow';
import { Columns } from '../layout/Columns';
import { GroupedList } from '../layout/GroupedList';
import { getReportPill } from './statusAppearances';

export interface ReportDetailsProps extends AbsenceReportDetail {
  onRefresh: () => Promise<unknown>;
}

/** A report over the sessions that it covers. `noteField` replaces the reviewer's note. */
export function ReportDetails({
  report,
  sessions,
  noteField,
  onRefresh,
}: ReportDetailsProps & { noteField?: ReactNode }) {
  const { t } = useTranslation();
  const dates = useDates();
  const name = formatLearnerName(report.learnerName);
  return (
    <GroupedList
      header={
        <Card>
          <CardHeader
            title={name}
            subtitle={t(`absence.kinds.${report.kind}`)}
            leading={<Avatar name={name} />}
            pill={getReportPill(t, report.status)}
          />
          <LabelledText
            label={t('absence.report.dates')}
            text={dates.formatDateRange(report.fromDate, report.toDate)}
          />
          <Columns>
            <LabelledText
              label={t('absence.class')}
              text={report.className ?? t('absence.allClasses')}
            />
            <LabelledText
              label={t('absence.report.sentAt')}
              text={dates.formatInstant(report.createdAt)}
            />
          </Columns>
          <LabelledText
            label={t('absence.reason')}
            text={report.reason ?? t('absence.report.reasonHidden')}
          />
          {noteField ?? (
            <LabelledText
              label={t('absence.report.reviewerNote')}
              text={report.reviewerNote}
            />
          )}
        </Card>
      }
      sections={[{ title: t('absence.report.sessions'), items: sessions }]}
      getKey={({ classId, date }) => `${classId}/${date}`}
      renderItem={session => <CoveredSessionRow {...session} />}
      footer={
        sessions.length === 0 && (
          <IconNote
            icon="calendar-blank-outline"
            text={t('absence.report.noSessions')}
          />
        )
      }
      onRefresh={onRefresh}
    />
  );
}

function LabelledText({ label, text }: { label: string; text?: string }) {
  return (
    !!text && (
      <View accessible>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    )
  );
}

function CoveredSessionRow({
  classId,
  className,
  date,
  status,
}: AbsenceReportSession) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const isStaff = useMembership().role !== 'learner';
  const unmarkedLabel = t(
    date > dates.today
      ? 'register.sessionStates.upcoming'
      : 'register.notMarked',
  );
  return (
    <ListRow
      title={dates.formatDayWithDate(date)}
      subtitle={className}
      pill={
        status
          ? {
              ...markAppearances[status],
              label: t(`register.statuses.${status}`),
            }
          : { tone: 'neutral', label: unmarkedLabel }
      }
      onPress={
        isStaff
          ? () => navigation.navigate('Register', { classId, date })
          : undefined
      }
    />
  );
}
