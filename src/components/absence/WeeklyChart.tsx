import { useTranslation } from 'react-i18next';

import { formatPercent } from '../../i18n/formatText';
import { listWeeklyRates } from '../../services/attendance';
import type { AttendanceDay } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { ColumnChart } from '../common/ColumnChart';

/** Attendance by week, with the current week highlighted. */
export function WeeklyChart({ days }: { days: AttendanceDay[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const weeks = listWeeklyRates(days, dates.today, dates.language);
  const columns = weeks.map(({ weekStart, rate }, index) => {
    const date = dates.formatPattern(
      weekStart,
      t('absence.overview.weekPattern'),
    );
    const percent = formatPercent(rate);
    return {
      category: date,
      value: percent,
      fraction: rate ?? 0,
      isHighlighted: index === weeks.length - 1,
      label: t('absence.overview.weekLabel', { date, percent }),
    };
  });
  return <ColumnChart columns={columns} />;
}
