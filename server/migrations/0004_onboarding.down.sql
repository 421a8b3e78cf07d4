DROP VIEW open_invites;
DROP TABLE password_resets, join_enrolments, join_links, invite_tokens, invites;
ALTER TABLE masjids DROP COLUMN contact_name, DROP COLUMN contact_email, DROP COLUMN is_declined;
