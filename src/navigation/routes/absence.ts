import { ALL_ROLES, STAFF_ROLES } from '../../constants/roles';
import { AbsenceLearnerPickerScreen } from '../../screens/admin/AbsenceLearnerPickerScreen';
import { AbsenceReportsScreen } from '../../screens/admin/AbsenceReportsScreen';
import { DailyRegistersScreen } from '../../screens/admin/DailyRegistersScreen';
import { RecordAbsenceScreen } from '../../screens/admin/RecordAbsenceScreen';
import { OwnAttendanceScreen } from '../../screens/learner/OwnAttendanceScreen';
import { ReportAbsenceScreen } from '../../screens/learner/ReportAbsenceScreen';
import { AbsenceReportScreen } from '../../screens/shared/AbsenceReportScreen';
import { AbsenceOverviewScreen } from '../../screens/teacher/AbsenceOverviewScreen';
import { LearnerAttendanceScreen } from '../../screens/teacher/LearnerAttendanceScreen';
import type { AttendanceMark } from '../../services/generated';
import type { RouteGroup } from '../../types/navigation';

export type AbsenceParams = {
  Absences: { classId?: string } | undefined;
  LearnerAttendance: { learnerId: string };
  DailyRegisters: { date?: string } | undefined;
  AbsenceReports: undefined;
  AbsenceReport: { reportId: string };
  /** `mark` is an absence to explain. */
  AbsenceReportEditor: { learnerId: string; mark?: AttendanceMark };
  AbsenceLearnerPicker: undefined;
};

export const absenceRoutes: RouteGroup[] = [
  {
    roles: ALL_ROLES,
    screens: { AbsenceReport: AbsenceReportScreen },
    drawerItems: [
      {
        screen: 'Absences',
        icon: 'account-alert-outline',
        labelKey: 'absence.title',
      },
    ],
  },
  {
    roles: ['learner'],
    screens: {
      Absences: OwnAttendanceScreen,
      AbsenceReportEditor: ReportAbsenceScreen,
    },
  },
  {
    roles: STAFF_ROLES,
    screens: {
      Absences: AbsenceOverviewScreen,
      LearnerAttendance: LearnerAttendanceScreen,
    },
  },
  {
    roles: ['admin'],
    screens: {
      DailyRegisters: DailyRegistersScreen,
      AbsenceReports: AbsenceReportsScreen,
      AbsenceLearnerPicker: AbsenceLearnerPickerScreen,
      AbsenceReportEditor: RecordAbsenceScreen,
    },
  },
];
