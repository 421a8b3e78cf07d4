package factory

import (
	"context"
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
)

// Member is a membership whose user is signed in.
type Member struct {
	ID          uuid.UUID `json:"membershipId"`
	UserID      uuid.UUID `json:"userId"`
	DisplayName string    `json:"displayName"`
	Email       string    `json:"email"`
	Password    string    `json:"password"`
	Token       string    `json:"token"`
}

// CreateMembership inserts an active membership with no login.
func (m *Masjid) CreateMembership(role api.Role, displayName string) uuid.UUID {
	id := uuid.New()
	m.Exec(`INSERT INTO memberships (id, masjid_id, role, status, display_name, created_at) VALUES ($1, $2, $3, 'active', $4, $5)`,
		id, m.ID, role, displayName, m.Now)
	return id
}

// CreateMember inserts an active membership and a signed-in user with random credentials.
func (m *Masjid) CreateMember(role api.Role, displayName string) Member {
	return m.CreateLogin(m.CreateMembership(role, displayName), displayName, GenerateCredentials())
}

// CreateLogin inserts a signed-in user and attaches membershipID to it.
func (m *Masjid) CreateLogin(membershipID uuid.UUID, displayName string, credentials api.Credentials) Member {
	member := Member{UserID: uuid.New(), DisplayName: displayName, Email: credentials.Email, Password: credentials.Password}
	passwordHash := Must(bcrypt.GenerateFromPassword([]byte(credentials.Password), bcrypt.MinCost))
	m.Exec(`INSERT INTO users (id, email, password_hash, display_name, ui_language, created_at) VALUES ($1, $2, $3, $4, 'en', $5)`,
		member.UserID, member.Email, passwordHash, displayName, m.Now)
	member.Token = Must(access.IssueSessionToken(context.Background(), m.DB.Queries, member.UserID, m.Now))
	return m.AttachLogin(membershipID, member)
}

// AttachLogin gives membershipID to the user of login, and returns that user acting as it.
func (m *Masjid) AttachLogin(membershipID uuid.UUID, login Member) Member {
	m.Exec(`UPDATE memberships SET user_id = $1 WHERE id = $2`, login.UserID, membershipID)
	login.ID = membershipID
	return login
}

// GenerateCredentials returns a random email and password.
func GenerateCredentials() api.Credentials {
	return api.Credentials{Email: "user-" + strings.ToLower(rand.Text()[:12]) + "@example.org", Password: rand.Text()}
}
