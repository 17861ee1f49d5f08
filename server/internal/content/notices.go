package content

import (
	"crypto/sha256"
	"fmt"
	"time"

	"sassafras/internal/content/text"
	"sassafras/internal/contract"
)

var noticeKindChoices = choices[contract.NoticeKind]{
	values:   []contract.NoticeKind{contract.NoticeKindClosure, contract.NoticeKindAdvisory},
	synonyms: map[string]contract.NoticeKind{"closed": contract.NoticeKindClosure},
}

// readNotices also returns whether notices.csv exists.
func readNotices(root *directory, preserves []Preserve) ([]contract.Notice, bool) {
	notices := []contract.Notice{}
	source, isPresent := findCSVFile(root, "notices.csv")
	if !isPresent {
		return notices, false
	}
	linesByID := map[string]int{}
	// The trail column is required although its cells may be empty: were it misnamed, the closure
	// of one trail would close the whole preserve.
	for _, row := range readCSV(source, []string{"preserveId", "trail", "reason"}, []string{"kind", "startsAt", "endsAt"}) {
		notice := readNotice(row, preserves)
		if line := linesByID[notice.ID]; line != 0 {
			row.addWarning("this row repeats line %d, and is published once", line)
			continue
		}
		linesByID[notice.ID] = row.line
		notices = append(notices, notice)
	}
	return notices, true
}

func readNotice(row csvRow, preserves []Preserve) contract.Notice {
	reason := row.getField("reason")
	reason.require()
	notice := contract.Notice{
		Kind:   noticeKindChoices.readWithDefault(row.getField("kind"), contract.NoticeKindClosure),
		Reason: reason.readText(),
	}
	trail := row.getField("trail")
	if preserve, isFound := findPreserve(row.getField("preserveId"), preserves); isFound {
		notice.PreserveID = preserve.Bundle.Preserve.ID
		notice.TrailID = findTrailID(trail, preserve.Bundle)
	}
	if start, isGiven := row.getField("startsAt").readTime(); isGiven {
		notice.StartsAt = &start.Time
	}
	if end, isGiven := row.getField("endsAt").readTime(); isGiven {
		if !end.HasClock {
			// A bare end date includes that day, and the feed's end is exclusive.
			end.Time = end.Time.AddDate(0, 0, 1)
		} else if end.Time.Format(time.TimeOnly) == "00:00:00" {
			// ArcGIS and some cell formats append midnight to a bare date.
			row.addWarning("the notice ends as %s begins; to include that day, write endsAt with no time", end.Time.Format("January 2"))
		}
		notice.EndsAt = &end.Time
	}
	if notice.StartsAt != nil && notice.EndsAt != nil && !notice.EndsAt.After(*notice.StartsAt) {
		row.getField("endsAt").reject("is not after startsAt")
	}

	identity := fmt.Appendf(nil, "%q %q %q %q %v %v", notice.PreserveID, text.ToKey(trail.text), notice.Kind, notice.Reason, notice.StartsAt, notice.EndsAt)
	digest := sha256.Sum256(identity)
	notice.ID = fmt.Sprintf("%x", digest[:8])
	return notice
}

// findTrailID returns nil for an empty field, which means the whole preserve.
func findTrailID(f field, bundle contract.PreserveBundle) *string {
	// Trails is nil when preserve.yaml could not be read, which has been reported.
	if f.text == "" || bundle.Trails == nil {
		return nil
	}
	var names []string
	for _, trail := range bundle.Trails {
		if text.ToKey(trail.Name) == text.ToKey(f.text) {
			return &trail.ID
		}
		names = append(names, trail.Name)
	}
	f.reject("is not listed under trails in preserves/%s/preserve.yaml%s", bundle.Preserve.ID, describeNearest(f.text, names))
	return nil
}
