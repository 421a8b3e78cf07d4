package socket

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"

	"hudur.app/server/internal/access"
	"hudur.app/server/internal/api"
	"hudur.app/server/internal/live"
)

// subscriber collects the unsent changes of one connection, so that a slow phone never blocks the hub.
type subscriber struct {
	credentials api.LiveCredentials
	// hasChanges holds a value while pendingChanges awaits a flush.
	hasChanges chan struct{}

	mutex          sync.Mutex
	caller         *access.Caller
	pendingChanges map[live.Change]bool
}

func newSubscriber(credentials api.LiveCredentials, caller *access.Caller) *subscriber {
	return &subscriber{credentials: credentials, hasChanges: make(chan struct{}, 1), caller: caller, pendingChanges: map[live.Change]bool{}}
}

// addChange keeps change if the caller could see it at the last flush, or if it may alter their scope.
func (s *subscriber) addChange(change live.Change) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	mayAlterScope := change.Tag == "account" || change.Tag == "class"
	if !mayAlterScope && !canSeeChange(s.caller, change) {
		return
	}
	s.pendingChanges[change] = true
	select {
	case s.hasChanges <- struct{}{}:
	default:
	}
}

// drainChanges clears the pending changes, and returns the distinct ones that currentCaller may see.
func (s *subscriber) drainChanges(currentCaller *access.Caller) []api.LiveChange {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.caller = currentCaller
	visibleChanges := map[api.LiveChange]bool{}
	for change := range s.pendingChanges {
		if canSeeChange(currentCaller, change) {
			visibleChanges[api.LiveChange{Tag: change.Tag, ClassID: change.ClassID}] = true
		}
	}
	clear(s.pendingChanges)
	return slices.Collect(maps.Keys(visibleChanges))
}

func canSeeChange(caller *access.Caller, change live.Change) bool {
	if caller.Role == api.RoleAdmin || caller.MembershipID == change.MembershipID {
		return true
	}
	isInAudience := change.Audience == live.AudienceMembers || (change.Audience == live.AudienceStaff && caller.IsStaff())
	if change.ClassID == uuid.Nil {
		return isInAudience && caller.CanSeeMasjidContent()
	}
	return isInAudience && caller.CanSeeClass(change.ClassID)
}
