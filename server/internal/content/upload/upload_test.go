package upload_test

import (
	"archive/tar"
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sassafras/internal/content/contenttest"
	"sassafras/internal/content/upload"
)

// encodeHeader returns an archive that ends after the header of its only entry.
func encodeHeader(t *testing.T, header tar.Header) *bytes.Buffer {
	var archive bytes.Buffer
	compressor := gzip.NewWriter(&archive)
	require.NoError(t, tar.NewWriter(compressor).WriteHeader(&header))
	require.NoError(t, compressor.Close())
	return &archive
}

func TestExtractRestoresTheDirectory(t *testing.T) {
	source, path := contenttest.NewDirectory(t), t.TempDir()

	require.NoError(t, upload.Extract(bytes.NewReader(source.EncodeArchive()), path))

	content, err := os.ReadFile(filepath.Join(path, contenttest.SettingsPath))
	require.NoError(t, err)
	require.Equal(t, source.Read(contenttest.SettingsPath), string(content))
}

func TestAnInterruptedUploadIsRefusedWhereverItEnds(t *testing.T) {
	archive := contenttest.NewDirectory(t).EncodeArchive()

	for length := len(archive) - 1; length >= 0; length -= 7 {
		require.ErrorContains(t, upload.Extract(bytes.NewReader(archive[:length]), t.TempDir()), "cut short", "length %d", length)
	}
}

func TestUnsafeEntriesAreRefused(t *testing.T) {
	testCases := map[string]tar.Header{
		"outside the content folder": {Name: "../outside.txt"},
		"a link":                     {Name: "link", Typeflag: tar.TypeSymlink, Linkname: ".."},
		"over the limit":             {Name: "large", Size: upload.MaxUnpackedBytes + 1},
	}
	for expectedCause, header := range testCases {
		t.Run(expectedCause, func(t *testing.T) {
			parent := t.TempDir()
			path := filepath.Join(parent, "content")
			require.NoError(t, os.Mkdir(path, 0o755))

			err := upload.Extract(encodeHeader(t, header), path)

			require.ErrorContains(t, err, expectedCause)
			require.NoFileExists(t, filepath.Join(parent, "outside.txt"))
		})
	}
}
