import { AbsenceReportForm } from '../../components/absence/AbsenceReportForm';
import { useActiveClasses } from '../../hooks/useClasses';
import { useMembership } from '../../store/AccountContext';
import type { ScreenProps } from '../../types/navigation';

export function ReportAbsenceScreen({
  route,
  navigation,
}: ScreenProps<'AbsenceReportEditor'>) {
  const { displayName } = useMembership();
  const classes = useActiveClasses();
  return (
    <AbsenceReportForm
      {...route.params}
      learnerName={displayName}
      classes={classes}
      onSent={reportId => navigation.replace('AbsenceReport', { reportId })}
    />
  );
}
