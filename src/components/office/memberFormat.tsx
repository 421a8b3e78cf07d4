import type { TFunction } from 'i18next';

import type { DateFormatter } from '../../i18n/DateFormatter';
import { joinDetails } from '../../i18n/formatText';
import type {
  MemberEnrolment,
  MemberSummary,
  StaffMember,
} from '../../services/generated';
import { Avatar } from '../common/Avatar';
import type { ListRowProps } from '../common/ListRow';

/** "Since Sat 9 Jan", "From Sat 16 Jan", "Until Sat 30 Jan", or both dates. */
export function describePeriod(
  t: TFunction,
  dates: DateFormatter,
  { startsOn, endsOn }: Pick<MemberEnrolment, 'startsOn' | 'endsOn'>,
): string {
  const hasStarted = startsOn <= dates.today;
  if (!endsOn) {
    return t(hasStarted ? 'member.period.since' : 'member.period.from', {
      date: dates.formatShortDate(startsOn),
    });
  }
  return hasStarted && endsOn >= dates.today
    ? t('member.period.until', { date: dates.formatShortDate(endsOn) })
    : dates.formatDateRange(startsOn, endsOn);
}

export function getStaffRowProps(
  t: TFunction,
  { displayName, role, status }: StaffMember,
): ListRowProps {
  return {
    title: displayName,
    subtitle: joinDetails(
      t(`common.roles.${role}`),
      status === 'invited' && t('member.invited'),
    ),
    leading: <Avatar name={displayName} />,
  };
}

export function getMemberRowProps(
  t: TFunction,
  { displayName, role, status, classNames }: MemberSummary,
): ListRowProps {
  const isRoleShown = role !== 'learner' || status === 'removed';
  return {
    title: displayName,
    subtitle:
      joinDetails(isRoleShown && t(`common.roles.${role}`), ...classNames) ||
      t('member.noClass'),
    leading: <Avatar name={displayName} />,
  };
}
