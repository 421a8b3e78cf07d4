import type { RouteGroup } from '../../types/navigation';

export type AbsenceParams = {
  Absences: { classId?: string } | undefined;
  LearnerAttendance: { learnerId: string };
  DailyRegisters: { date?: string } | undefined;
  AbsenceReports: undefined;
};

export const absenceRoutes: RouteGroup[] = [];
