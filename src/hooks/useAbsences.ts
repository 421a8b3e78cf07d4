import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createAbsenceReportMutation,
  deleteRegisterMutation,
  getAbsenceOverviewOptions,
  getAbsenceReportOptions,
  getDailyRegistersOptions,
  getLearnerAttendanceOptions,
  listAbsenceFollowUpsOptions,
  listAbsenceReportsInfiniteOptions,
  listAttendanceMarksOptions,
  reviewAbsenceReportMutation,
  withdrawAbsenceReportMutation,
} from '../services/generated/@tanstack/react-query.gen';
import type { DateRange } from '../utils/dates';
import { cursorPaging, joinPages } from './paging';

export function useAbsenceOverview(classId?: string) {
  return useQuery(getAbsenceOverviewOptions({ query: { classId } }));
}

export function useAbsenceFollowUps() {
  return useQuery(listAbsenceFollowUpsOptions());
}

export function useDailyRegisters(date: string) {
  return useQuery(getDailyRegistersOptions({ path: { date } }));
}

export function useAbsenceMutations() {
  return {
    deleteRegister: useMutation(deleteRegisterMutation()).mutateAsync,
    createAbsenceReport: useMutation(createAbsenceReportMutation()).mutateAsync,
    reviewAbsenceReport: useMutation(reviewAbsenceReportMutation()).mutateAsync,
    withdrawAbsenceReport: useMutation(withdrawAbsenceReportMutation())
      .mutateAsync,
  };
}

export function useLearnerAttendance(learnerId: string) {
  return useQuery(getLearnerAttendanceOptions({ path: { learnerId } }));
}

export function useAttendanceMarks(learnerId: string, range: DateRange) {
  return useQuery(
    listAttendanceMarksOptions({ path: { learnerId }, query: range }),
  );
}

export function useAbsenceReports(filter: {
  learnerId?: string;
  isPending?: boolean;
}) {
  const query = useInfiniteQuery({
    ...listAbsenceReportsInfiniteOptions({ query: filter }),
    ...cursorPaging,
  });
  return joinPages(query);
}

export function useAbsenceReport(reportId: string) {
  return useQuery(getAbsenceReportOptions({ path: { reportId } }));
}
