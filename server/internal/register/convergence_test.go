package register_test

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hudur.app/server/internal/api"
)

func TestSaveMarks_AnyOrderAndRepetitionGivesTheLatestExplicitMarks(t *testing.T) {
	t.Parallel()
	fixture := newRegisterFixture(t, 4)
	for seed := range 60 {
		random := rand.New(rand.NewPCG(uint64(seed), 0))
		fixture.date = fixture.school.GetDate(-seed)
		uploads := generateUploads(random, fixture)

		deliveries := slices.Clone(uploads)
		for range random.IntN(len(uploads) + 1) {
			deliveries = append(deliveries, uploads[random.IntN(len(uploads))])
		}
		for _, index := range random.Perm(len(deliveries)) {
			fixture.saveMarks(deliveries[index].DeviceID, deliveries[index].Marks...)
		}

		require.Equal(t, findLatestMarks(uploads), findExplicitMarks(fixture.getRegister()), "seed %d", seed)
	}
}

// generateUploads returns up to three uploads from each of three phones. Each phone's times
// increase, and different phones often tie.
func generateUploads(random *rand.Rand, fixture *registerFixture) []api.MarkUpload {
	statuses := []api.MarkStatus{present, absent, late, excused}
	var uploads []api.MarkUpload
	for phoneIndex := range 3 {
		for uploadIndex := range 1 + random.IntN(3) {
			upload := api.MarkUpload{DeviceID: fmt.Sprintf("phone-%d", phoneIndex)}
			for _, learnerID := range fixture.school.LearnerIDs {
				mark := fixture.newDefaultMark(present)
				if random.IntN(2) == 0 {
					offset := -time.Hour + time.Duration(2*uploadIndex+random.IntN(2))*time.Second
					mark = fixture.newExplicitMark(statuses[random.IntN(len(statuses))], offset)
				}
				mark.LearnerID = learnerID
				upload.Marks = append(upload.Marks, mark)
			}
			uploads = append(uploads, upload)
		}
	}
	return uploads
}

func findLatestMarks(uploads []api.MarkUpload) map[uuid.UUID]api.Mark {
	latestMarks, deviceIDs := map[uuid.UUID]api.Mark{}, map[uuid.UUID]string{}
	for _, upload := range uploads {
		for _, mark := range upload.Marks {
			if mark.ClientUpdatedAt == nil {
				continue
			}
			latest, exists := latestMarks[mark.LearnerID]
			if !exists || cmp.Or(mark.ClientUpdatedAt.Compare(*latest.ClientUpdatedAt), cmp.Compare(upload.DeviceID, deviceIDs[mark.LearnerID])) > 0 {
				latestMarks[mark.LearnerID], deviceIDs[mark.LearnerID] = mark, upload.DeviceID
			}
		}
	}
	return latestMarks
}

func findExplicitMarks(register api.Register) map[uuid.UUID]api.Mark {
	marks := map[uuid.UUID]api.Mark{}
	for _, entry := range register.Entries {
		if entry.ClientUpdatedAt != nil {
			marks[entry.LearnerID] = api.Mark{LearnerID: entry.LearnerID, Status: *entry.Status, ClientUpdatedAt: entry.ClientUpdatedAt}
		}
	}
	return marks
}
