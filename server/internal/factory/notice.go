package factory

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/database/query"
)

// Notice is a notice to insert. A nil ClassID addresses the whole masjid, and PostedAt defaults to Now.
type Notice struct {
	ClassID     *uuid.UUID
	AuthorID    uuid.UUID
	Title, Body string
	PostedAt    time.Time
}

// CreateNotice inserts notice, and notifies nobody.
func (m *Masjid) CreateNotice(notice Notice) uuid.UUID {
	id := uuid.New()
	Must(m.DB.UpsertNotice(context.Background(), query.UpsertNoticeParams{
		ID: id, MasjidID: m.ID, ClassID: notice.ClassID, AuthorID: notice.AuthorID,
		Title: notice.Title, Body: notice.Body, PostedAt: cmp.Or(notice.PostedAt, m.Now),
	}))
	return id
}
