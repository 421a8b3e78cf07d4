package factory

import (
	"cmp"

	"github.com/google/uuid"
)

// Resource is a link if URL is set, and otherwise a file with one version for each of FileKeys.
type Resource struct {
	ClassID           uuid.UUID
	Topic, Title, URL string
	FileKeys          []uuid.UUID
}

// CreateResource inserts a resource whose versions are a week apart.
func (m *Masjid) CreateResource(resource Resource) uuid.UUID {
	id, kind := uuid.New(), "file"
	if resource.URL != "" {
		kind = "link"
	}
	m.Exec(`
		WITH resource AS (
			INSERT INTO resources (id, masjid_id, class_id, topic, title, kind, current_version) VALUES ($1, $2, $3, $4, $5, $6, $7)
		)
		INSERT INTO resource_versions (id, masjid_id, resource_id, version, file_key, url, uploaded_at)
		SELECT gen_random_uuid(), $2, $1, version, ($8::uuid[])[version], nullif($9, ''), $10::timestamptz - ($7 - version + 1) * interval '7 days'
		FROM generate_series(1, $7::int) AS version`,
		id, m.ID, resource.ClassID, resource.Topic, cmp.Or(resource.Title, "Tajwid chart"), kind,
		max(1, len(resource.FileKeys)), resource.FileKeys, resource.URL, m.Now)
	return id
}
