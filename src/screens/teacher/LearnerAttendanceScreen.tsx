import { AttendancePage } from '../../components/absence/AttendancePage';
import type { ScreenProps } from '../../types/navigation';

export function LearnerAttendanceScreen({
  route,
}: ScreenProps<'LearnerAttendance'>) {
  return <AttendancePage learnerId={route.params.learnerId} />;
}
