package feed

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"sassafras/internal/contract"
)

// ErrNoticesFileMissing keeps a lost or misnamed file from reopening closed trails.
var ErrNoticesFileMissing = errors.New("notices.csv is missing, and publishing would remove the notices that visitors now see; " +
	"put the file back, or to remove every notice, keep only its heading row")

func hasEnded(notice contract.Notice, now time.Time) bool {
	return notice.EndsAt != nil && !notice.EndsAt.After(now)
}

func (r release) hasUnexpiredNotices(now time.Time) bool {
	return slices.ContainsFunc(r.notices, func(notice contract.Notice) bool { return !hasEnded(notice, now) })
}

// describeExpiredAdditions returns a warning for each added notice that has ended, which suggests a wrong year.
func describeExpiredAdditions(changes []NoticeChange, now time.Time) []string {
	var warnings []string
	for _, change := range changes {
		if change.Kind == ChangeAdded && hasEnded(change.Notice, now) {
			warnings = append(warnings, fmt.Sprintf("the notice %q for %s has already ended, so visitors will not see it; check its endsAt", change.Notice.Reason, change.Subject))
		}
	}
	return warnings
}

// listAbsentNotices returns the notices of source that other lacks.
func listAbsentNotices(source, other release, kind ChangeKind) []NoticeChange {
	otherIDs := map[string]bool{}
	for _, notice := range other.notices {
		otherIDs[notice.ID] = true
	}
	var changes []NoticeChange
	for _, notice := range source.notices {
		if !otherIDs[notice.ID] {
			subjectPack, _ := source.findPack(notice.PreserveID)
			changes = append(changes, NoticeChange{Kind: kind, Notice: notice, Subject: DescribeNoticeSubject(notice, subjectPack.bundle.Trails)})
		}
	}
	return changes
}

// DescribeNoticeSubject names what notice applies to, given the trails of its preserve.
func DescribeNoticeSubject(notice contract.Notice, trails []contract.Trail) string {
	if notice.TrailID == nil {
		return "all of " + notice.PreserveID
	}
	if index := findTrailIndex(trails, *notice.TrailID); index >= 0 {
		return trails[index].Name + " in " + notice.PreserveID
	}
	return *notice.TrailID
}

func findTrailIndex(trails []contract.Trail, id string) int {
	return slices.IndexFunc(trails, func(trail contract.Trail) bool { return trail.ID == id })
}

// describeOrphanedNotices returns a warning for each notice whose preserve or trail r lacks.
func describeOrphanedNotices(r release) []string {
	var warnings []string
	for _, notice := range r.notices {
		subjectPack, hasPreserve := r.findPack(notice.PreserveID)
		if trails := subjectPack.bundle.Trails; !hasPreserve || (notice.TrailID != nil && findTrailIndex(trails, *notice.TrailID) < 0) {
			warnings = append(warnings, fmt.Sprintf("the notice %q is for %s, which the restored content does not have, so visitors will not see it there", notice.Reason, DescribeNoticeSubject(notice, trails)))
		}
	}
	return warnings
}
