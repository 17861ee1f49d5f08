// Package routing builds the road graph and answers requests for driving directions.
package routing

import (
	"context"
	"fmt"

	"sassafras/internal/osmdata"
	"sassafras/internal/routing/graphbuild"
)

// Statistics describes a built road graph.
type Statistics struct {
	JunctionCount int
	// SegmentCount counts the stretches of road between junctions.
	SegmentCount            int
	AppliedRestrictionCount int
	// SkippedRestrictionCount counts turn restrictions whose members are absent, closed or disconnected.
	SkippedRestrictionCount int
}

// BuildGraph writes the road graph of extract to outputPath. It does not modify extract.
func BuildGraph(ctx context.Context, extract *osmdata.Extract, outputPath string) (Statistics, error) {
	result, err := graphbuild.Build(ctx, extract)
	if err != nil {
		return Statistics{}, fmt.Errorf("build road graph: %w", err)
	}
	if err := result.Graph.WriteFile(outputPath); err != nil {
		return Statistics{}, err
	}
	return Statistics{
		JunctionCount:           len(result.Graph.Junctions) - 1,
		SegmentCount:            len(result.Graph.Segments),
		AppliedRestrictionCount: result.AppliedRestrictionCount,
		SkippedRestrictionCount: result.SkippedRestrictionCount,
	}, nil
}
