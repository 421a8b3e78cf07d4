DROP INDEX absence_reports_pending;
