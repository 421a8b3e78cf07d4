import type { TFunction } from 'i18next';

import { markAppearances } from '../../constants/markStatuses';
import type { ColorName, Tone } from '../../constants/theme';
import type { MarkStatus, ReportStatus } from '../../services/generated';
import type { IconName } from '../common/Icon';
import type { PillProps } from '../common/Pill';

const reportAppearances: Record<ReportStatus, { icon: IconName; tone: Tone }> =
  {
    pending: { icon: 'timer-sand', tone: 'warning' },
    approved: { icon: 'check-bold', tone: 'success' },
    rejected: { icon: 'close-thick', tone: 'danger' },
  };

export function getReportPill(t: TFunction, status: ReportStatus): PillProps {
  return {
    ...reportAppearances[status],
    label: t(`absence.reportStatuses.${status}`),
  };
}

/** Only absent is solid, because only it counts towards the flag. */
export function getMarkColors(status: MarkStatus): {
  background: ColorName;
  color: ColorName;
} {
  const { tone } = markAppearances[status];
  return status === 'absent'
    ? { background: tone, color: 'onFill' }
    : { background: `${tone}Tint`, color: tone };
}
