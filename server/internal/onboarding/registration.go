package onboarding

import (
	"context"
	"net/http"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/mail"
	"hudur.app/server/internal/schedule"
)

const (
	maxNameLength   = 200
	maxFormBytes    = 64 << 10
	formReadTimeout = 30 * time.Second
)

type registrationForm struct {
	Name, ContactName, ContactEmail, Language, Timezone string
	// InvalidFields has the name of each input that is invalid.
	InvalidFields map[string]bool
	// ErrorCode says why a valid form was not stored.
	ErrorCode string
}

func (h pageHandler) showRegistration(w http.ResponseWriter, r *http.Request) {
	h.renderPage(w, r, http.StatusOK, "registration.html", registrationForm{Language: getPageLanguage(r)})
}

func (h pageHandler) submitRegistration(w http.ResponseWriter, r *http.Request) {
	// A body that is too large or too slow leaves every field empty, and so invalid.
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	_ = http.NewResponseController(w).SetReadDeadline(time.Now().Add(formReadTimeout)) //nolint:forbidigo // Sockets use real time.
	form := h.parseRegistrationForm(r)
	if len(form.InvalidFields) > 0 {
		h.renderPage(w, r, http.StatusUnprocessableEntity, "registration.html", form)
		return
	}
	if err := h.storeRegistration(r.Context(), form); err != nil {
		refusal := h.convertError(r, err)
		form.ErrorCode = refusal.Code
		h.renderPage(w, r, refusal.Status, "registration.html", form)
		return
	}
	h.renderPage(w, r, http.StatusOK, "message.html", "received")
}

func (h pageHandler) parseRegistrationForm(r *http.Request) registrationForm {
	invalidFields := map[string]bool{}
	readField := func(name string, isValid func(string) bool) string {
		value := strings.TrimSpace(r.PostFormValue(name))
		if !isValid(value) {
			invalidFields[name] = true
		}
		return value
	}
	return registrationForm{
		Name:          readField("name", isValidName),
		ContactName:   readField("contactName", isValidName),
		ContactEmail:  readField("contactEmail", isValidEmail),
		Language:      readField("language", func(code string) bool { return api.Language(code).Valid() }),
		Timezone:      readField("timezone", func(name string) bool { return schedule.ValidateTimezone(r.Context(), h.DB.Queries, name) == nil }),
		InvalidFields: invalidFields,
	}
}

// storeRegistration ignores a repeat of a waiting request, such as a reload of the page.
func (h pageHandler) storeRegistration(ctx context.Context, form registrationForm) error {
	limit := access.RateLimit{Key: "registration/ip/" + middleware.GetClientIP(ctx), MaxCount: 10, Window: time.Hour}
	if err := access.ConsumeRateLimits(ctx, h.DB.Queries, h.Now(), limit); err != nil {
		return err
	}
	return h.DB.RunInTransaction(ctx, func(tx database.Tx) error {
		masjidID := uuid.New()
		rowCount, err := tx.InsertMasjidRegistration(ctx, query.InsertMasjidRegistrationParams{
			ID: masjidID, Name: form.Name, Locale: form.Language, Timezone: form.Timezone, Now: h.Now(),
			ContactName: form.ContactName, ContactEmail: mail.NormalizeAddress(form.ContactEmail),
		})
		if err != nil || rowCount == 0 {
			return err
		}
		return h.Jobs.Enqueue(ctx, tx, sendReviewRequestArgs{MasjidID: masjidID})
	})
}

// isValidName refuses control characters, which would reach the reviewer's terminal.
func isValidName(name string) bool {
	return name != "" && utf8.ValidString(name) && utf8.RuneCountInString(name) <= maxNameLength && !strings.ContainsFunc(name, unicode.IsControl)
}

func isValidEmail(text string) bool {
	_, isValid := mail.ParseAddress(text)
	return isValid
}
