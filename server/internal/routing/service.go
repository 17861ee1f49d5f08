package routing

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"sync"
	"sync/atomic"
	"time"

	"github.com/paulmach/orb"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
	"sassafras/internal/osmdata"
	"sassafras/internal/routing/roadgraph"
)

// The reasons for which FindRoute has no route. No error contains a coordinate.
var (
	ErrMapNotImported           = errors.New("no road graph is loaded")
	ErrOriginOutsideRegion      = errors.New("origin is far from every road in the region")
	ErrDestinationOutsideRegion = errors.New("destination is far from every road in the region")
	ErrNoRoute                  = errors.New("no route connects origin and destination")
	ErrBusy                     = errors.New("route search did not finish within its timeout")
)

const (
	// maxConcurrentSearches bounds the processor time and the memory, 5 bytes for each edge, that
	// destinations without a stored tree can take.
	maxConcurrentSearches = 2
	// searchTimeout includes the wait for a slot, and is shorter than the app's request timeout.
	searchTimeout = 10 * time.Second
)

// Service finds driving routes. It is safe for concurrent use.
type Service struct {
	current     atomic.Pointer[network]
	loadMutex   sync.Mutex
	searchSlots chan struct{}
}

// network is an immutable snapshot of a graph and its stored trees.
type network struct {
	mapPath string
	graph   *roadgraph.Graph
	trees   map[roadgraph.Position]*tree
	// searches is a pool of *search for graph.
	searches *sync.Pool
}

// NewService returns a service that answers ErrMapNotImported until Load is called.
func NewService() *Service {
	return &Service{searchSlots: make(chan struct{}, maxConcurrentSearches)}
}

// Load switches to the map at mapPath, and stores a tree for each of parkingPoints that is near a
// road. It reuses the graph and the trees that have not changed. Requests are answered throughout:
// by the previous map until the graph is read, then by direct search until their tree is built.
// If the graph cannot be read, the previous map stays in use.
func (s *Service) Load(ctx context.Context, mapPath string, parkingPoints []orb.Point) error {
	s.loadMutex.Lock()
	defer s.loadMutex.Unlock()

	next, err := s.openNetwork(mapPath)
	if err != nil {
		return err
	}
	destinations := snapParkingPoints(next.graph, parkingPoints)
	maps.DeleteFunc(next.trees, func(destination roadgraph.Position, _ *tree) bool { return !destinations[destination] })
	s.publishNetwork(next)
	tuneGarbageCollector()

	search := next.searches.Get().(*search)
	defer next.searches.Put(search)
	for destination := range destinations {
		if next.trees[destination] != nil {
			continue
		}
		if next.trees[destination], err = search.buildTree(ctx, destination); err != nil {
			return fmt.Errorf("build route tree: %w", err)
		}
		s.publishNetwork(next)
	}
	return nil
}

// openNetwork returns a network for mapPath whose trees the caller may modify.
func (s *Service) openNetwork(mapPath string) (network, error) {
	if current := s.current.Load(); current != nil && current.mapPath == mapPath {
		next := *current
		next.trees = maps.Clone(current.trees)
		return next, nil
	}
	graph, err := roadgraph.ReadFile(datadir.RoadGraphPath(mapPath))
	if err != nil {
		return network{}, err
	}
	searches := &sync.Pool{New: func() any { return newSearch(graph) }}
	return network{mapPath: mapPath, graph: graph, trees: map[roadgraph.Position]*tree{}, searches: searches}, nil
}

func (s *Service) publishNetwork(next network) {
	next.trees = maps.Clone(next.trees)
	s.current.Store(&next)
}

// FindRoute returns the best driving route between two points with valid coordinates.
func (s *Service) FindRoute(ctx context.Context, from, to orb.Point) (contract.Route, error) {
	current := s.current.Load()
	if current == nil {
		return contract.Route{}, ErrMapNotImported
	}
	origin, destination, err := snapEndpoints(current.graph, osmdata.NewCoordinate(from), osmdata.NewCoordinate(to))
	if err != nil {
		return contract.Route{}, err
	}
	var path *roadgraph.Path
	if stored := current.trees[destination]; stored != nil {
		path, err = stored.readPath(origin)
	} else {
		path, err = s.searchPath(ctx, current, origin, destination)
	}
	if err != nil {
		return contract.Route{}, err
	}
	return describeRoute(current.graph, path, osmdata.NewCoordinate(to)), nil
}

func (s *Service) searchPath(ctx context.Context, current *network, origin, destination roadgraph.Position) (*roadgraph.Path, error) {
	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()

	select {
	case s.searchSlots <- struct{}{}:
		defer func() { <-s.searchSlots }()
	case <-ctx.Done():
		return nil, ErrBusy
	}
	search := current.searches.Get().(*search)
	defer current.searches.Put(search)

	path, err := search.findPath(ctx, origin, destination)
	if err != nil && ctx.Err() != nil {
		return nil, ErrBusy
	}
	return path, err
}
