package roadgraph

// Class ranks a road. A lower value is a more important road.
type Class uint8

// The classes of road. A link has the class of the road that it serves.
const (
	ClassMotorway Class = iota
	ClassTrunk
	ClassPrimary
	ClassSecondary
	ClassTertiary
	ClassResidential
	ClassService
)

// TextID identifies a string in Graph.Text.
type TextID uint32

// NoText is the empty string.
const NoText TextID = 0

// Road holds the attributes that segments share.
type Road struct {
	// MetersPerSecond is indexed by direction.
	MetersPerSecond [2]float32
	Name            TextID
	// BaseName is Name without compass affixes or abbreviations, for comparing names.
	BaseName TextID
	// RouteNumbers is a list such as "US 13/DE 1".
	RouteNumbers TextID
	// Sign is the text on the sign that leads onto a one-way road.
	Sign           TextID
	ExitNumber     TextID
	Class          Class
	IsLink         bool
	IsRoundabout   bool
	IsParkingAisle bool
	IsFerry        bool
}

// GetRoad returns the attributes of edge.
func (g *Graph) GetRoad(edge EdgeID) *Road {
	return &g.Roads[g.Segments[edge.Segment()].Road]
}

// GetText returns the string with the given id.
func (g *Graph) GetText(id TextID) string {
	return string(g.Text[g.TextOffsets[id]:g.TextOffsets[id+1]])
}
