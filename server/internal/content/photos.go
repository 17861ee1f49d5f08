package content

import (
	"slices"
	"strings"

	"sassafras/internal/content/parallel"
	"sassafras/internal/content/photo"
)

const (
	photosDirectoryName = "photos"
	maxPhotoBytes       = 50 * bytesPerMegabyte
)

// Photo is a picture whose format and dimensions are valid.
type Photo struct {
	Alt, Credit string
	source      file
}

// GetPath returns the picture's path within the content directory.
func (p Photo) GetPath() string {
	return p.source.file
}

// ReadContent returns the bytes of the picture's file.
func (p Photo) ReadContent() ([]byte, error) {
	return p.source.readAll(maxPhotoBytes)
}

// readPhotos returns the listed pictures in order, then the other pictures in photos/ by name.
func readPhotos(source *directory, list yamlValue) []Photo {
	items := list.readList()
	photosDirectory, isOpen := source.openSubdirectory(photosDirectoryName)
	if !isOpen {
		if len(items) > 0 {
			list.addError("photos lists pictures, but the preserve has no folder named %s", photosDirectoryName)
		}
		return nil
	}

	var photos []Photo
	isAdded := func(name string) bool {
		return slices.ContainsFunc(photos, func(other Photo) bool { return other.source.name == name })
	}
	for _, item := range items {
		values := item.readMapping("file", "alt", "credit")
		name := values.getField("file")
		name.text = strings.TrimPrefix(strings.ReplaceAll(name.text, `\`, "/"), photosDirectoryName+"/")
		switch found, isFound := photosDirectory.resolveFile(name); {
		case !isFound:
		case isAdded(found.name):
			name.reject("is listed twice")
		default:
			photos = append(photos, Photo{Alt: values.getField("alt").readText(), Credit: values.getField("credit").readLine(), source: found})
		}
	}
	for _, name := range photosDirectory.listFiles() {
		if found, isFound := photosDirectory.findFile(name); isFound && !isAdded(name) {
			photos = append(photos, Photo{source: found})
		}
	}
	photosDirectory.reportUnusedEntries()

	return slices.DeleteFunc(photos, func(picture Photo) bool {
		err := picture.checkHeader()
		if err != nil {
			picture.source.addError("%v", err)
		}
		return err != nil
	})
}

func (p Photo) checkHeader() error {
	opened, err := p.source.open(maxPhotoBytes)
	if err != nil {
		return err
	}
	defer opened.Close()
	return photo.CheckHeader(opened)
}

// VerifyPhotos decodes every picture and adds the damaged ones to the report that Read returned.
// Read does not, because publishing decodes only the pictures that have changed.
func (c Catalog) VerifyPhotos() {
	var photos []Photo
	for _, preserve := range c.Preserves {
		photos = append(photos, preserve.Photos...)
	}
	parallel.Run(len(photos), func(index int) { parseFile(photos[index].source, maxPhotoBytes, photo.Decode) })
}
