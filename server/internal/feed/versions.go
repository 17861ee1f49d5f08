package feed

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"sassafras/internal/content/parallel"
	"sassafras/internal/contract"
)

const (
	bytesPerMegabyte = 1_000_000
	// MaxPackBytes is the limit on the sum of a pack's parts.
	MaxPackBytes = 150 * bytesPerMegabyte
)

// ErrPackTooLarge means that a preserve's offline pack would exceed MaxPackBytes.
var ErrPackTooLarge = fmt.Errorf("the offline pack is over the limit of %d MB", MaxPackBytes/bytesPerMegabyte)

// assignVersions makes next the successor of current: it gives next an id, versions and stores
// each bundle, and completes the record apart from RollbackID.
func assignVersions(next *release, current release, store partStore, now time.Time) error {
	now = now.UTC().Truncate(time.Second)
	next.id = now.Format("20060102-150405-") + strings.ToLower(rand.Text()[:8])
	next.record.FormatVersion, next.record.CreatedAt, next.record.SupersededID = recordFormatVersion, now, current.id

	type versionedPack struct {
		pack    pack
		version preserveVersion
	}
	results, err := parallel.Map(next.packs, func(p pack) (versionedPack, error) {
		version, err := p.assignVersion(current.record.Versions[p.bundle.Preserve.ID], store, now)
		if err != nil {
			err = fmt.Errorf("preserves/%s: %w", p.bundle.Preserve.ID, err)
		}
		return versionedPack{p, version}, err
	})
	if err != nil {
		return err
	}

	next.record.Versions, next.record.FileNames = map[string]preserveVersion{}, nil
	for id, version := range current.record.Versions {
		next.record.Versions[id] = preserveVersion{ContentVersion: version.ContentVersion}
	}
	for index, result := range results {
		next.packs[index], next.record.Versions[result.pack.bundle.Preserve.ID] = result.pack, result.version
		for _, part := range result.pack.listParts() {
			next.record.FileNames = append(next.record.FileNames, getFileName(part))
		}
	}
	if next.overview != nil {
		next.record.FileNames = append(next.record.FileNames, getFileName(*next.overview))
	}
	return nil
}

// assignVersion keeps previous when the pack's output is unchanged, and stores the bundle.
func (p *pack) assignVersion(previous preserveVersion, store partStore, now time.Time) (preserveVersion, error) {
	// The bundle names every photo and tile part by hash, so it determines the whole pack.
	unversioned, err := p.encodeBundle(preserveVersion{})
	if err != nil {
		return preserveVersion{}, err
	}
	version := previous
	if fingerprint := hashBytes(unversioned); fingerprint != previous.Fingerprint {
		// The clock keeps a server that was restored from a backup from repeating a version.
		version = preserveVersion{Fingerprint: fingerprint, ContentVersion: max(previous.ContentVersion+1, now.Unix()), UpdatedAt: now}
	}
	encoded, err := p.encodeBundle(version)
	if err != nil {
		return preserveVersion{}, err
	}
	if size := len(encoded) + sumBytes(p.assets); size > MaxPackBytes {
		return preserveVersion{}, fmt.Errorf("%w, at %.1f MB; remove photos or split the preserve in two", ErrPackTooLarge, float64(size)/bytesPerMegabyte)
	}
	p.bundlePart, err = store.putPart(contract.PackPartKindBundle, encoded)
	return version, err
}

// encodeBundle sets version in the bundle and returns its JSON.
func (p *pack) encodeBundle(version preserveVersion) ([]byte, error) {
	p.bundle.Preserve.ContentVersion, p.bundle.Preserve.UpdatedAt = version.ContentVersion, version.UpdatedAt
	encoded, err := json.Marshal(&p.bundle)
	if err != nil {
		return nil, fmt.Errorf("encode bundle: %w", err)
	}
	return encoded, nil
}
