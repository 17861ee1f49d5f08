package feed_test

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"sassafras/internal/content"
	"sassafras/internal/content/contenttest"
	"sassafras/internal/content/plane"
	"sassafras/internal/contract"
	"sassafras/internal/datadir"
	"sassafras/internal/feed"
	"sassafras/internal/servicetest"
)

const (
	photoPath  = contenttest.PreservePath + "photos/creek.jpg"
	closureCSV = contenttest.NoticesHeader + "mill-creek,Creek Trail,closure,Flooded,,\n"
)

// fakeBasemap gives each preserve tileCount copies of tile, and counts its renders.
type fakeBasemap struct {
	tile        []byte
	tileCount   int
	renderCount int
	// getElevation takes meters east and north of contenttest.Origin. When nil there is no elevation.
	getElevation func(east, north float64) (float64, bool)
}

func (m *fakeBasemap) ID() string { return fmt.Sprintf("%.20s", m.tile) }

func (m *fakeBasemap) RenderPreserveTiles(_ context.Context, _ orb.MultiPolygon, write func(maptile.Tile, []byte) error) error {
	m.renderCount++
	for index := range m.tileCount {
		if err := write(maptile.New(uint32(index), 2, 12), m.tile); err != nil {
			return err
		}
	}
	return nil
}

func (m *fakeBasemap) ReadOverviewTiles(_ context.Context, _ orb.Bound, write func(maptile.Tile, []byte) error) error {
	return write(maptile.New(9, 12, 5), []byte("overview"))
}

func (m *fakeBasemap) GetElevation(point orb.Point) (float64, bool) {
	if m.getElevation == nil {
		return 0, false
	}
	offset := plane.NewProjection(contenttest.Origin).ToMeters(point)
	return m.getElevation(offset[0], offset[1])
}

// fixture publishes one content directory, with one photo, to one data directory.
type fixture struct {
	t         testing.TB
	source    contenttest.Directory
	publisher feed.Publisher
	basemap   *fakeBasemap
	clock     *servicetest.Clock
}

func newFixture(t testing.TB) *fixture {
	f := &fixture{t: t, source: contenttest.NewDirectory(t), basemap: &fakeBasemap{tile: []byte("tile"), tileCount: 1}, clock: servicetest.NewClock()}
	f.publisher = feed.Publisher{Directory: datadir.Directory(t.TempDir()), Basemap: f.basemap, Now: f.clock.Now, Progress: io.Discard}
	f.source.Write(photoPath, contenttest.EncodeJPEG(t, 400, 8, 200))
	return f
}

func (f *fixture) readCatalog() content.Catalog {
	catalog, report := content.Read(f.source.Path)
	require.Zero(f.t, report.CountProblems(content.SeverityError), report.ListProblems())
	return catalog
}

func (f *fixture) tryPublish(dryRun bool) (feed.Changes, error) {
	return f.publisher.Publish(f.t.Context(), f.readCatalog(), dryRun)
}

func (f *fixture) publish() feed.Changes {
	changes, err := f.tryPublish(false)
	require.NoError(f.t, err)
	return changes
}

// publishSummary publishes with another summary, and leaves the source as it was.
func (f *fixture) publishSummary(summary string) feed.Changes {
	defer f.source.Write(contenttest.SettingsPath, f.source.Read(contenttest.SettingsPath))
	f.source.Replace(contenttest.SettingsPath, "Woods along a creek.", summary)
	return f.publish()
}

func (f *fixture) rollBack() feed.Changes {
	changes, err := f.publisher.Rollback(f.t.Context())
	require.NoError(f.t, err)
	return changes
}

func (f *fixture) getReleasePath() string {
	id, err := f.publisher.Directory.Releases().ReadCurrentID()
	require.NoError(f.t, err)
	return f.publisher.Directory.Releases().Path(id)
}

// getServedPath returns the file behind a /files or /tiles URL.
func (f *fixture) getServedPath(url string) string {
	return filepath.Join(string(f.publisher.Directory), url)
}

func (f *fixture) readFile(path string) []byte {
	fileContent, err := os.ReadFile(path)
	require.NoError(f.t, err)
	return fileContent
}

func readFeed[T any](f *fixture, name string) T {
	var document T
	require.NoError(f.t, json.Unmarshal(f.readFile(filepath.Join(datadir.FeedPath(f.getReleasePath()), name)), &document))
	return document
}

func (f *fixture) readBundle() contract.PreserveBundle {
	return readFeed[contract.PreserveBundle](f, "preserves/mill-creek.json")
}

func (f *fixture) readManifest() contract.PackManifest {
	return readFeed[contract.PackManifest](f, "packs/mill-creek.json")
}

func (f *fixture) listDataFiles() []string {
	var names []string
	require.NoError(f.t, fs.WalkDir(os.DirFS(string(f.publisher.Directory)), ".", func(name string, _ fs.DirEntry, err error) error {
		names = append(names, name)
		return err
	}))
	return names
}
