import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { markAppearances } from '../../constants/markStatuses';
import { useOfficeSummary } from '../../hooks/useOffice';
import type { OfficeSummary } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { getLocalDate } from '../../utils/dates';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

export function countPendingWork(summary: OfficeSummary): number {
  return summary.pendingEnrolmentCount + summary.pendingReportCount;
}

/** The count beside Office in the drawer. */
export function OfficeBadge() {
  const summary = useOfficeSummary().data;
  const count = summary ? countPendingWork(summary) : 0;
  return count > 0 && <Pill tone="onHero" label={String(count)} />;
}

export function PendingWork({ summary }: { summary: OfficeSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { oldestRequestedAt, pendingReportCountToday } = summary;
  const rows = [
    {
      screen: 'PendingEnrolments',
      icon: 'account-clock-outline',
      tone: 'warning',
      title: t('member.requests.title'),
      count: summary.pendingEnrolmentCount,
      detail:
        oldestRequestedAt &&
        t('office.waiting.oldest', {
          date: dates.formatDay(
            getLocalDate(oldestRequestedAt, dates.timezone),
          ),
        }),
    },
    {
      screen: 'AbsenceReports',
      ...markAppearances.excused,
      title: t('office.waiting.reports'),
      count: summary.pendingReportCount,
      detail:
        pendingReportCountToday > 0
          ? t('office.waiting.forToday', { count: pendingReportCountToday })
          : t('office.waiting.noneForToday'),
    },
  ] as const;
  return (
    <RowGroup>
      {rows.map(({ screen, icon, tone, title, count, detail }) => (
        <ListRow
          key={screen}
          title={title}
          subtitle={count > 0 ? detail : t('office.waiting.none')}
          leading={<IconBox icon={icon} tone={tone} />}
          pill={count > 0 ? { label: String(count), tone } : undefined}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
