import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { markAppearances } from '../../constants/markStatuses';
import { useAttendanceMarks } from '../../hooks/useAbsences';
import type { MarkStatus } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { getMonthRange } from '../../utils/dates';
import { type DayAppearance, MonthGrid } from '../calendar/MonthGrid';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Section } from '../layout/Section';
import { SectionQuery } from '../layout/SectionQuery';
import { AttendanceMarkRow } from './AttendanceMarkRow';
import { getMarkColors } from './statusAppearances';

/** A date with several marks shows the first of these that it has. */
const STATUS_PRECEDENCE: MarkStatus[] = [
  'absent',
  'late',
  'excused',
  'present',
];

/** A month coloured by status, over the selected date's marks or else the month's exceptions. */
export function AttendanceMonth({ learnerId }: { learnerId: string }) {
  const { t } = useTranslation();
  const dates = useDates();
  const [month, setMonth] = useState(getMonthRange(dates.today));
  const [selectedDate, setSelectedDate] = useState<string>();
  const query = useAttendanceMarks(learnerId, month);
  const marks = query.data?.items ?? [];
  const listedMarks = marks.filter(mark =>
    selectedDate ? mark.date === selectedDate : mark.status !== 'present',
  );

  function getDayAppearance(date: string): DayAppearance {
    const status = STATUS_PRECEDENCE.find(candidate =>
      marks.some(mark => mark.date === date && mark.status === candidate),
    );
    if (!status) {
      return {};
    }
    const colors = getMarkColors(status);
    return {
      ...colors,
      description: t(`register.statuses.${status}`),
      indicator: (
        <Icon
          name={markAppearances[status].icon}
          color={colors.color}
          size={12}
        />
      ),
    };
  }

  return (
    <>
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        getDayAppearance={getDayAppearance}
        onSelectDate={date =>
          setSelectedDate(date === selectedDate ? undefined : date)
        }
        onChangeMonth={nextMonth => {
          setMonth(nextMonth);
          setSelectedDate(undefined);
        }}
      />
      <Section
        title={
          selectedDate
            ? dates.formatLongDate(selectedDate)
            : t('absence.learner.exceptions')
        }
      >
        <SectionQuery query={query}>
          {() => (
            <RowGroup>
              {listedMarks.map(mark => (
                <AttendanceMarkRow
                  key={`${mark.classId}/${mark.date}`}
                  learnerId={learnerId}
                  mark={mark}
                />
              ))}
              {listedMarks.length === 0 && (
                <ListRow
                  title={t(
                    selectedDate
                      ? 'absence.learner.noMarks'
                      : 'absence.learner.noExceptions',
                  )}
                  leading={
                    <IconBox icon="calendar-check-outline" tone="neutral" />
                  }
                />
              )}
            </RowGroup>
          )}
        </SectionQuery>
      </Section>
    </>
  );
}
