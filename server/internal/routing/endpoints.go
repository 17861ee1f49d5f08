package routing

import (
	"github.com/paulmach/orb"

	"sassafras/internal/osmdata"
	"sassafras/internal/routing/roadgraph"
)

// snapEndpoints returns the nearest positions if they share a component. Otherwise it moves each to
// the nearest large component, so that a stray piece of road does not prevent a route.
func snapEndpoints(graph *roadgraph.Graph, from, to osmdata.Coordinate) (origin, destination roadgraph.Position, err error) {
	origin, isFound := graph.Snap(from)
	if !isFound {
		return origin, destination, ErrOriginOutsideRegion
	}
	destination, isFound = graph.Snap(to)
	if !isFound {
		return origin, destination, ErrDestinationOutsideRegion
	}
	if graph.Components[origin.Segment] == graph.Components[destination.Segment] {
		return origin, destination, nil
	}
	origin, isOriginConnected := graph.SnapToNetwork(from)
	destination, isDestinationConnected := graph.SnapToNetwork(to)
	if !isOriginConnected || !isDestinationConnected {
		return origin, destination, ErrNoRoute
	}
	return origin, destination, nil
}

// snapParkingPoints returns the set of positions at which routes to parkingPoints end.
func snapParkingPoints(graph *roadgraph.Graph, parkingPoints []orb.Point) map[roadgraph.Position]bool {
	destinations := map[roadgraph.Position]bool{}
	for _, point := range parkingPoints {
		if destination, isFound := graph.SnapToNetwork(osmdata.NewCoordinate(point)); isFound {
			destinations[destination] = true
		}
	}
	return destinations
}
