DROP TABLE resource_versions, resources;
