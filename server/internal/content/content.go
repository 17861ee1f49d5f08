// Package content reads and validates a publisher's content directory. It writes nothing and
// needs no service.
package content

import (
	"fmt"
	"regexp"
	"slices"

	"github.com/paulmach/orb"

	"sassafras/internal/content/parallel"
	"sassafras/internal/content/text"
	"sassafras/internal/contract"
	"sassafras/internal/events"
)

const preservesDirectoryName = "preserves"

var preserveIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,99}$`)

// Catalog is the content of one directory.
type Catalog struct {
	Organization contract.Organization
	// Preserves is ordered by id.
	Preserves []Preserve
	Notices   []contract.Notice
	Events    []events.Definition
	// HasEventsFile tells an events.csv with no rows, which removes all events, from a missing one.
	HasEventsFile bool
	// HasNoticesFile does the same for notices.csv.
	HasNoticesFile bool
}

// Preserve is one preserve, without the parts that publishing derives from photos and the map.
type Preserve struct {
	// Bundle lacks photos, elevation, tileUrlTemplate, contentVersion and updatedAt.
	Bundle   contract.PreserveBundle
	Boundary orb.MultiPolygon
	Photos   []Photo
}

// Read reads the content directory at path and reports every problem that it finds. The catalog
// is publishable only when the report has no errors.
func Read(path string) (Catalog, *Report) {
	report := &Report{}
	root, isOpen := openDirectory(path, "", report)
	if !isOpen {
		return Catalog{}, report
	}
	catalog := Catalog{Organization: readOrganization(root), Preserves: readPreserves(root)}
	catalog.Notices, catalog.HasNoticesFile = readNotices(root, catalog.Preserves)
	catalog.Events, catalog.HasEventsFile = readEvents(root, catalog.Preserves)
	root.reportUnusedEntries()
	return catalog, report
}

func readPreserves(root *directory) []Preserve {
	parent, isOpen := root.openSubdirectory(preservesDirectoryName)
	if !isOpen || len(parent.listSubdirectories()) == 0 {
		root.locate(preservesDirectoryName).addError("there are no preserves; add a folder such as preserves/mill-creek with a preserve.yaml in it")
		return nil
	}
	var directories []*directory
	var ids []string
	for _, name := range parent.listSubdirectories() {
		source, isOpen := parent.openSubdirectory(name)
		if !preserveIDPattern.MatchString(name) {
			parent.locate(name).addError("the folder name is the preserve's id, and may hold only a to z, digits, hyphens and underscores, up to 100; rename it, for example to %q", text.ToSlug(name))
		}
		if isOpen {
			directories, ids = append(directories, source), append(ids, name)
		}
	}
	parent.reportUnusedEntries()

	preserves := make([]Preserve, len(directories))
	parallel.Run(len(directories), func(index int) { preserves[index] = readPreserve(directories[index], ids[index]) })
	return preserves
}

// findPreserve returns the preserve whose id, or else whose name, the field holds.
func findPreserve(f field, preserves []Preserve) (Preserve, bool) {
	if !f.require() {
		return Preserve{}, false
	}
	ids := make([]string, len(preserves))
	for index, preserve := range preserves {
		ids[index] = preserve.Bundle.Preserve.ID
	}
	if index := slices.Index(ids, f.text); index >= 0 {
		return preserves[index], true
	}
	key := text.ToKey(f.text)
	matches := slices.DeleteFunc(slices.Clone(preserves), func(preserve Preserve) bool {
		return key != text.ToKey(preserve.Bundle.Preserve.ID) && key != text.ToKey(preserve.Bundle.Preserve.Name)
	})
	if len(matches) != 1 {
		f.reject("is not the name of a folder in preserves%s", describeNearest(f.text, ids))
		return Preserve{}, false
	}
	return matches[0], true
}

// idSet issues the ids of one kind of item in one preserve.
type idSet struct {
	preserveID string
	counts     map[string]int
}

func newIDSet(preserveID string) idSet {
	return idSet{preserveID: preserveID, counts: map[string]int{}}
}

// createID returns an id that is stable while name is. A slug holds neither "--" nor "_", so ids
// are unique across preserves.
func (s idSet) createID(name string) string {
	id := s.preserveID + "--" + text.ToSlug(name)
	if s.counts[id]++; s.counts[id] > 1 {
		return fmt.Sprintf("%s_%d", id, s.counts[id])
	}
	return id
}
