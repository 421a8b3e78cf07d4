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
import { Pill } from '../common/Pill';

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
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    >
      <View style={styles.pills}>
        {role !== 'learner' && (
          <Pill
            icon="account-group-outline"
            label={t('common.learnerCount', { count: learnerCount })}
          />
        )}
        {role !== 'teacher' &&
          teacherNames.map((teacherName, index) => (
            <Pill
              key={index}
              tone="neutral"
              icon="account-outline"
              label={teacherName}
            />
          ))}
        {role === 'admin' && !isArchived && teacherNames.length === 0 && (
          <Pill
            tone="warning"
            icon="account-alert-outline"
            label={t('classes.noTeacher')}
          />
        )}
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
