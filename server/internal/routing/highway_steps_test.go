package routing_test

import "testing"

// drawInterchange returns a motorway with one exit and one entrance. The two-way road p-q-r-s, and
// the roads at each end, make every road reachable.
func drawInterchange(exitTags, exitNodeTags string) drawnMap {
	return drawnMap{
		Drawing: `
		a-1-b---------c-2-d
		|       e g       |
		|                 |
		p-3-----q-r-----4-s`,
		Ways: ways{
			"abcd": "highway=motorway, ref=I 95",
			"beq":  "highway=motorway_link, oneway=yes, " + exitTags,
			"rgc":  "highway=motorway_link, oneway=yes",
			"pqrs": "highway=primary, name=Main Street",
			"pa":   "highway=living_street, oneway=yes, maxspeed=1",
			"ds":   "highway=living_street, oneway=yes, maxspeed=1",
		},
		Nodes: nodes{'b': exitNodeTags},
	}
}

func TestPassingAnExitAndAnEntranceIsNotAStep(t *testing.T) {
	requireManeuvers(t, drawInterchange("", ""), '1', '2')
}

func TestAnExitHasItsNumberSideAndSign(t *testing.T) {
	const sign = "destination:ref=US 202 North, destination=Wilmington;West Chester"
	for _, m := range []drawnMap{
		drawInterchange(sign+", junction:ref=8B", ""),
		drawInterchange(sign, "highway=motorway_junction, ref=8B"),
	} {
		requireManeuvers(t, m, '1', '3',
			"exit_right: Take exit 8B on the right toward US 202 North, Wilmington, West Chester",
			"right: At the end of the road, turn right onto Main Street")
	}
}

func TestAnExitWithoutASignNamesTheRoadThatItLeadsTo(t *testing.T) {
	requireManeuvers(t, drawInterchange("", ""), '1', '4',
		"exit_right: Take the exit on the right toward Main Street",
		"left: At the end of the road, turn left onto Main Street")
}

func TestAnEntranceIsARampAndThenAMerge(t *testing.T) {
	requireManeuvers(t, drawInterchange("", ""), '3', '2',
		"ramp_left: Turn left onto the ramp toward I-95",
		"merge: Merge left onto I-95")
}

func TestAnExitCanBeOnTheLeft(t *testing.T) {
	m := drawnMap{
		Drawing: `
		p---------f
		|       e |
		a-1-b-----c`,
		Ways: ways{"abc": "highway=motorway", "bef": "highway=motorway_link, oneway=yes", "cfpa": "maxspeed=1"},
	}

	requireManeuvers(t, m, '1', 'e', "exit_left: Take the exit on the left")
}

func TestAMotorwayForkFollowsItsSign(t *testing.T) {
	m := drawnMap{
		Drawing: `
		p-----------------q
		|           l-2---m
		a-1-b             |
		            r-3---s`,
		Ways: ways{
			"ab":    "highway=motorway, ref=I 95;I 295",
			"blm":   "highway=motorway, ref=I 95",
			"brs":   "highway=motorway, ref=I 295, destination=New Jersey",
			"smqpa": "maxspeed=1",
		},
	}

	requireManeuvers(t, m, '1', '2', "fork_left: Keep left to stay on I-95")
	requireManeuvers(t, m, '1', '3', "fork_right: Keep right toward New Jersey")
}

func TestASlipLaneIsOneTurnOntoTheTargetStreet(t *testing.T) {
	m := drawnMap{
		Drawing: `
		a---b----x---c
		       d |
		         |
		        e|
		         f
		         |
		         g`,
		CellMeters: 15,
		Ways: ways{
			"abxc": "highway=primary, name=Main Street",
			"xfg":  "highway=primary, name=Oak Lane",
			"bdef": "highway=primary_link, oneway=yes, maxspeed=80",
		},
	}

	requireManeuvers(t, m, 'a', 'g', "right: Turn right onto Oak Lane")
}

func TestAJughandleIsARampOnTheRightAndThenALeftTurn(t *testing.T) {
	m := drawnMap{
		Drawing: `
		         n
		a---b----x---c
		      d--e
		         s`,
		CellMeters: 30,
		Ways: ways{
			"abx": "highway=primary, name=Main Street", "xc": "highway=primary, name=Main Street",
			"xn": "name=Oak Lane", "xes": "name=Oak Lane", "bde": "highway=primary_link, oneway=yes",
		},
		Restrictions: []string{"restriction=no_left_turn, from=abx, via=x, to=xn"},
	}

	requireManeuvers(t, m, 'a', 'n',
		"ramp_right: Take the ramp on the right toward Oak Lane",
		"left: At the end of the road, turn left onto Oak Lane")
}

func drawRoundabout(radiusMeters float64, tags string) drawnMap {
	return drawnMap{
		Drawing: `
		    N
		    |
		    n
		   / \
		W-w   e-E
		   \ /
		    s
		    |
		    S`,
		CellMeters: radiusMeters / 2,
		Ways: ways{
			"senws": "junction=roundabout, " + tags,
			"Ss":    "name=Main Street", "nN": "name=Main Street", "eE": "name=Elm Road", "wW": "name=Oak Lane",
		},
	}
}

func TestARoundaboutHasAnEntryWithTheExitOrdinalAndAnExit(t *testing.T) {
	m := drawRoundabout(30, "")

	requireManeuvers(t, m, 'S', 'E',
		"roundabout: At the roundabout, take the 1st exit onto Elm Road", "slight_right: Exit the roundabout onto Elm Road")
	requireManeuvers(t, m, 'S', 'W',
		"roundabout: At the roundabout, take the 3rd exit onto Oak Lane", "slight_right: Exit the roundabout onto Oak Lane")
}

func TestARoadThatOnlyEntersARoundaboutIsNotCountedAsAnExit(t *testing.T) {
	m := drawRoundabout(30, "")
	m.Ways["eE"] = "oneway=-1"

	requireManeuvers(t, m, 'S', 'W',
		"roundabout: At the roundabout, take the 2nd exit onto Oak Lane", "slight_right: Exit the roundabout onto Oak Lane")
}

func TestALargeRoundaboutWithItsOwnNameIsNamed(t *testing.T) {
	requireManeuvers(t, drawRoundabout(30, "name=Logan Circle"), 'S', 'E',
		"roundabout: At Logan Circle, take the 1st exit onto Elm Road", "slight_right: Exit the roundabout onto Elm Road")
}

func TestASmallRoundaboutIsOneTurn(t *testing.T) {
	m := drawRoundabout(10, "")

	requireManeuvers(t, m, 'S', 'W', "roundabout: At the roundabout, turn left onto Oak Lane")
	requireManeuvers(t, m, 'S', 'N', "roundabout: At the roundabout, continue straight to stay on Main Street")
}

func TestARouteMayEndOnARoundabout(t *testing.T) {
	requireManeuvers(t, drawRoundabout(30, ""), 'S', 'n', "roundabout: Enter the roundabout")
}
