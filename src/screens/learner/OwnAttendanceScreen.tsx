import { AttendancePage } from '../../components/absence/AttendancePage';
import { useMembership } from '../../store/AccountContext';

export function OwnAttendanceScreen() {
  return <AttendancePage learnerId={useMembership().id} />;
}
