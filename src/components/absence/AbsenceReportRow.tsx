import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatLearnerName, joinDetails } from '../../i18n/formatText';
import type { AbsenceReport } from '../../services/generated';
import { useDates } from '../../store/DatesContext';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { getReportPill } from './statusAppearances';

export function AbsenceReportRow({
  report,
  showsLearner,
  hidesStatus,
}: {
  report: AbsenceReport;
  showsLearner?: boolean;
  hidesStatus?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateRange = useDates().formatDateRange(report.fromDate, report.toDate);
  const name = formatLearnerName(report.learnerName);
  return (
    <ListRow
      title={showsLearner ? name : dateRange}
      subtitle={
        showsLearner
          ? joinDetails(dateRange, report.className)
          : joinDetails(
              t(`absence.kinds.${report.kind}`),
              report.className ?? t('absence.allClasses'),
            )
      }
      leading={showsLearner && <Avatar name={name} />}
      pill={hidesStatus ? undefined : getReportPill(t, report.status)}
      childrenLabel={report.reason}
      onPress={() =>
        navigation.navigate('AbsenceReport', { reportId: report.id })
      }
    >
      {!!report.reason && (
        <AppText variant="caption" numberOfLines={2}>
          {report.reason}
        </AppText>
      )}
    </ListRow>
  );
}
