// Package verse serves the daily verse and imports its sources.
package verse

import (
	"context"
	"fmt"
	"strings"
	"time"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/backend"
	"hudur.app/server/internal/database/query"
	"hudur.app/server/internal/media"
)

// recitationURLLifetime outlasts the longest local day, after which the app fetches the next verse.
const recitationURLLifetime = 26 * time.Hour

// Handler implements the operations of api/features/verse.yaml.
type Handler struct{ *backend.Services }

// GetDailyVerse returns whatever has been imported for the verse of the masjid's date.
func (h Handler) GetDailyVerse(ctx context.Context, _ api.GetDailyVerseRequestObject) (api.GetDailyVerseResponseObject, error) {
	caller := access.GetCaller(ctx)
	reference := GetDailyReference(caller.Today)
	rows, err := h.DB.ListVerseEntries(ctx, query.ListVerseEntriesParams(reference))
	if err != nil {
		return nil, fmt.Errorf("list entries of verse %s: %w", reference, err)
	}
	verse := api.DailyVerse{
		Date:            api.NewDate(caller.Today),
		Surah:           reference.Surah,
		Ayah:            reference.Ayah,
		SurahName:       surahNames[reference.Surah].latin,
		SurahArabicName: surahNames[reference.Surah].arabic,
		Translations:    []api.VerseTranslation{},
		ReadAt:          caller.Now,
	}
	for _, row := range rows {
		credit := api.VerseCredit{Name: row.CreditName, Version: row.CreditVersion, URL: row.CreditURL}
		switch Kind(row.Kind) {
		case KindText:
			verse.Arabic, err = h.buildText(ctx, reference, row.Content, credit)
		case KindRecitation:
			verse.Recitation, err = h.buildRecitation(ctx, row.Content, credit)
		case KindTranslation:
			verse.Translations = append(verse.Translations, api.VerseTranslation{
				Language: row.Language, Text: row.Content, Footnotes: row.Footnotes, Credit: credit,
			})
		}
		if err != nil {
			return nil, err
		}
	}
	return api.GetDailyVerse200JSONResponse(verse), nil
}

// buildText separates the basmala that Tanzil writes before a surah's first verse, and changes no
// character. It matches verse 1:1 without its first word, which has another spelling in 95:1 and 97:1.
func (h Handler) buildText(ctx context.Context, reference Reference, line string, credit api.VerseCredit) (*api.VerseText, error) {
	text := &api.VerseText{Text: line, Credit: credit}
	if reference.Ayah != 1 {
		return text, nil
	}
	openingVerse, err := h.DB.GetOpeningVerseText(ctx)
	if err != nil {
		return nil, fmt.Errorf("get verse 1:1: %w", err)
	}
	_, suffix, hasSuffix := strings.Cut(openingVerse, " ")
	if prefix, remainder, isFound := strings.Cut(line, suffix+" "); hasSuffix && isFound {
		text.Basmala, text.Text = new(prefix+suffix), remainder
	}
	return text, nil
}

func (h Handler) buildRecitation(ctx context.Context, key string, credit api.VerseCredit) (*api.VerseRecitation, error) {
	url, err := h.Media.SignURL(ctx, key, media.URLOptions{
		Lifetime: recitationURLLifetime, ContentType: recitationContentType, ContentDisposition: "inline",
	})
	if err != nil {
		return nil, fmt.Errorf("sign URL of %s: %w", key, err)
	}
	return &api.VerseRecitation{URL: url, Credit: credit}, nil
}
