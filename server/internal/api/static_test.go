package api

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

func (e *testEnvironment) writeFile(path, content string) {
	require.NoError(e.t, datadir.WriteFileAtomically(filepath.Join(string(e.directory), path), []byte(content)))
}

func (e *testEnvironment) publishRelease(id, index string) {
	e.writeFile("releases/"+id+"/feed/index.json", index)
	require.NoError(e.t, e.directory.Releases().SetCurrentID(id))
}

func TestFeedIsUnavailableBeforeTheFirstRelease(t *testing.T) {
	server := createEnvironmentWithoutPostgres(t).startServer()

	requireError(t, server.Get(t, "/feed/index.json"), http.StatusServiceUnavailable, contract.ErrorCodeUnavailable)
}

func TestFeedSwitchesReleaseOnTheNextRequest(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	server := environment.startServer()
	environment.publishRelease("first", "1")
	conditional := server.WithHeader("If-None-Match", server.Get(t, "/feed/index.json").Header.Get("ETag"))
	assert.Equal(t, http.StatusNotModified, conditional.Get(t, "/feed/index.json").Status)

	environment.publishRelease("second", "2")

	reply := conditional.Get(t, "/feed/index.json")
	assert.Equal(t, "2", string(reply.Body))
	assert.Equal(t, "no-cache", reply.Header.Get("Cache-Control"))
}

func TestFeedIgnoresIfModifiedSince(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	environment.publishRelease("first", "1")
	tomorrow := time.Now().AddDate(0, 0, 1).UTC().Format(http.TimeFormat)

	reply := environment.startServer().WithHeader("If-Modified-Since", tomorrow).Get(t, "/feed/index.json")

	assert.Equal(t, http.StatusOK, reply.Status)
}

func TestOnlyJSONIsCompressed(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	content := strings.Repeat("a", 10_000)
	environment.publishRelease("first", content)
	environment.writeFile("files/a.json", content)
	environment.writeFile("files/a.zip", content)
	client := environment.startServer().WithHeader("Accept-Encoding", "gzip")

	for path, expected := range map[string]string{"/feed/index.json": "gzip", "/files/a.json": "gzip", "/files/a.zip": ""} {
		assert.Equal(t, expected, client.Get(t, path).Header.Get("Content-Encoding"), path)
	}
}

func TestHashedFilesAreImmutableAndMissingOnesAreNotCached(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	server := environment.startServer()
	for _, path := range []string{"/files/a.zip", "/tiles/preserves/a/12/1/2.png"} {
		missing := server.Get(t, path)
		requireError(t, missing, http.StatusNotFound, contract.ErrorCodeNotFound)
		assert.Equal(t, "no-store", missing.Header.Get("Cache-Control"))

		environment.writeFile(path, "content")

		found := server.Get(t, path)
		assert.Equal(t, "content", string(found.Body))
		assert.Contains(t, found.Header.Get("Cache-Control"), "immutable")
	}
}

func TestPackPartSupportsRanges(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	environment.writeFile("files/a.zip", "0123456789")

	reply := environment.startServer().WithHeader("Range", "bytes=7-").Get(t, "/files/a.zip")

	assert.Equal(t, http.StatusPartialContent, reply.Status)
	assert.Equal(t, "789", string(reply.Body))
}

func TestRegionTilesFollowTheCurrentMap(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	server := environment.startServer()
	requireError(t, server.Get(t, "/tiles/region/5/9/12.png"), http.StatusNotFound, contract.ErrorCodeNotFound)

	for _, id := range []string{"first", "second"} {
		environment.writeFile("maps/"+id+"/tiles/5/9/12.png", id)
		require.NoError(t, environment.directory.Maps().SetCurrentID(id))

		assert.Equal(t, id, string(server.Get(t, "/tiles/region/5/9/12.png").Body))
	}
}

func TestPathsOutsideTheServedDirectoriesAreNotFound(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	environment.publishRelease("first", "1")
	environment.writeFile("files/a.zip", "content")
	require.NoError(t, os.Symlink("../releases/current", filepath.Join(environment.directory.FilesPath(), "link")))
	server := environment.startServer()

	for _, path := range []string{"/files/../releases/current", "/files/%2e%2e/releases/current", "/files/link", "/files/", "/releases/current"} {
		assert.Equal(t, http.StatusNotFound, server.Get(t, path).Status, path)
	}
}
