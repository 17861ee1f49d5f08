package graphbuild

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb/maptile"

	"sassafras/internal/osmdata"
	"sassafras/internal/routing/carprofile"
	"sassafras/internal/routing/roadgraph"
)

const noJunction roadgraph.JunctionID = math.MaxUint32

// bearingSampleMeters is how far along a segment its bearing is measured, which evens out the
// kinks that mappers draw at junctions.
const bearingSampleMeters = 20

// orderZoom is the tile size by which ways are ordered.
const orderZoom = 16

type drivableWay struct {
	*osmdata.Way
	rules   carprofile.Way
	quadkey uint64
}

// addSegments cuts each drivable way at its junctions.
func (b *builder) addSegments() {
	ways := b.selectDrivableWays()
	b.findJunctions(ways)
	for _, way := range ways {
		first := roadgraph.SegmentID(len(b.Graph.Segments))
		for _, nodes := range splitAtMissingNodes(way.Nodes) {
			b.addSegmentsAlong(way, nodes)
		}
		b.segmentsByWay[way.ID] = segmentRange{first, roadgraph.SegmentID(len(b.Graph.Segments))}
	}
}

// selectDrivableWays returns the ways in spatial order, so that neighbors share cache lines.
func (b *builder) selectDrivableWays() []drivableWay {
	var ways []drivableWay
	var points []osmdata.Coordinate
	for index := range b.extract.Ways {
		way := &b.extract.Ways[index]
		if !carprofile.IsRoad(way.Tags) {
			continue
		}
		points = b.appendPoints(points[:0], way.Nodes)
		rules, isDrivable := carprofile.EvaluateWay(way.Tags, roadgraph.MeasureLine(points))
		if isDrivable && len(points) > 0 {
			ways = append(ways, drivableWay{way, rules, maptile.At(points[len(points)/2].Point(), orderZoom).Quadkey()})
		}
	}
	slices.SortFunc(ways, func(a, b drivableWay) int {
		return cmp.Or(cmp.Compare(a.quadkey, b.quadkey), cmp.Compare(a.ID, b.ID))
	})
	return ways
}

// findJunctions numbers the nodes that end a way, are used twice, or carry a barrier or a signal.
func (b *builder) findJunctions(ways []drivableWay) {
	b.junctionsByNode = slices.Repeat([]roadgraph.JunctionID{noJunction}, len(b.extract.Nodes))
	isOnRoad := make([]bool, len(b.extract.Nodes))
	for _, way := range ways {
		for _, nodes := range splitAtMissingNodes(way.Nodes) {
			for position, node := range nodes {
				if isOnRoad[node] || position == 0 || position == len(nodes)-1 {
					b.ensureJunction(node)
				}
				isOnRoad[node] = true
			}
		}
	}
	for _, tagged := range b.extract.TaggedNodes {
		node := b.extract.FindNode(tagged.ID)
		if !isOnRoad[node] {
			continue
		}
		if rules := carprofile.EvaluateNode(tagged.Tags); rules != (carprofile.Node{}) {
			b.nodeRules[b.ensureJunction(node)] = rules
		}
		if tagged.Tags.Find("highway") == "motorway_junction" {
			b.exitNodeTags[b.ensureJunction(node)] = tagged.Tags
		}
	}
}

func (b *builder) ensureJunction(node osmdata.NodeIndex) roadgraph.JunctionID {
	if b.junctionsByNode[node] == noJunction {
		b.junctionsByNode[node] = roadgraph.JunctionID(b.junctionCount)
		b.junctionCount++
	}
	return b.junctionsByNode[node]
}

func (b *builder) addSegmentsAlong(way drivableWay, nodes []osmdata.NodeIndex) {
	firstPoint := len(b.Graph.Points)
	b.Graph.Points = b.appendPoints(b.Graph.Points, nodes)
	road := b.roads.describeWay(way)
	start := 0
	for end := 1; end < len(nodes); end++ {
		if b.junctionsByNode[nodes[end]] == noJunction {
			continue
		}
		source, target := b.junctionsByNode[nodes[start]], b.junctionsByNode[nodes[end]]
		b.addSegment(way.rules, roadgraph.Segment{
			Sources:    [2]roadgraph.JunctionID{source, target},
			FirstPoint: uint32(firstPoint + start),
			LastPoint:  uint32(firstPoint + end),
			Road:       b.roads.internRoad(b.roads.addExitSigns(road, b.exitNodeTags[source])),
		})
		start = end
	}
}

// addSegment completes the length, bearings and weights of segment, and adds it to the graph.
func (b *builder) addSegment(rules carprofile.Way, segment roadgraph.Segment) {
	points := b.Graph.Points[segment.FirstPoint : segment.LastPoint+1]
	meters := roadgraph.MeasureLine(points)
	segment.Meters = float32(meters)
	segment.Bearings = [2]roadgraph.Bearing{measureBearing(points, 0, 1), measureBearing(points, len(points)-1, -1)}
	for direction, travel := range rules.Travel {
		segment.Weights[direction] = getWeight(travel, meters)
		b.isRestricted = append(b.isRestricted, travel.IsRestricted)
	}
	b.Graph.Segments = append(b.Graph.Segments, segment)
	if rules.IsSnappable {
		b.Graph.IndexSegment(roadgraph.SegmentID(len(b.Graph.Segments) - 1))
	}
}

func (b *builder) appendPoints(points []osmdata.Coordinate, nodes []osmdata.NodeIndex) []osmdata.Coordinate {
	for _, node := range nodes {
		if node != osmdata.MissingNode {
			points = append(points, b.extract.Nodes[node].Coordinate)
		}
	}
	return points
}

func getWeight(travel carprofile.Travel, meters float64) roadgraph.Weight {
	if !travel.IsOpen() {
		return roadgraph.ClosedWeight
	}
	// The cap of one day keeps a mistagged speed from overflowing the weight of a route.
	const maxSeconds = 24 * 60 * 60
	seconds := min(meters/travel.SpeedKph*carprofile.KphPerMeterPerSecond*travel.WeightFactor, maxSeconds)
	return max(1, roadgraph.Weight(math.Round(seconds*roadgraph.WeightPerSecond)))
}

// measureBearing returns the direction in which the line leaves points[start], moving by step.
func measureBearing(points []osmdata.Coordinate, start, step int) roadgraph.Bearing {
	plane := roadgraph.NewPlane(points[start])
	sample, remainingMeters := points[start], float64(bearingSampleMeters)
	for index := start + step; index >= 0 && index < len(points); index += step {
		meters := roadgraph.NewPlane(sample).GetMetersTo(points[index])
		if meters >= remainingMeters {
			return plane.GetBearingTo(roadgraph.Interpolate(sample, points[index], remainingMeters/meters))
		}
		sample, remainingMeters = points[index], remainingMeters-meters
	}
	return plane.GetBearingTo(sample)
}

// splitAtMissingNodes returns the runs of two or more nodes that the extract contains, without
// immediate repeats. Joining the runs would invent a road across the gap.
func splitAtMissingNodes(nodes []osmdata.NodeIndex) [][]osmdata.NodeIndex {
	var runs [][]osmdata.NodeIndex
	nodes = slices.Compact(slices.Clone(nodes))
	for len(nodes) > 0 {
		length := slices.Index(nodes, osmdata.MissingNode)
		if length < 0 {
			length = len(nodes)
		}
		if length >= 2 {
			runs = append(runs, nodes[:length])
		}
		nodes = nodes[min(length+1, len(nodes)):]
	}
	return runs
}
