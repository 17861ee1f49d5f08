package carprofile

import "github.com/paulmach/osm"

// Node describes driving through a node. Its zero value has no effect on a route.
type Node struct {
	IsBlocked bool
	// HasSignal is indexed by the direction in which the node is approached.
	HasSignal [2]bool
}

// EvaluateNode applies the profile to a node.
func EvaluateNode(tags osm.Tags) Node {
	node := Node{IsBlocked: isBlocked(tags)}
	if tags.Find("highway") == "traffic_signals" {
		direction := tags.Find("traffic_signals:direction")
		node.HasSignal = [2]bool{Forward: direction != "backward", Backward: direction != "forward"}
	}
	return node
}

func isBlocked(tags osm.Tags) bool {
	if access := findFirst(tags, accessKeys...); access != "" {
		return isClosedValue(access)
	}
	switch tags.Find("barrier") {
	case "", "no", "gate", "lift_gate", "toll_booth", "cattle_grid", "border_control", "sally_port",
		"entrance", "arch":
		return false
	case "bollard":
		return tags.Find("bollard") != "rising"
	case "kerb":
		return !isOneOf(tags.Find("kerb"), "lowered", "flush") && tags.Find("highway") != "crossing"
	case "height_restrictor":
		height, isValid := parseMeters(tags.Find("maxheight"))
		return isValid && height < vehicleHeightMeters
	}
	return true
}
