package content

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"sassafras/internal/content/text"
)

const (
	maxYAMLBytes = 1 * bytesPerMegabyte
	// maxListLength also bounds the work that YAML aliases can multiply.
	maxListLength = 500
)

// yamlValue is a YAML node with the name under which its problems are reported. Values are read
// as the text that was typed, so that an unquoted zip code keeps its leading zero.
type yamlValue struct {
	location
	name string
	// node is nil when the value is absent or null.
	node *yaml.Node
	// isReported is true when the value is absent because its parent is unusable, or its key misspelled.
	isReported bool
}

// yamlMapping holds a value for every key that is allowed, present or not.
type yamlMapping map[string]yamlValue

func readYAML(source file, keys ...string) (yamlMapping, bool) {
	node, isParsed := parseFile(source, maxYAMLBytes, parseYAML)
	if !isParsed {
		return nil, false
	}
	return yamlValue{location: source.location, name: "the file", node: node}.readMapping(keys...), true
}

func parseYAML(content []byte) (*yaml.Node, error) {
	decoded, err := text.Decode(content)
	if err != nil {
		return nil, err
	}
	var root *yaml.Node
	// Text pasted from a web page or an email is indented with no-break spaces.
	decoder := yaml.NewDecoder(strings.NewReader(strings.ReplaceAll(decoded, "\u00a0", " ")))
	for {
		var document yaml.Node
		err := decoder.Decode(&document)
		switch {
		case errors.Is(err, io.EOF) && root == nil:
			return nil, errors.New("the file is empty")
		case errors.Is(err, io.EOF):
			return root, nil
		case err != nil:
			return nil, fmt.Errorf(`the file cannot be read (%s); save it as plain text, indent with spaces and not tabs, and put text that holds a colon in "quotation marks"`, strings.TrimPrefix(err.Error(), "yaml: "))
		case isNull(document.Content[0]):
			continue
		case root != nil:
			return nil, fmt.Errorf("line %d starts a second document; remove the --- there", document.Line)
		}
		root = document.Content[0]
	}
}

func isNull(node *yaml.Node) bool {
	return node.Kind == yaml.ScalarNode && node.ShortTag() == "!!null"
}

func (v yamlValue) newChild(name string, node *yaml.Node) yamlValue {
	child := yamlValue{location: v.atLine(node.Line), name: name, node: node}
	if node.Kind == yaml.AliasNode {
		child.node = node.Alias
	}
	if isNull(child.node) {
		child.node = nil
	}
	return child
}

// readMapping reports every key that is repeated or is not one of keys.
func (v yamlValue) readMapping(keys ...string) yamlMapping {
	isMapping := v.node != nil && v.node.Kind == yaml.MappingNode && len(v.node.Content) <= 2*maxListLength
	mapping := yamlMapping{}
	for _, key := range keys {
		mapping[key] = yamlValue{location: v.location, name: key, isReported: !isMapping}
	}
	if v.node == nil {
		v.readField().require()
		return mapping
	}
	if !isMapping {
		v.addError("%s should hold keys and values, with a space after each colon; its keys are: %s", v.name, strings.Join(keys, ", "))
		return mapping
	}

	lines := map[string]int{}
	for pair := range slices.Chunk(v.node.Content, 2) {
		keyNode, at := pair[0], v.atLine(pair[0].Line)
		key, isKnown := choices[string]{values: keys}.find(keyNode.Value)
		switch {
		case !isKnown:
			at.addError("%.80q is not a key of %s%s", keyNode.Value, v.name, describeChoices(keyNode.Value, keys))
			if nearest, isSimilar := text.FindNearest(keyNode.Value, keys); isSimilar && lines[nearest] == 0 {
				mapping[nearest] = yamlValue{location: at, name: nearest, isReported: true}
			}
		case lines[key] != 0:
			at.addError("%s is already on line %d; keep one of them", key, lines[key])
		default:
			lines[key], mapping[key] = keyNode.Line, v.newChild(key, pair[1])
			warnOfTruncatedText(at, key, keyNode.LineComment+pair[1].LineComment, pair[1])
		}
	}
	return mapping
}

// warnOfTruncatedText flags "name: Lot #2" and "color: #dc2626", where YAML reads a comment.
func warnOfTruncatedText(at location, key, comment string, value *yaml.Node) {
	if value.Kind == yaml.ScalarNode && value.Style == 0 && len(comment) > 1 && comment[1] != ' ' && comment[1] != '#' {
		at.addWarning(`%.80q is ignored, because # starts a comment; put the whole value of %s in "quotation marks"`, comment, key)
	}
}

// readList returns the items of a list. A single value is a list of one.
func (v yamlValue) readList() []yamlValue {
	if v.node == nil {
		return nil
	}
	if v.node.Kind != yaml.SequenceNode {
		return []yamlValue{v}
	}
	if len(v.node.Content) > maxListLength {
		v.addError("%s has %d items, over the limit of %d", v.name, len(v.node.Content), maxListLength)
		return nil
	}
	var items []yamlValue
	for _, node := range v.node.Content {
		if item := v.newChild(v.name, node); item.node != nil {
			warnOfTruncatedText(item.location, v.name, node.LineComment, node)
			items = append(items, item)
		}
	}
	return items
}

// readWordList returns the items of a list of keywords, which may also be typed without brackets.
func (v yamlValue) readWordList() []field {
	var words []field
	for _, item := range v.readList() {
		words = append(words, item.readField().splitList()...)
	}
	return words
}

func (v yamlValue) readField() field {
	result := field{location: v.location, name: v.name, isReported: v.isReported}
	switch {
	case v.node == nil:
	case v.node.Kind == yaml.ScalarNode:
		result.text = text.Clean(v.node.Value)
	default:
		v.addError(`%s should be plain text; if it holds a colon or starts with a bracket, put it in "quotation marks"`, v.name)
		result.isReported = true
	}
	return result
}

func (m yamlMapping) getField(key string) field {
	return m[key].readField()
}
