package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/live"
	"hudur.app/server/internal/mail"
)

// maxJoinsPerHour, for one client address, lets a whole school join on the masjid's Wi-Fi.
const maxJoinsPerHour = 300

// joinPlan is a validated request to redeem an invite or a join link.
type joinPlan struct {
	masjidID uuid.UUID
	// displayName names the login if one is created.
	displayName string
	// isPending marks a request that only admins may know of until they approve it.
	isPending bool
	// attachMembership returns the id of the membership that it gives to userID.
	attachMembership func(tx database.Tx, userID uuid.UUID) (uuid.UUID, error)
}

// joiningUser is the user who redeems a link. A new one is not stored yet.
type joiningUser struct {
	query.User
	isNew bool
}

// JoinWithSession redeems a link for the caller.
func (h Handler) JoinWithSession(ctx context.Context, request api.JoinWithSessionRequestObject) (api.JoinWithSessionResponseObject, error) {
	plan, err := h.planJoin(ctx, request.Body.Code, request.Body.Enrolment)
	if err != nil {
		return nil, err
	}
	user, err := h.DB.GetUser(ctx, access.GetCaller(ctx).UserID)
	if err != nil {
		return nil, fmt.Errorf("get user: %w", err)
	}
	membershipID, err := h.executeJoin(ctx, plan, joiningUser{User: user})
	if err != nil {
		return nil, err
	}
	account, err := h.loadAccount(ctx, user)
	return api.JoinWithSession200JSONResponse{Account: account, MembershipID: membershipID}, err
}

// JoinWithCredentials redeems a link for a new or an existing login, and signs it in.
func (h Handler) JoinWithCredentials(ctx context.Context, request api.JoinWithCredentialsRequestObject) (api.JoinWithCredentialsResponseObject, error) {
	plan, err := h.planJoin(ctx, request.Body.Code, request.Body.Enrolment)
	if err != nil {
		return nil, err
	}
	user, err := h.resolveJoiningUser(ctx, request.Body, plan.displayName)
	if err != nil {
		return nil, err
	}
	membershipID, err := h.executeJoin(ctx, plan, user)
	if err != nil {
		return nil, err
	}
	session, err := h.startSession(ctx, user.User)
	return api.JoinWithCredentials200JSONResponse{Token: session.Token, Account: session.Account, MembershipID: membershipID}, err
}

func (h Handler) planJoin(ctx context.Context, code string, enrolment *api.JoinEnrolmentDraft) (joinPlan, error) {
	limit := access.RateLimit{Key: "join/ip/" + middleware.GetClientIP(ctx), MaxCount: maxJoinsPerHour, Window: time.Hour}
	if err := access.ConsumeRateLimits(ctx, h.DB.Queries, h.Now(), limit); err != nil {
		return joinPlan{}, err
	}
	link, err := applink.ResolveCode(ctx, h.Services, code)
	if err != nil {
		return joinPlan{}, err
	}
	switch link.Kind {
	case applink.KindInvite:
		return h.planAcceptance(ctx, link.SubjectID)
	case applink.KindJoin:
		return h.planEnrolment(ctx, link, enrolment)
	default:
		return joinPlan{}, applink.ErrUnknown
	}
}

// resolveJoiningUser requires the password of an existing login, and never replaces it.
func (h Handler) resolveJoiningUser(ctx context.Context, credentials *api.JoinCredentials, displayName string) (joiningUser, error) {
	email, isValid := mail.ParseAddress(credentials.Email)
	if !isValid {
		return joiningUser{}, api.NewFieldError("email", "invalid", "email is not an email address")
	}
	_, err := h.DB.GetUserByEmail(ctx, email)
	if err == nil {
		user, err := h.verifyCredentials(ctx, email, credentials.Password)
		return joiningUser{User: user}, addPasswordFieldError(err, "password_of_existing_login")
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return joiningUser{}, fmt.Errorf("get user by email: %w", err)
	}
	passwordHash, err := hashPassword("password", credentials.Password)
	return joiningUser{isNew: true, User: query.User{
		ID: uuid.New(), Email: email, PasswordHash: passwordHash, DisplayName: displayName,
		UILanguage: string(credentials.UILanguage), CreatedAt: h.Now(),
	}}, err
}

func (h Handler) executeJoin(ctx context.Context, plan joinPlan, user joiningUser) (membershipID uuid.UUID, err error) {
	err = h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		if user.isNew {
			if err := tx.InsertUser(ctx, query.InsertUserParams(user.User)); err != nil {
				return fmt.Errorf("insert user: %w", err)
			}
		}
		// The lock serialises one user's joins. There is no row if a concurrent request took the email.
		if _, err := tx.LockUser(ctx, user.ID); errors.Is(err, pgx.ErrNoRows) {
			return errInvalidCredentials
		} else if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		membershipID, err = plan.attachMembership(tx, user.ID)
		return err
	})
	if err != nil {
		return uuid.Nil, err
	}
	if plan.isPending {
		h.PublishChange(ctx, live.Change{MasjidID: plan.masjidID, Tag: "member", Audience: live.AudienceAdmins})
	} else {
		h.publishToStaff(ctx, plan.masjidID, membershipID)
	}
	return membershipID, nil
}
