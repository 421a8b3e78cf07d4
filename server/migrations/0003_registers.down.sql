DROP VIEW roster_periods, effective_marks, report_coverage;
DROP TABLE absence_reports, mark_events, marks, class_sessions;
