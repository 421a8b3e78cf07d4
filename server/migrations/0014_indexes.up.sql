CREATE INDEX absence_reports_pending ON absence_reports (masjid_id) WHERE status = 'pending';
