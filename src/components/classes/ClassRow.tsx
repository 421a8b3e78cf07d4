import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { DateFormatter } from '../../i18n/DateFormatter';
import { joinDetails } from '../../i18n/formatText';
import type { SchoolClass } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { IconBox } from '../common/IconBox';
import { ListRow } from '../common/ListRow';
import { Pill, type PillProps } from '../common/Pill';

/** "Sat, Sun · 10:00 · Room 3". */
export function describeSchedule(
  dates: DateFormatter,
  schoolClass: SchoolClass,
): string {
  return joinDetails(
    dates.formatWeekdays(schoolClass.weekdays),
    schoolClass.startTime,
    schoolClass.room,
  );
}

export function ClassRow({ schoolClass }: { schoolClass: SchoolClass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { role } = useMembership();
  const { id, name, isArchived, learnerCount, teacherNames } = schoolClass;
  const pills: PillProps[] = [];
  if (role !== 'learner') {
    const label = t('common.learnerCount', { count: learnerCount });
    pills.push({ icon: 'account-group-outline', label });
  }
  for (const label of role === 'teacher' ? [] : teacherNames) {
    pills.push({ tone: 'neutral', icon: 'account-outline', label });
  }
  if (role === 'admin' && !isArchived && teacherNames.length === 0) {
    const label = t('classes.noTeacher');
    pills.push({ tone: 'warning', icon: 'account-alert-outline', label });
  }
  return (
    <ListRow
      title={name}
      subtitle={describeSchedule(dates, schoolClass)}
      leading={
        isArchived ? (
          <IconBox icon="archive-outline" tone="neutral" />
        ) : (
          <IconBox icon="school-outline" />
        )
      }
      childrenLabel={pills.map(({ label }) => label).join(', ')}
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    >
      <View style={styles.pills}>
        {pills.map((pill, index) => (
          <Pill key={index} {...pill} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
