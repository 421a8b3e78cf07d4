package verse

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/database"
	"hudur.app/server/internal/database/query"
)

// Kind is what an edition holds for each verse.
type Kind string

// The kinds of edition.
const (
	KindText        Kind = "text"
	KindTranslation Kind = "translation"
	KindRecitation  Kind = "recitation"
)

// Edition describes one import. It replaces the edition with the same Kind and Language.
type Edition struct {
	Kind     Kind
	Language api.Language
	Credit   api.VerseCredit
	// AllowsPartial accepts a source that lacks some verses of the Rotation.
	AllowsPartial bool
}

// Source is the content of an edition.
type Source struct {
	Entries []Entry
	// Notice is the file's copyright notice or information record.
	Notice string
}

// Entry is one verse of a source.
type Entry struct {
	Reference
	// Content is the source's text, or a recitation's media key.
	Content   string `json:"content"`
	Footnotes string `json:"footnotes"`
}

func (e Edition) validate(entries []Entry) error {
	if !e.Language.Valid() {
		return fmt.Errorf("--language %q is not the ISO 639-1 code of one of the app's languages", e.Language)
	}
	if strings.TrimSpace(e.Credit.Name) == "" {
		return errors.New("--credit is empty")
	}
	needsURL := e.Kind == KindText || e.Credit.URL != ""
	if link, err := url.Parse(e.Credit.URL); needsURL && (err != nil || link.Scheme != "https" || link.Host == "") {
		return fmt.Errorf("--url %q is not an https URL", e.Credit.URL)
	}
	missing := listMissingReferences(entries)
	if len(missing) == len(Rotation) {
		return errors.New("the source has none of the daily verses")
	}
	if len(missing) > 0 && !e.AllowsPartial {
		return fmt.Errorf("the source lacks %d of the %d daily verses, starting with %s; if it is not truncated, pass --allow-partial",
			len(missing), len(Rotation), missing[0])
	}
	return nil
}

func listMissingReferences(entries []Entry) []Reference {
	return slices.DeleteFunc(slices.Clone(Rotation), func(reference Reference) bool {
		return slices.ContainsFunc(entries, func(entry Entry) bool { return entry.Reference == reference })
	})
}

// ReplaceEdition stores source in one transaction, and returns the Content of the entries that it replaced.
func ReplaceEdition(ctx context.Context, db *database.DB, edition Edition, source Source) ([]string, error) {
	entries, err := json.Marshal(source.Entries)
	if err != nil {
		return nil, fmt.Errorf("encode entries: %w", err)
	}
	kind, language := string(edition.Kind), string(edition.Language)
	var replacedContents []string
	err = db.RunInTransaction(ctx, func(tx database.Tx) error {
		err := tx.UpsertVerseEdition(ctx, query.UpsertVerseEditionParams{
			Kind: kind, Language: language, Notice: source.Notice,
			CreditName: edition.Credit.Name, CreditVersion: edition.Credit.Version, CreditURL: edition.Credit.URL,
		})
		if err != nil {
			return err
		}
		replacedContents, err = tx.DeleteVerseEntries(ctx, query.DeleteVerseEntriesParams{Kind: kind, Language: language})
		if err != nil {
			return err
		}
		return tx.InsertVerseEntries(ctx, query.InsertVerseEntriesParams{Kind: kind, Language: language, Entries: entries})
	})
	if err != nil {
		return nil, fmt.Errorf("store %s edition: %w", kind, err)
	}
	return replacedContents, nil
}
