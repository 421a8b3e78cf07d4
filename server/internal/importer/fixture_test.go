package importer_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/factory"
	"hudur.app/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.RunMain(m) }

// importFixture is a masjid with an admin and nothing else.
type importFixture struct {
	*factory.Masjid
	t      *testing.T
	server *testserver.Server
	admin  factory.Member
}

func newImportFixture(t *testing.T) importFixture {
	return newImportFixtureOn(t, testserver.New(t))
}

func newImportFixtureOn(t *testing.T, server *testserver.Server) importFixture {
	masjid := factory.CreateMasjid(server.DB, "Masjid An-Nur", "Europe/Copenhagen", server.Now())
	return importFixture{Masjid: masjid, t: t, server: server, admin: masjid.CreateMember(api.RoleAdmin, "Harun Demir")}
}

func (f importFixture) sendRequest(pathSuffix string, body any) testserver.Response {
	return f.server.Send(f.admin, http.MethodPost, "/imports"+pathSuffix, body)
}

func (f importFixture) uploadFile(data []byte) testserver.Response {
	return f.sendRequest("/file", testserver.NewUploadBody("learners", data))
}

func (f importFixture) readFile(data []byte) api.ImportDraft {
	return decodeDraft(f.uploadFile(data))
}

func (f importFixture) pasteLines(lines ...string) api.ImportDraft {
	return decodeDraft(f.sendRequest("/text", api.ReadImportTextJSONBody{Text: strings.Join(lines, "\n")}))
}

func decodeDraft(response testserver.Response) api.ImportDraft {
	return api.ImportDraft{
		ID:             uuid.New(),
		Sheets:         testserver.Decode[api.ImportSheetList](response).Sheets,
		ClassDecisions: map[string]api.ImportClassDecision{},
		RowDecisions:   map[string]api.ImportRowDecision{},
		Schedule:       &api.ImportSchedule{Weekdays: []int{7, 6}, StartTime: "11:15", DurationMin: 45},
	}
}

func (f importFixture) previewDraft(draft api.ImportDraft) api.ImportPreview {
	return testserver.Decode[api.ImportPreview](f.sendRequest("/preview", draft))
}

func (f importFixture) confirmDraft(draft api.ImportDraft) api.ImportSummary {
	return testserver.Decode[api.ImportSummary](f.sendRequest("", draft))
}

// previewLearners returns each row of the preview as "name|classes|contact".
func (f importFixture) previewLearners(draft api.ImportDraft) (learners []string) {
	for _, row := range f.previewDraft(draft).Rows {
		learners = append(learners, fmt.Sprintf("%s|%s|%s", row.Name, strings.Join(row.ClassNames, "+"), row.GuardianContact))
	}
	return learners
}

func (f importFixture) previewOutcomes(draft api.ImportDraft) (outcomes []api.ImportOutcome) {
	for _, row := range f.previewDraft(draft).Rows {
		outcomes = append(outcomes, row.Outcome)
	}
	return outcomes
}

// listStoredLearners returns each learner of the masjid as "name|classes|contact".
func (f importFixture) listStoredLearners() []string {
	rows := factory.Must(f.DB.Pool.Query(f.t.Context(), `
		SELECT concat(m.display_name, '|', string_agg(c.name, '+' ORDER BY c.name), '|', m.guardian_contact)
		FROM memberships m
		LEFT JOIN enrolments e ON e.learner_id = m.id AND e.status = 'approved'
		LEFT JOIN classes c ON c.id = e.class_id
		WHERE m.masjid_id = $1 AND m.role = 'learner'
		GROUP BY m.id`, f.ID))
	return factory.Must(pgx.CollectRows(rows, pgx.RowTo[string]))
}

// getRefusalCode returns the code that the app translates.
func getRefusalCode(body api.ErrorBody) string {
	if len(body.FieldErrors) > 0 {
		return body.FieldErrors[0].Code
	}
	return body.Code
}

func buildZip(contentsByPath map[string]string) []byte {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for path, content := range contentsByPath {
		factory.Must(factory.Must(writer.Create(path)).Write([]byte(content)))
	}
	return factory.Must(&buffer, writer.Close()).Bytes()
}

// wrapWorksheet returns the smallest workbook that holds worksheetXML.
func wrapWorksheet(worksheetXML string) []byte {
	const relationshipsNamespace = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
	const relationshipsFormat = `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">` +
		`<Relationship Id="rId1" Type="` + relationshipsNamespace + `/%s" Target="%s"/></Relationships>`
	return buildZip(map[string]string{
		"_rels/.rels":                fmt.Sprintf(relationshipsFormat, "officeDocument", "xl/workbook.xml"),
		"xl/_rels/workbook.xml.rels": fmt.Sprintf(relationshipsFormat, "worksheet", "worksheets/sheet1.xml"),
		"xl/worksheets/sheet1.xml":   worksheetXML,
		"xl/workbook.xml": `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="` + relationshipsNamespace +
			`"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
	})
}
