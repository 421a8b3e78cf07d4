package locale_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/locale"
)

var placeholderPattern = regexp.MustCompile(`{{.*?}}`)

// readPlaceholders returns the sorted placeholders of each message that is not empty.
func readPlaceholders(t *testing.T, languageCode string) map[string][]string {
	t.Helper()
	data, err := locale.Catalogues.ReadFile("messages/" + languageCode + ".json")
	require.NoError(t, err)
	var messages map[string]string
	require.NoError(t, json.Unmarshal(data, &messages))
	placeholders := map[string][]string{}
	for id, text := range messages {
		if strings.TrimSpace(text) != "" {
			placeholders[id] = slices.Compact(slices.Sorted(slices.Values(placeholderPattern.FindAllString(text, -1))))
		}
	}
	return placeholders
}

func TestCatalogues_HaveTheMessagesAndPlaceholdersOfEnglish(t *testing.T) {
	t.Parallel()
	for _, language := range factory.Must(api.GetSpec()).Components.Schemas["Language"].Value.Enum {
		t.Run(language.(string), func(t *testing.T) {
			t.Parallel()

			require.Equal(t, readPlaceholders(t, "en"), readPlaceholders(t, language.(string)))
		})
	}
}

// readServerSource returns the Go files and templates under internal/, without tests and generated code.
func readServerSource() string {
	var source strings.Builder
	for _, pattern := range []string{"../*/*.go", "../mail/message.*", "../onboarding/templates/*"} {
		for _, path := range factory.Must(filepath.Glob(pattern)) {
			if !strings.HasSuffix(path, "_test.go") && !strings.HasSuffix(path, ".gen.go") {
				source.Write(factory.Must(os.ReadFile(path)))
			}
		}
	}
	return source.String()
}

// composedIDPattern captures the literal from which a mail, a page or a notification builds a message id.
var composedIDPattern = regexp.MustCompile(`^(?:(.+)\.(?:subject|body|action|footer)|page\.(\w+)\.(?:title|message)|notification\.(\w+))$`)

func TestCatalogues_HaveNoUnusedMessage(t *testing.T) {
	t.Parallel()
	source := readServerSource()
	for _, catalogue := range []string{"en", "reviewer.en"} {
		for id := range readPlaceholders(t, catalogue) {
			literal := composedIDPattern.ReplaceAllString(id, "$1$2$3")

			require.True(t, strings.Contains(source, `"`+id+`"`) || strings.Contains(source, `"`+literal+`"`), "message %s is unused", id)
		}
	}
}
