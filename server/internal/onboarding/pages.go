// Package onboarding takes a masjid from its request to its first admin, and serves the public pages.
package onboarding

import (
	"cmp"
	"embed"
	"errors"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/applink"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/locale"
)

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed static
	staticFiles embed.FS

	templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))
)

type pageHandler struct{ *backend.Services }

// MountPages adds the routes that are not in the OpenAPI file.
func MountPages(root chi.Router, services *backend.Services) {
	handler := pageHandler{Services: services}
	router := root.With(
		middleware.SetHeader("Content-Security-Policy", "default-src 'self'; form-action 'self'; frame-ancestors 'none'"),
		// The address of a link's page contains its code.
		middleware.SetHeader("Referrer-Policy", "no-referrer"),
	)
	router.Get("/", handler.showRegistration)
	router.Post("/", handler.submitRegistration)
	router.Get("/static/{name}", http.FileServerFS(staticFiles).ServeHTTP)
	for _, kind := range applink.Kinds {
		router.With(middleware.SetHeader("X-Robots-Tag", "noindex")).Get("/"+string(kind)+"/{code}", handler.showLink)
	}
	router.Get("/.well-known/apple-app-site-association", handler.serveAppleAssociation)
	router.Get("/.well-known/assetlinks.json", handler.serveAndroidAssociation)
}

// page is the data of a template.
type page struct {
	Language string
	Content  any
}

// Translate takes the message's values as alternating names and values.
func (p page) Translate(messageID string, namesAndValues ...string) string {
	values := map[string]any{}
	for index := 1; index < len(namesAndValues); index += 2 {
		values[namesAndValues[index-1]] = namesAndValues[index]
	}
	return locale.Translate(p.Language, messageID, values)
}

// ListLanguages is called by the templates.
func (page) ListLanguages() []language { return languages }

// getPageLanguage returns the translated language that best matches the lang parameter or the browser's.
func getPageLanguage(r *http.Request) string {
	return locale.Translate(cmp.Or(r.URL.Query().Get("lang"), r.Header.Get("Accept-Language")), "document.language", nil)
}

func (h pageHandler) renderPage(w http.ResponseWriter, r *http.Request, status int, templateName string, content any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(status)
	if err := templates.ExecuteTemplate(w, templateName, page{Language: getPageLanguage(r), Content: content}); err != nil {
		h.Logger.WarnContext(r.Context(), "render page failed", "template", templateName, "error", err)
	}
}

// convertError returns the refusal in err. It logs any other error, and returns a 500.
func (h pageHandler) convertError(r *http.Request, err error) *api.StatusError {
	if refusal, isRefusal := errors.AsType[*api.StatusError](err); isRefusal {
		return refusal
	}
	h.Logger.ErrorContext(r.Context(), "page failed", "route", chi.RouteContext(r.Context()).RoutePattern(), "error", err)
	return api.NewStatusError(http.StatusInternalServerError, "internal", "the server failed to handle the request")
}

// showLink changes nothing, because chat apps fetch a link to preview it.
func (h pageHandler) showLink(w http.ResponseWriter, r *http.Request) {
	link, err := applink.ResolveCode(r.Context(), h.Services, chi.URLParam(r, "code"))
	if err != nil {
		refusal := h.convertError(r, err)
		h.renderPage(w, r, refusal.Status, "message.html", refusal.Code)
		return
	}
	h.renderPage(w, r, http.StatusOK, "link.html", struct {
		applink.Link
		AppStoreURL, PlayStoreURL string
	}{link, h.AppStoreURL, h.PlayStoreURL})
}
