import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import type { HomeworkEntry } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import type { PillProps } from '../common/Pill';
import { describeMark } from './homeworkStatus';

/** One learner in the teacher's list. */
export function EntryRow({
  entry,
  onPress,
}: {
  entry: HomeworkEntry;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const { displayName, submittedAt, late, mark } = entry;
  const rowProps = {
    title: displayName,
    leading: <Avatar name={displayName} />,
    onPress,
  };
  const submittedText = submittedAt && dates.formatInstant(submittedAt);
  const latePill: PillProps = {
    icon: 'clock-outline',
    tone: 'warning',
    label: t('homework.status.late'),
  };
  return entry.status === 'returned' ? (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        submittedText ?? t('homework.status.doneInClass'),
        late && latePill.label,
      )}
      pill={{
        icon: 'star-outline',
        tone: 'success',
        label: describeMark(t, mark),
      }}
    />
  ) : (
    <ListRow
      {...rowProps}
      subtitle={submittedText}
      pill={late ? latePill : undefined}
    />
  );
}
