package mail

import (
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"hudur.app/server/internal/locale"
)

var (
	//go:embed message.html
	htmlSource string
	//go:embed message.txt
	textSource string

	htmlTemplate = htmltemplate.Must(htmltemplate.New("").Parse(htmlSource))
	textTemplate = texttemplate.Must(texttemplate.New("").Parse(textSource))
)

// Content is a message before translation.
type Content struct {
	To, Language string
	// Key is the prefix of the catalogue's subject, body and footer, and of action if there is a URL.
	Key    string
	Values map[string]any
	// URL opens the app. Code does the same when it is pasted there.
	URL, Code string
}

// Translate is called by the templates.
func (c Content) Translate(messageID string) string {
	return locale.Translate(c.Language, messageID, c.Values)
}

// TranslatePart returns the subject, body, action or footer.
func (c Content) TranslatePart(part string) string {
	return c.Translate(c.Key + "." + part)
}

func composeMessage(content Content) (Message, error) {
	var text, html strings.Builder
	if err := errors.Join(textTemplate.Execute(&text, content), htmlTemplate.Execute(&html, content)); err != nil {
		return Message{}, fmt.Errorf("compose %s: %w", content.Key, err)
	}
	// A name in the subject can contain a line break.
	subject := strings.Join(strings.Fields(content.TranslatePart("subject")), " ")
	return Message{To: content.To, Subject: subject, Text: text.String(), HTML: html.String()}, nil
}
