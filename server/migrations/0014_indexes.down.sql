DROP INDEX absence_reports_pending, memberships_staff, invites_email;
