DROP VIEW resource_version_details;
DROP TABLE resource_versions, resources;
