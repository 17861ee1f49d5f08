// Package graphbuild turns an OpenStreetMap extract into a road graph.
package graphbuild

import (
	"context"
	"fmt"

	"github.com/paulmach/osm"

	"sassafras/internal/osmdata"
	"sassafras/internal/routing/carprofile"
	"sassafras/internal/routing/roadgraph"
)

// Result is a built graph, with counts of the turn restrictions that concern cars.
type Result struct {
	Graph                   *roadgraph.Graph
	AppliedRestrictionCount int
	// SkippedRestrictionCount counts restrictions whose members are absent, closed or disconnected.
	SkippedRestrictionCount int
}

type builder struct {
	Result
	extract *osmdata.Extract
	roads   *roadTable

	// junctionsByNode is indexed by osmdata.NodeIndex, and is noJunction for other nodes.
	junctionsByNode []roadgraph.JunctionID
	junctionCount   int
	// nodeRules holds the barriers and traffic signals.
	nodeRules map[roadgraph.JunctionID]carprofile.Node
	// exitNodeTags holds the tags of highway=motorway_junction nodes.
	exitNodeTags  map[roadgraph.JunctionID]osm.Tags
	segmentsByWay map[osm.WayID]segmentRange
	// isRestricted is indexed by roadgraph.EdgeID.
	isRestricted []bool
	restrictions *restrictionSet
}

// segmentRange is the segments from first up to, but not including, end.
type segmentRange struct {
	first, end roadgraph.SegmentID
}

// Build returns the road graph of extract, which it does not modify.
func Build(ctx context.Context, extract *osmdata.Extract) (Result, error) {
	graph := &roadgraph.Graph{}
	b := &builder{
		Result:        Result{Graph: graph},
		extract:       extract,
		roads:         newRoadTable(graph),
		nodeRules:     map[roadgraph.JunctionID]carprofile.Node{},
		exitNodeTags:  map[roadgraph.JunctionID]osm.Tags{},
		segmentsByWay: map[osm.WayID]segmentRange{},
		restrictions:  newRestrictionSet(),
	}
	stages := []func(){
		b.addSegments,
		b.linkJunctions,
		b.addRestrictions,
		// Restrictions have added copies of segments.
		b.linkJunctions,
		b.addTurns,
		b.addComponents,
		graph.SortIndex,
	}
	for _, runStage := range stages {
		if err := ctx.Err(); err != nil {
			return Result{}, err
		}
		runStage()
		if err := validateDegrees(graph); err != nil {
			return Result{}, err
		}
	}
	return b.Result, nil
}

// linkJunctions lists the exits of each junction, by a counting sort of the edges on their source.
func (b *builder) linkJunctions() {
	graph := b.Graph
	degrees := make([]uint32, b.junctionCount)
	for edge := range roadgraph.EdgeID(graph.GetEdgeCount()) {
		degrees[graph.GetSource(edge)]++
	}
	graph.Junctions = make([]roadgraph.Junction, b.junctionCount+1)
	for junction, degree := range degrees {
		graph.Junctions[junction+1] = roadgraph.Junction{
			FirstExit: graph.Junctions[junction].FirstExit + degree,
			FirstTurn: graph.Junctions[junction].FirstTurn + degree*degree,
		}
	}
	graph.Exits = make([]roadgraph.EdgeID, graph.GetEdgeCount())
	for edge := range roadgraph.EdgeID(graph.GetEdgeCount()) {
		source := graph.GetSource(edge)
		degrees[source]--
		graph.GetExits(source)[degrees[source]] = edge
	}
}

func validateDegrees(graph *roadgraph.Graph) error {
	for junction := range len(graph.Junctions) - 1 {
		if exits := graph.GetExits(roadgraph.JunctionID(junction)); len(exits) > roadgraph.MaxDegree {
			point := graph.GetSourcePoint(exits[0]).Point()
			return fmt.Errorf("%d roads meet at %f,%f; the limit is %d", len(exits), point.Lat(), point.Lon(), roadgraph.MaxDegree)
		}
	}
	return nil
}
