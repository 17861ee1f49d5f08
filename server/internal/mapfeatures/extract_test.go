package mapfeatures_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"sassafras/internal/mapfeatures"
	"sassafras/internal/osmdata"
)

// The test grid has a node for each id from 1 to 99: the tens are its row, and the ones its column.
const absentNodeID = 1000

var (
	outerRing = []osm.NodeID{11, 18, 88, 81, 11}
	innerRing = []osm.NodeID{33, 36, 66, 63, 33}
)

func getNodePosition(id osm.NodeID) orb.Point {
	return orb.Point{-75 + float64(id%10)/1000, 40 + float64(id/10)/1000}
}

func projectNodes(ids ...osm.NodeID) orb.LineString {
	var line orb.LineString
	for _, id := range ids {
		line = append(line, mapfeatures.Project(getNodePosition(id)))
	}
	return line
}

// parseTags reads "key=value,key=value".
func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.SplitSeq(text, ",") {
		if key, value, isPair := strings.Cut(pair, "="); isPair {
			tags = append(tags, osm.Tag{Key: key, Value: value})
		}
	}
	return tags
}

func newWay(id osm.WayID, tags string, nodeIDs ...osm.NodeID) *osm.Way {
	way := &osm.Way{ID: id, Tags: parseTags(tags)}
	for _, nodeID := range nodeIDs {
		way.Nodes = append(way.Nodes, osm.WayNode{ID: nodeID})
	}
	return way
}

func newRelation(tags string, outerIDs, innerIDs []int64) *osm.Relation {
	relation := &osm.Relation{ID: 1, Tags: parseTags(tags)}
	for _, id := range outerIDs {
		relation.Members = append(relation.Members, osm.Member{Type: osm.TypeWay, Ref: id, Role: "outer"})
	}
	for _, id := range innerIDs {
		relation.Members = append(relation.Members, osm.Member{Type: osm.TypeWay, Ref: id, Role: "inner"})
	}
	return relation
}

func selectFeatures(objects ...osm.Object) []mapfeatures.Feature {
	var builder osmdata.Builder
	for id := osm.NodeID(1); id < 100; id++ {
		builder.Add(&osm.Node{ID: id, Lon: getNodePosition(id).Lon(), Lat: getNodePosition(id).Lat()})
	}
	for _, object := range objects {
		builder.Add(object)
	}
	return slices.Collect(mapfeatures.SelectFeatures(builder.Build()))
}

func TestTagsDetermineTheClassOfAClosedWay(t *testing.T) {
	for tags, expectedClass := range map[string]mapfeatures.Class{
		"natural=water":                         mapfeatures.ClassWater,
		"leisure=park,landuse=forest":           mapfeatures.ClassWood,
		"amenity=parking,building=yes":          mapfeatures.ClassBuilding,
		"amenity=parking,building=no":           mapfeatures.ClassParking,
		"highway=residential":                   mapfeatures.ClassStreet,
		"highway=motorway_link":                 mapfeatures.ClassRamp,
		"boundary=administrative,admin_level=4": mapfeatures.ClassStateBorder,
	} {
		t.Run(tags, func(t *testing.T) {
			features := selectFeatures(newWay(1, tags, outerRing...))

			require.Len(t, features, 1)
			require.Equal(t, expectedClass, features[0].Class)
		})
	}
}

func TestClutterIsOmitted(t *testing.T) {
	for _, tags := range []string{
		"highway=footway,footway=sidewalk", "highway=proposed", "railway=rail,service=yard",
		"boundary=administrative,admin_level=8", "boundary=protected_area,protect_class=22",
	} {
		require.Empty(t, selectFeatures(newWay(1, tags, outerRing...)), tags)
	}
}

func TestAnOpenWayIsNotAnArea(t *testing.T) {
	require.Empty(t, selectFeatures(newWay(1, "natural=wood", 11, 18, 88, 81)))
}

func TestWaysOfOneRoadAreJoinedWhateverTheirDirection(t *testing.T) {
	const tags = "highway=primary,name=Mill Road,ref=US 1;PA 52"

	features := selectFeatures(newWay(1, tags, 12, 13), newWay(2, tags, 14, 13), newWay(3, tags, 11, 12))

	require.Equal(t, []mapfeatures.Feature{{
		Class: mapfeatures.ClassPrimaryRoad, Name: "Mill Road", RouteNumber: "US 1", Parts: orb.MultiLineString{projectNodes(11, 12, 13, 14)},
	}}, features)
}

func TestRoadsWithDifferentNamesStaySeparate(t *testing.T) {
	require.Len(t, selectFeatures(newWay(1, "highway=primary,name=A", 11, 12), newWay(2, "highway=primary,name=B", 12, 13)), 2)
}

func TestARoadContinuesStraightAtAFork(t *testing.T) {
	features := selectFeatures(newWay(1, "highway=primary", 11, 13), newWay(2, "highway=primary", 13, 21), newWay(3, "highway=primary", 13, 15))

	require.Equal(t, projectNodes(11, 13, 15), features[0].Parts[0])
}

func TestAWayIsSplitWhereTheExtractLacksANode(t *testing.T) {
	features := selectFeatures(newWay(1, "waterway=stream", 11, 12, absentNodeID, 17, 18))

	require.Len(t, features, 2)
	require.Equal(t, projectNodes(11, 12), features[0].Parts[0])
	require.Equal(t, projectNodes(17, 18), features[1].Parts[0])
}

func TestAMultipolygonIsAssembledFromItsMembers(t *testing.T) {
	features := selectFeatures(newWay(1, "", 11, 18, 88), newWay(2, "", 11, 81, 88), newWay(3, "", innerRing...),
		newRelation("type=multipolygon,natural=water", []int64{1, 2}, []int64{3}))

	require.Len(t, features, 1)
	require.Equal(t, orb.MultiLineString{projectNodes(outerRing...), projectNodes(innerRing...)}, features[0].Parts)
}

func TestAnUntaggedMultipolygonReplacesItsTaggedOuterWay(t *testing.T) {
	features := selectFeatures(newWay(1, "natural=wood", outerRing...), newWay(2, "", innerRing...),
		newRelation("type=multipolygon", []int64{1}, []int64{2}))

	require.Len(t, features, 1)
	require.Equal(t, mapfeatures.ClassWood, features[0].Class)
	require.Len(t, features[0].Parts, 2)
}

func TestTheIslandOfAnIncompleteLakeIsNotWater(t *testing.T) {
	features := selectFeatures(newWay(1, "", 11, 18, 88), newWay(3, "", innerRing...),
		newRelation("type=multipolygon,natural=water", []int64{1, 2}, []int64{3}))

	require.Empty(t, features)
}

func TestASettlementKeepsItsPopulation(t *testing.T) {
	features := selectFeatures(&osm.Node{ID: 200, Lon: -75, Lat: 40, Tags: osm.Tags{
		{Key: "place", Value: "town"}, {Key: "name", Value: "Media"}, {Key: "population", Value: "5,901"},
	}})

	require.Len(t, features, 1)
	require.Equal(t, mapfeatures.ClassTown, features[0].Class)
	require.Equal(t, 5901, features[0].Population)
}
