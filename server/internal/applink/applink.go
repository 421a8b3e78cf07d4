// Package applink builds and resolves the links that open the app: invites, join links and password resets.
package applink

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
)

// Kind is the first path segment of a link. The native projects declare each one.
type Kind string

// Each comment names the table of the link's SubjectID.
const (
	KindInvite Kind = "invite" // invites
	KindJoin   Kind = "join"   // join_links
	KindReset  Kind = "reset"  // users
)

// Kinds lists every Kind.
var Kinds = []Kind{KindInvite, KindJoin, KindReset}

var (
	// ErrUnknown answers a code that no link has.
	ErrUnknown = api.NewStatusError(http.StatusNotFound, "link_unknown", "no link has this code")
	// ErrUsed answers a single-use link that has been redeemed.
	ErrUsed = api.NewStatusError(http.StatusGone, "link_used", "the link has been used")

	errorsByStatus = map[string]error{
		"used":      ErrUsed,
		"expired":   api.NewStatusError(http.StatusGone, "link_expired", "the link has expired"),
		"revoked":   api.NewStatusError(http.StatusGone, "link_revoked", "the link has been revoked"),
		"suspended": access.ErrMasjidSuspended,
	}
)

// Link is a link that can be redeemed.
type Link struct {
	Kind      Kind
	Code      string
	SubjectID uuid.UUID
	// MasjidName is empty for KindReset.
	MasjidName string
}

// BuildURL returns the address of the link's public page.
func BuildURL(publicURL string, kind Kind, code string) string {
	return publicURL + "/" + string(kind) + "/" + code
}

// ResolveCode returns the link with code, in any letter case, or the refusal that says why it cannot
// be redeemed. It changes nothing.
func ResolveCode(ctx context.Context, services *backend.Services, code string) (Link, error) {
	code = strings.ToUpper(strings.TrimSpace(code))
	if strings.ContainsRune(code, 0) {
		return Link{}, ErrUnknown
	}
	row, err := services.DB.ResolveAppLink(ctx, query.ResolveAppLinkParams{Code: code, TokenHash: access.HashToken(code), Now: services.Now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return Link{}, ErrUnknown
	}
	if err != nil {
		return Link{}, fmt.Errorf("resolve link: %w", err)
	}
	if err := errorsByStatus[row.Status]; err != nil {
		return Link{}, err
	}
	return Link{Kind: Kind(row.Kind), Code: code, SubjectID: row.SubjectID, MasjidName: row.MasjidName}, nil
}
