import { useTranslation } from 'react-i18next';

import { AbsenceReportForm } from '../../components/absence/AbsenceReportForm';
import { EditorPlaceholder } from '../../components/form/EditorPlaceholder';
import { useLearnerAttendance } from '../../hooks/useAbsences';
import { formatLearnerName } from '../../i18n/formatText';
import type { ScreenProps } from '../../types/navigation';

export function RecordAbsenceScreen({
  route,
  navigation,
}: ScreenProps<'AbsenceReportEditor'>) {
  const { t } = useTranslation();
  const query = useLearnerAttendance(route.params.learnerId);
  return query.data ? (
    <AbsenceReportForm
      {...route.params}
      learnerName={formatLearnerName(query.data.learner.displayName)}
      classes={query.data.classes}
      onSent={reportId => navigation.replace('AbsenceReport', { reportId })}
    />
  ) : (
    <EditorPlaceholder title={t('absence.form.record')} query={query} />
  );
}
