import { useTranslation } from 'react-i18next';

import { useClasses } from '../../hooks/useClasses';
import { useLocalRegisters } from '../../hooks/useSessions';
import type { TrackedSession } from '../../services/register/sessionStates';
import { useDates } from '../../store/DatesContext';
import { RowGroup } from '../common/Card';
import { Section } from '../layout/Section';
import { SessionRow } from '../register/SessionRow';

/** Offers to continue each draft that today's classes do not already show. */
export function UnfinishedRegisters({
  sessions,
}: {
  sessions: TrackedSession[];
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const classes = useClasses().data;
  const drafts = useLocalRegisters().drafts.flatMap(({ classId, date }) => {
    const className = classes?.find(({ id }) => id === classId)?.name;
    const isShownToday =
      date === dates.today &&
      sessions.some(
        session => session.classId === classId && session.date === date,
      );
    return className && !isShownToday ? { classId, className, date } : [];
  });

  return (
    drafts.length > 0 && (
      <Section title={t('home.unfinishedRegisters')}>
        <RowGroup>
          {drafts.map(({ classId, className, date }) => (
            <SessionRow
              key={classId + date}
              classId={classId}
              date={date}
              state="draft"
              title={className}
              subtitle={dates.formatDayWithDate(date)}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
