// Package geofile reads GeoJSON, KML, KMZ and GPX files into one feature model.
package geofile

import (
	"bytes"
	"errors"
	"fmt"
	"math"
	"strings"

	"github.com/paulmach/orb"

	"sassafras/internal/content/text"
)

const (
	// MaxFileBytes is the limit on a file, and on the unpacked KML of a KMZ file.
	MaxFileBytes = 100_000_000
	// MaxVertexCount is the limit on the vertices of one file.
	MaxVertexCount = 2_000_000
	// MaxDepth is the limit on nested XML elements and nested GeoJSON objects.
	MaxDepth = 64
	// NameProperty is the property that holds a KML or GPX feature's name.
	NameProperty = "name"

	exportRemedy = "export it as GeoJSON or KML with the coordinate system WGS 84 (EPSG:4326)"
)

// Errors that end the reading of a file.
var (
	ErrShapefile       = errors.New("this is a shapefile, which cannot be read; " + exportRemedy)
	ErrProjected       = errors.New("the coordinates are projected (feet or meters), not longitude and latitude; " + exportRemedy)
	ErrSwapped         = errors.New("latitude and longitude appear to be swapped; GeoJSON and KML put longitude (about -75) first")
	ErrOnlyLinks       = errors.New("the file only links to a map elsewhere and holds no shapes; export the layer itself, for example with Layer To KML in ArcGIS")
	ErrTooDeep         = fmt.Errorf("the file is nested more than %d levels deep, which is the limit; export it again", MaxDepth)
	ErrTooManyVertices = fmt.Errorf("the file has more than %d points, which is the limit; export a smaller area", MaxVertexCount)
	ErrTooLarge        = fmt.Errorf("the file unpacks to more than %d MB, which is the limit; export a smaller area", MaxFileBytes/1_000_000)
	errUnknownFormat   = errors.New("this is not a GeoJSON, KML, KMZ or GPX file; " + exportRemedy)
)

// Feature is one GeoJSON feature, KML placemark, or GPX waypoint, route or track.
// Coordinates are longitude and latitude. Lines have at least 2 points, and rings are closed.
type Feature struct {
	// Number counts the features of the file from 1.
	Number     int
	Properties map[string]string
	Points     []orb.Point
	Lines      []orb.LineString
	Polygons   []orb.Polygon
}

// GetProperty returns the property with the given name, preferring an exact match to one that
// differs in case or spacing.
func (f Feature) GetProperty(name string) string {
	if value, isPresent := f.Properties[name]; isPresent {
		return value
	}
	key, matchingName := text.ToKey(name), ""
	for candidate := range f.Properties {
		if text.ToKey(candidate) == key && candidate > matchingName {
			matchingName = candidate
		}
	}
	return f.Properties[matchingName]
}

// File is the content of one geometry file.
type File struct {
	// Features holds the features that have geometry.
	Features []Feature
	// EmptyFeatureCount counts the features with no usable geometry.
	EmptyFeatureCount int
	// LinkCount counts the KML network links to other files, which are never followed.
	LinkCount int
}

// Parse reads content, whose format is recognized by its first bytes and not by a file name.
func Parse(content []byte) (File, error) {
	var p parser
	var err error
	switch {
	case bytes.HasPrefix(content, []byte("\x00\x00\x27\x0a")):
		err = ErrShapefile
	case bytes.HasPrefix(content, []byte("PK")):
		err = p.parseKMZ(content)
	default:
		err = p.parseText(content)
	}
	if err != nil {
		return File{}, err
	}
	if len(p.file.Features) == 0 && p.file.LinkCount > 0 {
		return File{}, ErrOnlyLinks
	}
	return p.file, nil
}

// parser accumulates a File and enforces the limits that span its features.
type parser struct {
	file        File
	vertexCount int
}

func (p *parser) parseText(content []byte) error {
	decoded, err := text.Decode(content)
	if err != nil {
		return err
	}
	switch trimmed := strings.TrimSpace(decoded); {
	case trimmed == "":
		return errors.New("the file is empty; export it again")
	case trimmed[0] == '{':
		return p.parseGeoJSON(decoded)
	case trimmed[0] == '<':
		return p.parseXML(decoded)
	}
	return errUnknownFormat
}

// addFeature numbers a feature, lets addGeometry fill it, and names it in any error.
func (p *parser) addFeature(properties map[string]string, addGeometry func(*Feature) error) error {
	feature := Feature{Number: len(p.file.Features) + p.file.EmptyFeatureCount + 1, Properties: properties}
	if err := addGeometry(&feature); err != nil {
		if name := feature.GetProperty(NameProperty); name != "" {
			return fmt.Errorf("feature %d (%.80q): %w", feature.Number, name, err)
		}
		return fmt.Errorf("feature %d: %w", feature.Number, err)
	}
	if len(feature.Points)+len(feature.Lines)+len(feature.Polygons) == 0 {
		p.file.EmptyFeatureCount++
	} else {
		p.file.Features = append(p.file.Features, feature)
	}
	return nil
}

// newVertex validates and counts one coordinate pair.
func (p *parser) newVertex(longitude, latitude float64) (orb.Point, error) {
	if p.vertexCount++; p.vertexCount > MaxVertexCount {
		return orb.Point{}, ErrTooManyVertices
	}
	point := orb.Point{longitude, latitude}
	switch {
	case math.IsNaN(longitude) || math.IsNaN(latitude):
		return point, errors.New("a coordinate is not a number; export the file again")
	case math.Abs(longitude) > 180 || math.Abs(latitude) > 180:
		return point, fmt.Errorf("at %.0f, %.0f: %w", longitude, latitude, ErrProjected)
	case math.Abs(latitude) > 90 || IsSwapped(point):
		return point, fmt.Errorf("at longitude %g, latitude %g: %w", longitude, latitude, ErrSwapped)
	case longitude == 0 && latitude == 0:
		return point, errors.New("a point is at 0, 0, which a GPS unit records when it has no position; delete that point")
	}
	return point, nil
}

// IsSwapped reports whether point is in Antarctica, and in the eastern United States when its
// coordinates are exchanged.
func IsSwapped(point orb.Point) bool {
	return point.Lat() < -60 && point.Lon() > 20 && point.Lon() < 50
}

func (f *Feature) addLine(line orb.LineString) {
	if len(line) >= 2 {
		f.Lines = append(f.Lines, line)
	}
}

// addPolygon closes rings, of which the first is the exterior. A ring that encloses nothing is omitted.
func (f *Feature) addPolygon(rings []orb.LineString) {
	var polygon orb.Polygon
	for index, ring := range rings {
		if len(ring) > 0 && ring[0] != ring[len(ring)-1] {
			ring = append(ring, ring[0])
		}
		if len(ring) >= 4 {
			polygon = append(polygon, orb.Ring(ring))
		} else if index == 0 {
			return
		}
	}
	if len(polygon) > 0 {
		f.Polygons = append(f.Polygons, polygon)
	}
}
