package geofile

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"sassafras/internal/content/text"
)

// folderProperty holds the name of the innermost KML folder around a placemark.
const folderProperty = "folder"

// spacedCommaPattern matches the spaces inside a coordinate tuple that Google Earth tolerates.
var spacedCommaPattern = regexp.MustCompile(`\s+,\s*|,[ \t]+`)

// parseKMZ reads every KML entry in memory. Entry names are never used as paths.
func (p *parser) parseKMZ(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return describeArchiveError(err)
	}
	remainingBytes, documentCount := uint64(MaxFileBytes), 0
	for _, entry := range archive.File {
		extension := strings.ToLower(path.Ext(entry.Name))
		if extension == ".shp" {
			return ErrShapefile
		}
		if extension != ".kml" || strings.HasPrefix(path.Base(entry.Name), "._") {
			continue
		}
		// archive/zip fails an entry that unpacks to more than its declared size.
		if entry.UncompressedSize64 > remainingBytes {
			return ErrTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
		document, err := readEntry(entry)
		if err != nil {
			return describeArchiveError(err)
		}
		if err := p.parseText(document); err != nil {
			return err
		}
		documentCount++
	}
	if documentCount == 0 {
		return errUnknownFormat
	}
	// The main document links to each other document of the archive, and those were read.
	p.file.LinkCount = max(p.file.LinkCount-(documentCount-1), 0)
	return nil
}

func describeArchiveError(err error) error {
	return fmt.Errorf("the KMZ file is damaged or cut short (%w); export it again", err)
}

func readEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(reader)
}

func (p *parser) addKMLFeatures(source *element, folderName string) error {
	switch source.name {
	case "Placemark":
		return p.addFeature(readKMLProperties(source, folderName), func(feature *Feature) error { return p.addKMLGeometry(feature, source) })
	case "NetworkLink":
		p.file.LinkCount++
	case "Folder":
		folderName = source.getChildText("name")
	}
	for _, child := range source.children {
		if err := p.addKMLFeatures(child, folderName); err != nil {
			return err
		}
	}
	return nil
}

func readKMLProperties(placemark *element, folderName string) map[string]string {
	properties := map[string]string{}
	if folderName != "" {
		properties[folderProperty] = folderName
	}
	for _, data := range placemark.findDescendants("Data") {
		properties[data.getAttribute("name")] = data.getChildText("value")
	}
	for _, data := range placemark.findDescendants("SimpleData") {
		properties[data.getAttribute("name")] = text.Clean(string(data.text))
	}
	if name := placemark.getChildText("name"); name != "" {
		properties[NameProperty] = name
	}
	return properties
}

func (p *parser) addKMLGeometry(feature *Feature, source *element) error {
	switch source.name {
	case "Point":
		points, err := p.parseKMLCoordinates(source)
		feature.Points = append(feature.Points, points...)
		return err
	case "LineString", "LinearRing":
		line, err := p.parseKMLCoordinates(source)
		feature.addLine(line)
		return err
	case "Track":
		line, err := convertEach(source.findDescendants("coord"), func(coord *element) (orb.Point, error) {
			return p.parseKMLTuple(strings.Join(strings.Fields(string(coord.text)), ","))
		})
		feature.addLine(line)
		return err
	case "Polygon":
		var rings []*element
		for _, boundary := range slices.Concat(source.findDescendants("outerBoundaryIs"), source.findDescendants("innerBoundaryIs")) {
			rings = append(rings, boundary.findDescendants("LinearRing")...)
		}
		lines, err := convertEach(rings, p.parseKMLCoordinates)
		feature.addPolygon(lines)
		return err
	}
	for _, child := range source.children {
		if err := p.addKMLGeometry(feature, child); err != nil {
			return err
		}
	}
	return nil
}

func (p *parser) parseKMLCoordinates(geometry *element) (orb.LineString, error) {
	var line orb.LineString
	for tuple := range strings.FieldsSeq(spacedCommaPattern.ReplaceAllString(geometry.getChildText("coordinates"), ",")) {
		point, err := p.parseKMLTuple(tuple)
		if err != nil {
			return nil, err
		}
		line = append(line, point)
	}
	return line, nil
}

func (p *parser) parseKMLTuple(tuple string) (orb.Point, error) {
	values := strings.SplitN(tuple, ",", 4)
	if len(values) != 2 && len(values) != 3 {
		return orb.Point{}, fmt.Errorf("%.60q is not longitude,latitude with an optional altitude; export the file again", tuple)
	}
	return p.parseVertex(values[0], values[1])
}
