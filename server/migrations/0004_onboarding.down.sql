DROP TABLE invites;
ALTER TABLE masjids DROP COLUMN contact_name, DROP COLUMN contact_email;
