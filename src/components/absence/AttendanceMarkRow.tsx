import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { markAppearances } from '../../constants/markStatuses';
import { joinDetails } from '../../i18n/formatText';
import type { AttendanceMark } from '../../services/generated';
import { useMembership } from '../../store/AccountContext';
import { useDates } from '../../store/DatesContext';
import { IconBox } from '../common/IconBox';
import { ListRow, type ListRowProps } from '../common/ListRow';

/** Opens the mark's report. With none, staff open the register and a learner explains an absence. */
export function AttendanceMarkRow({
  learnerId,
  mark,
}: {
  learnerId: string;
  mark: AttendanceMark;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { role } = useMembership();
  const { classId, date, status, reportId, reportStatus } = mark;

  function getLinkProps(): Pick<ListRowProps, 'onPress' | 'pill'> {
    if (reportId) {
      return {
        onPress: () => navigation.navigate('AbsenceReport', { reportId }),
      };
    }
    if (role !== 'learner') {
      return {
        onPress: () => navigation.navigate('Register', { classId, date }),
      };
    }
    if (status !== 'absent') {
      return {};
    }
    return {
      pill: { label: t('absence.learner.explain'), icon: 'pencil-outline' },
      onPress: () =>
        navigation.navigate('AbsenceReportEditor', {
          learnerId,
          mark,
        }),
    };
  }

  return (
    <ListRow
      title={dates.formatDayWithDate(date)}
      subtitle={joinDetails(
        mark.className,
        t(`register.statuses.${status}`),
        reportStatus && t(`register.reportStatuses.${reportStatus}`),
      )}
      leading={<IconBox {...markAppearances[status]} />}
      {...getLinkProps()}
    />
  );
}
