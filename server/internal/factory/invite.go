package factory

import (
	"crypto/rand"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
)

// Invite is an invite and the code that its mail would carry.
type Invite struct {
	ID, MembershipID uuid.UUID
	Email, Code      string
}

// JoinLink is a link that offers every class.
type JoinLink struct {
	ID   uuid.UUID
	Code string
}

// CreateInvite inserts a membership with the status invited, and its invite to a random email.
func (m *Masjid) CreateInvite(role api.Role, displayName string) Invite {
	membershipID := m.CreateMembership(role, displayName)
	m.Exec(`UPDATE memberships SET status = 'invited' WHERE id = $1`, membershipID)
	return m.CreateLoginInvite(membershipID)
}

// CreateLoginInvite inserts an invite for membershipID to a random email.
func (m *Masjid) CreateLoginInvite(membershipID uuid.UUID) Invite {
	invite := Invite{ID: uuid.New(), MembershipID: membershipID, Email: GenerateCredentials().Email, Code: rand.Text()}
	m.Exec(`INSERT INTO invites (id, masjid_id, membership_id, email, created_at, expires_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		invite.ID, m.ID, membershipID, invite.Email, m.Now, m.Now.Add(applink.InviteLifetime))
	m.Exec(`INSERT INTO invite_tokens (token_hash, invite_id) VALUES ($1, $2)`, access.HashToken(invite.Code), invite.ID)
	return invite
}

// CreateJoinLink inserts a join link.
func (m *Masjid) CreateJoinLink() JoinLink {
	link := JoinLink{ID: uuid.New(), Code: rand.Text()[:12]}
	m.Exec(`INSERT INTO join_links (id, masjid_id, code, created_at) VALUES ($1, $2, $3, $4)`, link.ID, m.ID, link.Code, m.Now)
	return link
}

// CreatePasswordReset returns the code of a reset link for userID that lasts an hour.
func (m *Masjid) CreatePasswordReset(userID uuid.UUID) string {
	code := rand.Text()
	m.Exec(`INSERT INTO password_resets (token_hash, user_id, expires_at) VALUES ($1, $2, $3::timestamptz + interval '1 hour')`,
		access.HashToken(code), userID, m.Now)
	return code
}

// NewJoinEnrolment returns a new learner's request for classID.
func NewJoinEnrolment(classID uuid.UUID, displayName string) *api.JoinEnrolmentDraft {
	return &api.JoinEnrolmentDraft{ID: uuid.New(), LearnerID: uuid.New(), ClassID: classID, DisplayName: displayName}
}

// NewJoinCredentials returns a request that redeems code for a new login. enrolment is nil for an invite.
func NewJoinCredentials(code string, enrolment *api.JoinEnrolmentDraft) api.JoinCredentials {
	credentials := GenerateCredentials()
	return api.JoinCredentials{Code: code, Enrolment: enrolment, Email: credentials.Email, Password: credentials.Password, UILanguage: api.LanguageEn}
}
