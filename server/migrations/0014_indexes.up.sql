CREATE INDEX absence_reports_pending ON absence_reports (masjid_id) WHERE status = 'pending';
CREATE INDEX memberships_staff ON memberships (masjid_id) WHERE role <> 'learner' AND status <> 'removed';
CREATE INDEX invites_email ON invites (email);
