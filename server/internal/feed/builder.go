package feed

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"sassafras/internal/content"
	"sassafras/internal/content/parallel"
	"sassafras/internal/content/photo"
	"sassafras/internal/contract"
)

// builder derives packs from a catalog, reusing the assets whose inputs have not changed.
type builder struct {
	publisher      Publisher
	store          partStore
	previousAssets map[string][]contract.PackPart

	// mutex guards assets and publisher.Progress.
	mutex  sync.Mutex
	assets map[string][]contract.PackPart
}

func newBuilder(publisher Publisher, store partStore, previousAssets map[string][]contract.PackPart) *builder {
	return &builder{publisher: publisher, store: store, previousAssets: previousAssets, assets: map[string][]contract.PackPart{}}
}

// buildRelease returns a release that has no id or versions yet.
func (b *builder) buildRelease(ctx context.Context, catalog content.Catalog) (release, error) {
	result := release{organization: catalog.Organization, notices: catalog.Notices, record: record{Assets: b.assets}}
	// Photos come first, so that every damaged one is reported before the slower tiles start.
	var photoErrors []error
	for _, preserve := range catalog.Preserves {
		next := pack{bundle: preserve.Bundle}
		if err := b.addPhotos(ctx, &next, preserve.Photos); err != nil {
			photoErrors = append(photoErrors, err)
		}
		if err := ctx.Err(); err != nil {
			return release{}, err
		}
		result.packs = append(result.packs, next)
	}
	if err := errors.Join(photoErrors...); err != nil {
		return release{}, err
	}
	if b.publisher.Basemap == nil {
		return result, nil
	}

	for index, preserve := range catalog.Preserves {
		step := fmt.Sprintf("Drawing the map of %s (%d of %d)", preserve.Bundle.Preserve.Name, index+1, len(catalog.Preserves))
		if err := b.addTiles(ctx, &result.packs[index], preserve.Boundary, step); err != nil {
			return release{}, fmt.Errorf("preserves/%s: %w", preserve.Bundle.Preserve.ID, err)
		}
		addElevation(&result.packs[index].bundle, b.publisher.Basemap)
	}
	var err error
	result.overview, err = b.buildOverview(ctx, catalog.Preserves)
	return result, err
}

// getOrBuildAsset returns the parts that were built from the same inputs before, if their files
// remain. Otherwise it reports step as progress and calls build.
func (b *builder) getOrBuildAsset(inputs, step string, build func() ([]contract.PackPart, error)) ([]contract.PackPart, error) {
	key := hashBytes([]byte(inputs))
	b.mutex.Lock()
	parts, isAvailable := b.assets[key]
	if !isAvailable {
		parts, isAvailable = b.previousAssets[key]
		isAvailable = isAvailable && !slices.ContainsFunc(parts, func(part contract.PackPart) bool { return !b.store.hasPart(part) })
	}
	if !isAvailable {
		fmt.Fprintln(b.publisher.Progress, step)
	}
	b.mutex.Unlock()

	if !isAvailable {
		var err error
		if parts, err = build(); err != nil {
			return nil, err
		}
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.assets[key] = parts
	return parts, nil
}

func (b *builder) addPhotos(ctx context.Context, target *pack, photos []content.Photo) error {
	renditions, err := parallel.Map(photos, func(source content.Photo) ([]contract.PackPart, error) {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		parts, err := b.buildPhoto(source)
		if err != nil {
			return nil, fmt.Errorf("%s: %w", source.GetPath(), err)
		}
		return parts, nil
	})
	if err != nil {
		return err
	}
	preserve := &target.bundle.Preserve
	preserve.Photos, preserve.PhotoUrls = []contract.Photo{}, []string{}
	for index, parts := range renditions {
		full, thumbnail := parts[0], parts[1]
		preserve.PhotoUrls = append(preserve.PhotoUrls, full.URL)
		preserve.Photos = append(preserve.Photos, contract.Photo{URL: full.URL, ThumbnailURL: thumbnail.URL, Alt: photos[index].Alt, Credit: photos[index].Credit})
		for _, part := range parts {
			// A small picture is its own thumbnail, and a picture may be present twice.
			if !slices.Contains(target.assets, part) {
				target.assets = append(target.assets, part)
			}
		}
	}
	return nil
}

// buildPhoto returns the full-size part and the thumbnail part.
func (b *builder) buildPhoto(source content.Photo) ([]contract.PackPart, error) {
	original, err := source.ReadContent()
	if err != nil {
		return nil, err
	}
	inputs := fmt.Sprintf("photo %d %s", photo.EncodingVersion, hashBytes(original))
	return b.getOrBuildAsset(inputs, "Resizing "+source.GetPath(), func() ([]contract.PackPart, error) {
		renditions, err := photo.Convert(original)
		if err != nil {
			return nil, err
		}
		full, fullErr := b.store.putPart(contract.PackPartKindPhoto, renditions.Full)
		thumbnail, thumbnailErr := b.store.putPart(contract.PackPartKindPhoto, renditions.Thumbnail)
		return []contract.PackPart{full, thumbnail}, errors.Join(fullErr, thumbnailErr)
	})
}
