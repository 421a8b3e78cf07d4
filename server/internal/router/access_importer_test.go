package router_test

import (
	"github.com/google/uuid"

	"hudur.app/server/internal/api"
	"hudur.app/server/internal/testserver"
)

var importerAccessCases = map[string]accessCase{
	"readImportFile": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/imports/file", body: testserver.NewUploadBody("learners.csv", []byte("Søren Ærø"))}
	}},
	"readImportText": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/imports/text", body: api.ReadImportTextJSONBody{Text: "Søren Ærø"}}
	}},
	"previewImport": {adminPolicy, func(f accessFixture) accessRequest {
		draft := newImportDraft(f.Learner.DisplayName)
		return accessRequest{owner: f.Admin, path: "/imports/preview", body: draft, secrets: []string{f.Learner.ID.String()}}
	}},
	"confirmImport": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/imports", body: newImportDraft("Søren Ærø")}
	}},
}

func newImportDraft(learnerName string) api.ImportDraft {
	columns := []api.ImportColumn{{Field: api.ImportFieldName, Cells: []string{learnerName}}}
	return api.ImportDraft{ID: uuid.New(), Sheets: []api.ImportSheet{{RowNumbers: []int{1}, HiddenRowNumbers: []int{}, Columns: columns}}}
}
