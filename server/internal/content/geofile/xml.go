package geofile

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"sassafras/internal/content/text"
)

// maxElementCount allows a GPX file to hold MaxVertexCount points and bounds the tree's memory.
const maxElementCount = 2 * MaxVertexCount

// element is an XML element. Namespaces are ignored, since exporters disagree on them.
type element struct {
	name       string
	attributes []xml.Attr
	text       []byte
	children   []*element
}

func (p *parser) parseXML(content string) error {
	root, err := parseElementTree(content)
	if err != nil {
		return err
	}
	switch root.name {
	case "gpx":
		return p.addGPXFeatures(root)
	case "kml", "Document", "Folder", "Placemark":
		return p.addKMLFeatures(root, "")
	}
	return errUnknownFormat
}

func parseElementTree(content string) (*element, error) {
	decoder := xml.NewDecoder(strings.NewReader(content))
	decoder.Entity = xml.HTMLEntity
	// content is decoded already, whatever its declaration says.
	decoder.CharsetReader = func(_ string, input io.Reader) (io.Reader, error) { return input, nil }

	document := &element{}
	stack := []*element{document}
	for elementCount := 0; elementCount <= maxElementCount; {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			if len(document.children) != 1 {
				return nil, errUnknownFormat
			}
			return document.children[0], nil
		}
		if err != nil {
			return nil, fmt.Errorf("the file is damaged or cut short (%w); export it again", err)
		}
		parent := stack[len(stack)-1]
		switch token := token.(type) {
		case xml.StartElement:
			if len(stack) > MaxDepth {
				return nil, ErrTooDeep
			}
			child := &element{name: token.Name.Local, attributes: token.Attr}
			parent.children = append(parent.children, child)
			stack = append(stack, child)
			elementCount++
		case xml.EndElement:
			stack = stack[:len(stack)-1]
		case xml.CharData:
			parent.text = append(parent.text, token...)
		}
	}
	return nil, ErrTooManyVertices
}

func (e *element) getAttribute(name string) string {
	for _, attribute := range e.attributes {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

func (e *element) getChildText(name string) string {
	for _, child := range e.children {
		if child.name == name {
			return text.Clean(string(child.text))
		}
	}
	return ""
}

// findDescendants returns the outermost descendants with the given name, in document order.
func (e *element) findDescendants(name string) []*element {
	var found []*element
	for _, child := range e.children {
		if child.name == name {
			found = append(found, child)
		} else {
			found = append(found, child.findDescendants(name)...)
		}
	}
	return found
}

func (p *parser) parseVertex(longitudeText, latitudeText string) (orb.Point, error) {
	longitude, longitudeErr := strconv.ParseFloat(strings.TrimSpace(longitudeText), 64)
	latitude, latitudeErr := strconv.ParseFloat(strings.TrimSpace(latitudeText), 64)
	if longitudeErr != nil || latitudeErr != nil {
		return orb.Point{}, fmt.Errorf("longitude %.40q and latitude %.40q are not both decimal numbers; export the file again", longitudeText, latitudeText)
	}
	return p.newVertex(longitude, latitude)
}
