import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/formatText';
import type { Homework } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { getLocalDate } from '../../utils/dates';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { getHomeworkStatus } from './homeworkStatus';
import { useDueState } from './useDueState';

export interface HomeworkItemProps {
  homework: Homework;
  showsClass: boolean;
}

export function HomeworkRow({ homework, showsClass }: HomeworkItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const due = useDueState(homework.dueAt);
  const { icon, tone, label } = getHomeworkStatus(t, homework, due);
  // A staff member's row is under the heading "Homework due", so the day is enough.
  const dueText = homework.progress
    ? dates.formatDay(getLocalDate(homework.dueAt, dates.timezone))
    : due.label;
  return (
    <ListRow
      title={homework.title}
      subtitle={joinDetails(
        showsClass && homework.className,
        homework.entry?.hasFeedback
          ? t('homework.status.hasFeedback')
          : dueText,
        homework.entry?.late && t('homework.status.late'),
      )}
      leading={<IconBox icon={icon} tone={tone} />}
      pill={label ? { label, tone } : undefined}
      onPress={() =>
        navigation.navigate('HomeworkDetail', { homeworkId: homework.id })
      }
    />
  );
}
