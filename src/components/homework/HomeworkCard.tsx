import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import { PressableScale } from '../animations/PressableScale';
import { CardHeader } from '../common/CardHeader';
import { IconBox } from '../common/IconBox';
import { ClassProgress } from './ClassProgress';
import type { HomeworkItemProps } from './HomeworkRow';
import { describeProgress, getHomeworkStatus } from './homeworkStatus';
import { useDueState } from './useDueState';

/** A staff member's list item, with the class's progress. */
export function HomeworkCard({ homework, showsClass }: HomeworkItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, className, progress } = homework;
  const due = useDueState(homework.dueAt);
  const { icon, tone, label } = getHomeworkStatus(t, homework, due);
  const subtitle = joinDetails(showsClass && className, due.label);
  return (
    <PressableScale
      label={[title, subtitle, progress && describeProgress(t, progress), label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('HomeworkDetail', { homeworkId: id })}
      style={styles.card}
    >
      <CardHeader
        title={title}
        subtitle={subtitle}
        leading={<IconBox icon={icon} tone={tone} />}
      />
      <ClassProgress homework={homework} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
});
