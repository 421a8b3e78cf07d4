package access

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hudur.app/server/internal/database/query"
)

// sessionTokenLifetime is how long a session token stays valid without being used.
const sessionTokenLifetime = 180 * 24 * time.Hour

// HashToken returns the form in which a random token is stored.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// IssueSessionToken stores the hash of a new session token for userID and returns the token.
func IssueSessionToken(ctx context.Context, queries *query.Queries, userID uuid.UUID, now time.Time) (string, error) {
	token := rand.Text()
	err := queries.InsertSessionToken(ctx, query.InsertSessionTokenParams{
		TokenHash: HashToken(token), UserID: userID, ExpiresAt: now.Add(sessionTokenLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert session token: %w", err)
	}
	return token, nil
}
