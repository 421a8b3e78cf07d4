// Package locale translates the text that the server writes: mail, pages and notifications.
package locale

import (
	"embed"
	"io/fs"
	"sync"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Catalogues holds messages/<language>.json, each a flat object of message templates. The
// reviewer's mail is in English only.
//
//go:embed messages
var Catalogues embed.FS

var loadBundle = sync.OnceValue(func() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	paths, _ := fs.Glob(Catalogues, "messages/*.json") // Glob fails only on a malformed pattern.
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(Catalogues, path); err != nil {
			panic(err)
		}
	}
	return bundle
})

// Translate returns the plain text of messageID in languageCode, or in English if that language has
// no catalogue. It escapes nothing, and panics on an unknown messageID.
func Translate(languageCode, messageID string, values map[string]any) string {
	return i18n.NewLocalizer(loadBundle(), languageCode).MustLocalize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: values})
}
