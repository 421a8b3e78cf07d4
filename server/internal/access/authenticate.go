package access

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/schedule"
)

var (
	// ErrUnauthenticated answers a missing, unknown or expired session token.
	ErrUnauthenticated = api.NewStatusError(http.StatusUnauthorized, "unauthenticated", "the session token is missing, revoked or expired")
	// ErrMasjidSuspended answers a member of a suspended masjid.
	ErrMasjidSuspended = api.NewStatusError(http.StatusForbidden, "masjid_suspended", "the masjid is suspended")

	errMembershipRequired = api.NewRuleError("membership_required", "X-Membership-Id is required when the user has several memberships")
)

// AuthenticateUser resolves token to a caller with no membership.
func AuthenticateUser(ctx context.Context, queries *query.Queries, token string, now time.Time) (*Caller, error) {
	caller, _, err := resolveToken(ctx, queries, token, nil, now)
	return caller, err
}

// AuthenticateMember resolves token to a caller that acts as membershipID. membershipID may be nil
// when the user has exactly one active membership.
func AuthenticateMember(ctx context.Context, queries *query.Queries, token string, membershipID *uuid.UUID, now time.Time) (*Caller, error) {
	caller, rows, err := resolveToken(ctx, queries, token, membershipID, now)
	if err != nil {
		return nil, err
	}
	if len(rows) > 1 {
		return nil, errMembershipRequired
	}
	row := rows[0]
	if row.MembershipID == nil {
		return nil, api.ErrNotFound
	}
	location, err := schedule.LoadLocation(*row.Timezone)
	if err != nil {
		return nil, err
	}
	caller.MembershipID = *row.MembershipID
	caller.MasjidID = *row.MasjidID
	caller.Role = api.Role(*row.Role)
	caller.ClassIDs = row.ClassIDs
	caller.Location = location
	caller.Today = schedule.GetLocalDate(now, location)
	caller.IsSuspended = *row.MasjidStatus != "active"
	return caller, nil
}

// resolveToken returns at least one row, and extends the token's expiry at most once a day.
func resolveToken(ctx context.Context, queries *query.Queries, token string, membershipID *uuid.UUID, now time.Time) (*Caller, []query.ListCallerMembershipsRow, error) {
	tokenHash := HashToken(token)
	rows, err := queries.ListCallerMemberships(ctx, query.ListCallerMembershipsParams{
		TokenHash: tokenHash, MembershipID: membershipID, Now: now,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list caller memberships: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil, ErrUnauthenticated
	}
	if expiresAt := now.Add(sessionTokenLifetime); expiresAt.Sub(rows[0].ExpiresAt) >= 24*time.Hour {
		err := queries.ExtendSessionToken(ctx, query.ExtendSessionTokenParams{TokenHash: tokenHash, ExpiresAt: expiresAt})
		if err != nil {
			return nil, nil, fmt.Errorf("extend session token: %w", err)
		}
	}
	return &Caller{UserID: rows[0].UserID, TokenHash: tokenHash, Now: now}, rows, nil
}
