package content_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content"
	"sassafras/internal/content/contenttest"
	"sassafras/internal/content/starter"
	"sassafras/internal/contract"
)

// formatProblems returns the problems with any of severities, one on each line.
func formatProblems(report *content.Report, severities ...content.Severity) string {
	var lines []string
	for _, problem := range report.ListProblems() {
		for _, severity := range severities {
			if problem.Severity == severity {
				lines = append(lines, problem.String())
			}
		}
	}
	return strings.Join(lines, "\n")
}

// readCatalog requires content with no errors and no warnings.
func readCatalog(t require.TestingT, directory contenttest.Directory) content.Catalog {
	catalog, report := content.Read(directory.Path)
	require.Empty(t, formatProblems(report, content.SeverityError, content.SeverityWarning))
	return catalog
}

func readBundle(t require.TestingT, directory contenttest.Directory) contract.PreserveBundle {
	return readCatalog(t, directory).Preserves[0].Bundle
}

func readProblems(directory contenttest.Directory, severity content.Severity) string {
	_, report := content.Read(directory.Path)
	return formatProblems(report, severity)
}

// requireOneError also proves that one mistake does not cause a cascade of reports.
func requireOneError(t *testing.T, directory contenttest.Directory, expectedText string) {
	t.Helper()
	problems := readProblems(directory, content.SeverityError)
	require.Contains(t, problems, expectedText)
	require.NotContains(t, problems, "\n")
}

func TestStarterContentHasNoProblems(t *testing.T) {
	path := filepath.Join(t.TempDir(), "content")
	require.NoError(t, starter.Write(path))

	catalog, report := content.Read(path)

	require.Empty(t, report.ListProblems())
	require.Len(t, catalog.Preserves, 1)
}

func TestStarterContentNeverOverwritesADirectory(t *testing.T) {
	require.ErrorContains(t, starter.Write(contenttest.NewDirectory(t).Path), "is not empty")
}

func TestEveryProblemIsReportedAtOnceWithFileAndLine(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Replace("organization.yaml", "mission:", "mision:")
	directory.Replace(contenttest.SettingsPath, "state: PA", "state: Ohio")
	directory.Write("notices.csv", contenttest.NoticesHeader+"mill-creek,Creak Trail,,Flooded,,\n")

	require.Equal(t, `error: notices.csv, line 2: trail "Creak Trail" is not listed under trails in preserves/mill-creek/preserve.yaml; did you mean "Creek Trail"?
error: organization.yaml, line 2: "mision" is not a key of the file; did you mean "mission"?
error: preserves/mill-creek/preserve.yaml, line 3: state "Ohio" is not known; use one of: PA, NJ`, readProblems(directory, content.SeverityError))
}

func TestOnlySettingsAndABoundaryAreRequired(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Remove(contenttest.TrailsPath)
	directory.Write(contenttest.SettingsPath, "name: Mill Creek\nstate: PA\nparking: 40.1, -75.6\n")

	bundle := readBundle(t, directory)

	require.Equal(t, []contract.Trail{}, bundle.Trails)
	require.Equal(t, []contract.TrailSegment{}, bundle.Network)
}

func TestContentWithNoPreservesIsRefused(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Remove(contenttest.PreservePath)

	requireOneError(t, directory, "there are no preserves")
}

func TestADirectoryNameThatIsNoIDIsRefusedWithOneThatIs(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.AddPreserve("Fox Run")

	requireOneError(t, directory, `for example to "fox-run"`)
}

func TestAMisnamedFileIsFlagged(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Write("closures.csv", contenttest.NoticesHeader)

	require.Contains(t, readProblems(directory, content.SeverityWarning), "closures.csv: this is not published")
}

func TestFilesThatOperatingSystemsLeaveAreIgnored(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	for _, name := range []string{".DS_Store", "~$events.csv", "preserves/desktop.ini", contenttest.PreservePath + "photos/Thumbs.db"} {
		directory.Write(name, "\x00")
	}

	require.Empty(t, readCatalog(t, directory).Preserves[0].Photos)
}

func TestFileNamesMatchAsOnWindowsAndMacOS(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Write(contenttest.PreservePath+"GIS/Cafe\u0301.GeoJSON", directory.Read(contenttest.TrailsPath))
	directory.Remove(contenttest.TrailsPath)
	directory.Replace(contenttest.SettingsPath, "trails.geojson", `gis\café.geojson`)

	require.Len(t, readBundle(t, directory).Network, 4)
}

func TestAPathCannotLeaveItsDirectory(t *testing.T) {
	for _, path := range []string{"../../organization.yaml", `..\fox-run\trails.geojson`, "/trails.geojson", `C:\GIS\trails.geojson`} {
		t.Run(path, func(t *testing.T) {
			directory := contenttest.NewDirectory(t)
			directory.Replace(contenttest.SettingsPath, "trails.geojson", path)

			requireOneError(t, directory, "is outside the folder preserves/mill-creek")
		})
	}
}

func TestALinkCannotLeaveItsDirectory(t *testing.T) {
	directory, outside := contenttest.NewDirectory(t), contenttest.NewDirectory(t)
	directory.Remove(contenttest.TrailsPath)
	require.NoError(t, os.Symlink(filepath.Join(outside.Path, contenttest.TrailsPath), filepath.Join(directory.Path, contenttest.TrailsPath)))

	requireOneError(t, directory, "trails.geojson: the file cannot be read")
}

func TestAnOversizedFileIsRefusedUnread(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	require.NoError(t, os.Truncate(filepath.Join(directory.Path, contenttest.TrailsPath), 101_000_000))

	requireOneError(t, directory, "over the limit of 100 MB")
}

func TestListedPhotosPrecedeTheOthers(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	for _, name := range []string{"a.jpg", "b.JPG", "c.jpeg"} {
		directory.Write(contenttest.PreservePath+"photos/"+name, contenttest.EncodeJPEG(t, 8, 8, 0))
	}
	directory.Append(contenttest.SettingsPath, "photos: [{file: b.jpg, alt: A creek}]\n")

	photos := readCatalog(t, directory).Preserves[0].Photos

	require.Len(t, photos, 3)
	require.Equal(t, "A creek", photos[0].Alt)
	require.Equal(t, []string{"b.JPG", "a.jpg"}, []string{filepath.Base(photos[0].GetPath()), filepath.Base(photos[1].GetPath())})
}

func TestAPhotoInAnotherFormatIsRefused(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Write(contenttest.PreservePath+"photos/IMG_1.HEIC", "\x00\x00\x00\x18ftypheic")

	requireOneError(t, directory, "IMG_1.HEIC: this is not a JPEG")
}

func TestVerifyPhotosFindsATruncatedPhoto(t *testing.T) {
	directory := contenttest.NewDirectory(t)
	directory.Write(contenttest.PreservePath+"photos/a.jpg", contenttest.EncodeJPEG(t, 400, 400, 200)[:1000])
	catalog, report := content.Read(directory.Path)

	catalog.VerifyPhotos()

	require.Contains(t, formatProblems(report, content.SeverityError), "a.jpg: the picture is damaged")
}
