package geofile

import (
	"github.com/paulmach/orb"

	"sassafras/internal/content/text"
)

func (p *parser) addGPXFeatures(root *element) error {
	for _, child := range root.children {
		if child.name != "wpt" && child.name != "rte" && child.name != "trk" {
			continue
		}
		if err := p.addFeature(readGPXProperties(child), func(feature *Feature) error { return p.addGPXGeometry(feature, child) }); err != nil {
			return err
		}
	}
	return nil
}

func readGPXProperties(source *element) map[string]string {
	properties := map[string]string{}
	for _, child := range source.children {
		switch child.name {
		case NameProperty, "desc", "cmt", "type":
			properties[child.name] = text.Clean(string(child.text))
		case "extensions":
			// GDAL writes a layer's attributes here.
			for _, extension := range child.children {
				properties[extension.name] = text.Clean(string(extension.text))
			}
		}
	}
	return properties
}

func (p *parser) addGPXGeometry(feature *Feature, source *element) error {
	if source.name == "wpt" {
		point, err := p.parseGPXVertex(source)
		feature.Points = append(feature.Points, point)
		return err
	}
	// Each track segment is its own line, so that a pause in a recording stays a gap.
	parents, pointName := source.findDescendants("trkseg"), "trkpt"
	if source.name == "rte" {
		parents, pointName = []*element{source}, "rtept"
	}
	for _, parent := range parents {
		line, err := convertEach(parent.findDescendants(pointName), p.parseGPXVertex)
		if err != nil {
			return err
		}
		feature.addLine(line)
	}
	return nil
}

func (p *parser) parseGPXVertex(source *element) (orb.Point, error) {
	return p.parseVertex(source.getAttribute("lon"), source.getAttribute("lat"))
}
