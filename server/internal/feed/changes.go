package feed

import (
	"reflect"
	"slices"

	"sassafras/internal/contract"
	"sassafras/internal/events"
)

// ChangeKind says what happened to a preserve or a notice.
type ChangeKind string

// The kinds of change.
const (
	ChangeAdded   ChangeKind = "added"
	ChangeUpdated ChangeKind = "updated"
	ChangeRemoved ChangeKind = "removed"
)

// PreserveChange is one preserve whose output differs from the previous release's.
type PreserveChange struct {
	Kind ChangeKind
	ID   string
	// Sections names the parts of an updated preserve that differ.
	Sections []string
	// DownloadBytes is the size of the parts that a phone with the previous pack lacks.
	DownloadBytes int
}

// NoticeChange is one notice that was added or removed. An edited notice is one of each.
type NoticeChange struct {
	Kind   ChangeKind
	Notice contract.Notice
	// Subject names the preserve, and the trail if there is one.
	Subject string
}

// Changes is the difference that a publish or a rollback makes.
type Changes struct {
	Preserves             []PreserveChange
	Notices               []NoticeChange
	Events                events.PublishReport
	IsOrganizationChanged bool
	IsOverviewChanged     bool
	// PreservesWithoutTiles lists the ids of the preserves that have no base map.
	PreservesWithoutTiles []string
	Warnings              []string
}

// hasRestorableChanges reports whether a rollback would undo any of c.
func (c Changes) hasRestorableChanges() bool {
	return len(c.Preserves) > 0 || c.IsOrganizationChanged
}

func compareReleases(previous, next release) Changes {
	changes := Changes{
		IsOrganizationChanged: !reflect.DeepEqual(previous.organization, next.organization),
		IsOverviewChanged:     !reflect.DeepEqual(previous.overview, next.overview),
		Notices:               slices.Concat(listAbsentNotices(next, previous, ChangeAdded), listAbsentNotices(previous, next, ChangeRemoved)),
	}
	for _, nextPack := range next.packs {
		id := nextPack.bundle.Preserve.ID
		if nextPack.bundle.Preserve.TileURLTemplate == nil {
			changes.PreservesWithoutTiles = append(changes.PreservesWithoutTiles, id)
		}
		previousPack, isKnown := previous.findPack(id)
		newParts := slices.DeleteFunc(nextPack.listParts(), func(part contract.PackPart) bool { return slices.Contains(previousPack.assets, part) })
		change := PreserveChange{Kind: ChangeAdded, ID: id, DownloadBytes: sumBytes(newParts)}
		if isKnown {
			change.Kind, change.Sections = ChangeUpdated, listChangedSections(previousPack.bundle, nextPack.bundle)
		}
		if nextPack.bundlePart != previousPack.bundlePart {
			changes.Preserves = append(changes.Preserves, change)
		}
	}
	for _, previousPack := range previous.packs {
		if _, isKept := next.findPack(previousPack.bundle.Preserve.ID); !isKept {
			changes.Preserves = append(changes.Preserves, PreserveChange{Kind: ChangeRemoved, ID: previousPack.bundle.Preserve.ID})
		}
	}
	return changes
}

func (r release) findPack(preserveID string) (pack, bool) {
	for index := range r.packs {
		if r.packs[index].bundle.Preserve.ID == preserveID {
			return r.packs[index], true
		}
	}
	return pack{}, false
}

// bundleSections selects the fields under each name by which a publisher knows them.
var bundleSections = []struct {
	name      string
	getFields func(contract.PreserveBundle) []any
}{
	{"text", func(b contract.PreserveBundle) []any {
		p := b.Preserve
		return []any{p.Name, p.Summary, p.State, p.County, p.Zip, p.Activities, p.Highlights}
	}},
	{"hours", func(b contract.PreserveBundle) []any { return []any{b.Preserve.Hours, b.Preserve.OpeningHours} }},
	{"boundary", func(b contract.PreserveBundle) []any { return []any{b.Preserve.Boundary.Coordinates, b.Preserve.Acres} }},
	{"trails", func(b contract.PreserveBundle) []any { return []any{b.Trails, b.Network} }},
	{"parking and points of interest", func(b contract.PreserveBundle) []any { return []any{b.Pois} }},
	{"species", func(b contract.PreserveBundle) []any { return []any{b.Species} }},
	{"photos", func(b contract.PreserveBundle) []any { return []any{b.Preserve.Photos} }},
	{"base map", func(b contract.PreserveBundle) []any { return []any{b.Preserve.TileURLTemplate} }},
}

func listChangedSections(previous, next contract.PreserveBundle) []string {
	var names []string
	for _, section := range bundleSections {
		if !reflect.DeepEqual(section.getFields(previous), section.getFields(next)) {
			names = append(names, section.name)
		}
	}
	return names
}
