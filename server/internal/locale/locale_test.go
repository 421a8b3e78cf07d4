package locale_test

import (
	"encoding/json"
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
