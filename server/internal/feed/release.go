package feed

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"golang.org/x/sync/errgroup"

	"sassafras/internal/content/parallel"
	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

// recordFormatVersion is the version of release.json.
const recordFormatVersion = 1

// maxConcurrentWrites lets the file system combine the fsync calls of a release's many small files.
const maxConcurrentWrites = 16

const (
	recordFileName       = "release.json"
	indexFileName        = "index.json"
	organizationFileName = "organization.json"
	noticesFileName      = "notices.json"
	bundlesDirectoryName = "preserves"
	packsDirectoryName   = "packs"
)

// record is release.json: what later publishes need to know of a release. It is not served.
type record struct {
	FormatVersion int       `json:"formatVersion"`
	CreatedAt     time.Time `json:"createdAt"`
	// SupersededID is the release that was current before this one.
	SupersededID string `json:"supersededId"`
	// RollbackID is the release whose preserves and organization a rollback restores.
	RollbackID string `json:"rollbackId"`
	// Versions also keeps removed preserves, so that one that returns gets a higher version.
	Versions map[string]preserveVersion `json:"versions"`
	// Assets holds the release's photos and tile archives under a hash of their inputs.
	Assets map[string][]contract.PackPart `json:"assets"`
	// FileNames lists every entry of the files directory that the release refers to.
	FileNames []string `json:"fileNames"`
}

type preserveVersion struct {
	// Fingerprint is a hash of the preserve's output without its version. It is empty once the preserve is removed.
	Fingerprint    string    `json:"fingerprint"`
	ContentVersion int64     `json:"contentVersion"`
	UpdatedAt      time.Time `json:"updatedAt"`
}

// release is the content of one release directory. Its zero value precedes the first release.
type release struct {
	id           string
	record       record
	organization contract.Organization
	notices      []contract.Notice
	overview     *contract.PackPart
	packs        []pack
}

// pack is one preserve's bundle with the files that it refers to.
type pack struct {
	bundle contract.PreserveBundle
	// assets holds the photo and tile parts.
	assets []contract.PackPart
	// bundlePart is set when the pack is versioned.
	bundlePart contract.PackPart
}

func (p pack) listParts() []contract.PackPart {
	return append([]contract.PackPart{p.bundlePart}, p.assets...)
}

func sumBytes(parts []contract.PackPart) int {
	total := 0
	for _, part := range parts {
		total += part.Bytes
	}
	return total
}

// ReadPreserves returns the preserves of the release at releaseDirectory, in the order of its index.
func ReadPreserves(releaseDirectory string) ([]contract.Preserve, error) {
	feedPath := datadir.FeedPath(releaseDirectory)
	var index contract.FeedIndex
	if err := readJSON(filepath.Join(feedPath, indexFileName), &index); err != nil {
		return nil, err
	}
	preserves := make([]contract.Preserve, len(index.Preserves))
	for position, entry := range index.Preserves {
		bundle := struct{ Preserve *contract.Preserve }{&preserves[position]}
		if err := readJSON(getPreservePath(feedPath, bundlesDirectoryName, entry.ID), &bundle); err != nil {
			return nil, err
		}
	}
	return preserves, nil
}

func getPreservePath(feedPath, directoryName, preserveID string) string {
	return filepath.Join(feedPath, directoryName, preserveID+".json")
}

func readJSON(path string, target any) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return fmt.Errorf("read release file: %w", err)
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

func readRecord(releases datadir.Versions, id string) (record, error) {
	var result record
	if err := readJSON(filepath.Join(releases.Path(id), recordFileName), &result); err != nil {
		return record{}, err
	}
	if result.FormatVersion != recordFormatVersion {
		return record{}, fmt.Errorf("release %s has format version %d, and this program reads version %d", id, result.FormatVersion, recordFormatVersion)
	}
	return result, nil
}

// readCurrentRelease returns the zero release when nothing has been published.
func readCurrentRelease(releases datadir.Versions) (release, error) {
	id, err := releases.ReadCurrentID()
	if errors.Is(err, datadir.ErrNoCurrentVersion) {
		return release{}, nil
	}
	if err != nil {
		return release{}, err
	}
	return readRelease(releases, id)
}

func readRelease(releases datadir.Versions, id string) (release, error) {
	result := release{id: id}
	var err error
	if result.record, err = readRecord(releases, id); err != nil {
		return release{}, err
	}
	feedPath := datadir.FeedPath(releases.Path(id))
	var index contract.FeedIndex
	var notices contract.NoticeList
	if err := errors.Join(
		readJSON(filepath.Join(feedPath, indexFileName), &index),
		readJSON(filepath.Join(feedPath, organizationFileName), &result.organization),
		readJSON(filepath.Join(feedPath, noticesFileName), &notices),
	); err != nil {
		return release{}, err
	}
	result.overview, result.notices = index.Overview, notices.Notices

	result.packs, err = parallel.Map(index.Preserves, func(entry contract.FeedEntry) (pack, error) { return readPack(feedPath, entry.ID) })
	return result, err
}

func readPack(feedPath, preserveID string) (pack, error) {
	var result pack
	var manifest contract.PackManifest
	err := errors.Join(
		readJSON(getPreservePath(feedPath, packsDirectoryName, preserveID), &manifest),
		readJSON(getPreservePath(feedPath, bundlesDirectoryName, preserveID), &result.bundle),
	)
	for _, part := range manifest.Parts {
		if part.Kind == contract.PackPartKindBundle {
			result.bundlePart = part
		} else {
			result.assets = append(result.assets, part)
		}
	}
	return result, err
}

// writeRelease writes the directory of r, which is not served until it is made current.
func writeRelease(releases datadir.Versions, r release) error {
	feedPath := datadir.FeedPath(releases.Path(r.id))
	index := contract.FeedIndex{Preserves: []contract.FeedEntry{}, Overview: r.overview}
	documents := map[string]any{
		filepath.Join(releases.Path(r.id), recordFileName): r.record,
		filepath.Join(feedPath, indexFileName):             &index,
		filepath.Join(feedPath, organizationFileName):      r.organization,
		filepath.Join(feedPath, noticesFileName):           contract.NoticeList{Notices: r.notices},
	}
	for _, p := range r.packs {
		preserve, parts := p.bundle.Preserve, p.listParts()
		index.Preserves = append(index.Preserves, contract.FeedEntry{
			ID: preserve.ID, Name: preserve.Name, ContentVersion: preserve.ContentVersion, UpdatedAt: preserve.UpdatedAt, PackBytes: sumBytes(parts),
		})
		documents[getPreservePath(feedPath, bundlesDirectoryName, preserve.ID)] = &p.bundle
		documents[getPreservePath(feedPath, packsDirectoryName, preserve.ID)] = contract.PackManifest{PreserveID: preserve.ID, ContentVersion: preserve.ContentVersion, Parts: parts}
	}

	var group errgroup.Group
	group.SetLimit(maxConcurrentWrites)
	for path, document := range documents {
		group.Go(func() error {
			content, err := json.Marshal(document)
			if err != nil {
				return fmt.Errorf("encode %s: %w", path, err)
			}
			return datadir.WriteFileAtomically(path, content)
		})
	}
	return group.Wait()
}
