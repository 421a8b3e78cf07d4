package testserver

import (
	"regexp"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/factory"
)

var mailedCodePattern = regexp.MustCompile(`\b[A-Z2-7]{26}\b`)

// FindMailedCode returns the code of the invite or reset link in text.
func FindMailedCode(text string) string {
	return mailedCodePattern.FindString(text)
}

// WaitForMailedCode works the due jobs, and returns the code in the last mail to recipient.
func (s *Server) WaitForMailedCode(recipient string) string {
	s.t.Helper()
	s.WaitForJobs()
	messages := s.Mailer.ListMessages(recipient)
	require.NotEmpty(s.t, messages, "log: %s", s.Log)
	return FindMailedCode(messages[len(messages)-1].Text)
}

// ListTablesContaining returns the tables in which any column of any row contains text.
func (s *Server) ListTablesContaining(text string) []string {
	rows := factory.Must(s.DB.Pool.Query(s.t.Context(), `
		SELECT tablename::text FROM pg_tables
		WHERE CASE WHEN schemaname = 'public' THEN strpos(table_to_xml(tablename::regclass, false, false, '')::text, $1) > 0 END`, text))
	return factory.Must(pgx.CollectRows(rows, pgx.RowTo[string]))
}
