package routing_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/datadir"
	"sassafras/internal/routing"
)

// drawCrossing returns a crossing at x whose four arms are also joined by a ring.
func drawCrossing(restrictions ...string) drawnMap {
	return drawnMap{
		Drawing: `
		  p---n---q
		  |   |   |
		  |   |   |
		W-w---x---e-E
		  |   |   |
		  |   |   |
		  o---s---r`,
		Ways:         ways{"wx": "", "xe": "", "nx": "", "xs": "", "wpnqersow": "highway=service", "Ww": "", "eE": ""},
		Restrictions: restrictions,
	}
}

func TestNoRestrictionForbidsOnlyItsSequence(t *testing.T) {
	m := drawCrossing("restriction=no_left_turn, from=wx, via=x, to=nx")

	require.Equal(t, "Wwpn", traceRoute(t, m, 'W', 'n'))
	require.Equal(t, "Wwxs", traceRoute(t, m, 'W', 's'))
	require.Equal(t, "nxwW", traceRoute(t, m, 'n', 'W'))
}

func TestOnlyRestrictionForbidsEveryAlternative(t *testing.T) {
	m := drawCrossing("restriction=only_straight_on, from=wx, via=x, to=xe")

	require.Equal(t, "WwxeE", traceRoute(t, m, 'W', 'E'))
	require.Equal(t, "Wwpn", traceRoute(t, m, 'W', 'n'))
	require.Equal(t, "Wwos", traceRoute(t, m, 'W', 's'))
}

func TestNoEntryAppliesToEachFromMember(t *testing.T) {
	m := drawCrossing("restriction=no_entry, from=wx, from=xe, via=x, to=nx")

	require.Equal(t, "Wwpn", traceRoute(t, m, 'W', 'n'))
	require.Equal(t, "Eeqn", traceRoute(t, m, 'E', 'n'))
}

func TestNoExitAppliesToEachToMember(t *testing.T) {
	m := drawCrossing("restriction=no_exit, from=wx, via=x, to=nx, to=xs")

	require.Equal(t, "Wwpn", traceRoute(t, m, 'W', 'n'))
	require.Equal(t, "Wwos", traceRoute(t, m, 'W', 's'))
}

func TestRestrictionsThatApplyToCars(t *testing.T) {
	for _, tags := range []string{
		"restriction:motorcar=no_left_turn", "restriction:motor_vehicle=no_left_turn", "restriction:vehicle=no_left_turn",
		"restriction=no_left_turn, except=psv;bicycle",
	} {
		require.Equal(t, "Wwpn", traceRoute(t, drawCrossing(tags+", from=wx, via=x, to=nx"), 'W', 'n'), tags)
	}
}

func TestRestrictionsThatDoNotApplyToCars(t *testing.T) {
	for _, tags := range []string{
		"restriction:hgv=no_left_turn", "restriction=no_left_turn, except=psv; motorcar",
		"restriction:conditional=no_left_turn @ (00:00-24:00)", "restriction=no_left_turn_on_red", "restriction=give_way",
	} {
		require.Equal(t, "Wwxn", traceRoute(t, drawCrossing(tags+", from=wx, via=x, to=nx"), 'W', 'n'), tags)
	}
}

func TestARestrictionWithDisconnectedOrAbsentMembersIsSkipped(t *testing.T) {
	for _, members := range []string{"from=wx, to=xe", "from=wx, via=e, to=xe", "from=wx, via=x, to=eE", "from=wx, via=x, to=absent"} {
		m := drawCrossing("restriction=only_straight_on, " + members)
		statistics, err := routing.BuildGraph(t.Context(), m.BuildExtract(), datadir.RoadGraphPath(t.TempDir()))

		require.NoError(t, err)
		require.Equal(t, 1, statistics.SkippedRestrictionCount, members)
		require.Equal(t, "Wwxn", traceRoute(t, m, 'W', 'n'), members)
	}
}

// drawAvenue returns an avenue from a to f with side streets, and a slow bypass to the north.
func drawAvenue(restrictions ...string) drawnMap {
	return drawnMap{
		Drawing: `
		  p--q--r--s
		  |     |  |
		  |     |  |
		a-b--c-1d--e-f
		  |  |  |
		  g  h  i`,
		Ways: ways{
			"ab": "", "bc": "", "cd": "", "de": "", "ef": "", "gb": "", "hc": "", "di": "", "dr": "",
			"bpqrse": "highway=living_street",
		},
		Restrictions: restrictions,
	}
}

func TestAViaWayRestrictionMatchesOnlyItsCompleteSequence(t *testing.T) {
	m := drawAvenue("restriction=no_left_turn, from=bc, via=cd, to=dr")

	require.NotContains(t, traceRoute(t, m, 'a', 'r'), "bcdr")
	require.Equal(t, "hcdr", traceRoute(t, m, 'h', 'r'))
	require.Equal(t, "abcdef", traceRoute(t, m, 'a', 'f'))
}

func TestARestrictionCanHaveSeveralViaWays(t *testing.T) {
	m := drawAvenue("restriction=no_left_turn, from=ab, via=bc, via=cd, to=dr")

	require.NotContains(t, traceRoute(t, m, 'a', 'r'), "abcdr")
	require.Equal(t, "gbcdr", traceRoute(t, m, 'g', 'r'))
}

func TestAViaWayMayBeDrawnAgainstTheDirectionOfTravel(t *testing.T) {
	m := drawAvenue("restriction=no_left_turn, from=de, via=cd, to=hc")

	require.NotContains(t, traceRoute(t, m, 'f', 'h'), "edch")
	require.Equal(t, "idch", traceRoute(t, m, 'i', 'h'))
}

func TestOnlyRestrictionWithAViaWayForbidsTheAlternativesAtItsEnd(t *testing.T) {
	m := drawAvenue("restriction=only_straight_on, from=bc, via=cd, to=de")

	require.Equal(t, "abcdef", traceRoute(t, m, 'a', 'f'))
	require.NotContains(t, traceRoute(t, m, 'a', 'i'), "bcdi")
	require.Equal(t, "hcdi", traceRoute(t, m, 'h', 'i'))
}

func TestOverlappingRestrictionsAllApply(t *testing.T) {
	m := drawAvenue(
		"restriction=no_straight_on, from=ab, via=bc, via=cd, to=de",
		"restriction=no_left_turn, from=bc, via=cd, to=dr",
		"restriction=no_right_turn, from=cd, via=d, to=di",
	)

	require.NotContains(t, traceRoute(t, m, 'a', 'f'), "abcde")
	require.NotContains(t, traceRoute(t, m, 'a', 'r'), "bcdr")
	require.NotContains(t, traceRoute(t, m, 'a', 'i'), "cdi")
	require.Equal(t, "gbcdef", traceRoute(t, m, 'g', 'f'))
}

func TestARouteMayEndOnAViaWay(t *testing.T) {
	m := drawAvenue("restriction=no_left_turn, from=bc, via=cd, to=dr")

	require.Equal(t, findRoute(t, drawAvenue(), 'a', '1'), findRoute(t, m, 'a', '1'))
}

func TestARouteThatStartsOnAViaWayIsNotRestricted(t *testing.T) {
	m := drawAvenue("restriction=no_left_turn, from=bc, via=cd, to=dr")

	require.Equal(t, "1dr", traceRoute(t, m, '1', 'r'))
}

func TestAViaWayRestrictionAddsNoStepOrTimeToOtherRoutes(t *testing.T) {
	m := drawAvenue("restriction=no_left_turn, from=ab, via=bc, via=cd, to=dr")

	require.Equal(t, findRoute(t, drawAvenue(), 'a', 'f'), findRoute(t, m, 'a', 'f'))
}
