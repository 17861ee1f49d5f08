// Package upload unpacks a content directory that was sent as a gzipped tar archive.
package upload

import (
	"archive/tar"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
)

const (
	// MaxUnpackedBytes is the limit on the sum of the archive's files.
	MaxUnpackedBytes = 5_000_000_000
	// MaxEntryCount is the limit on the archive's files and directories.
	MaxEntryCount = 50_000
	// maxPaddingBytes exceeds the zero blocks with which tar fills its last record.
	maxPaddingBytes = 1 << 20
)

// ErrTooLarge means that the archive exceeds MaxUnpackedBytes or MaxEntryCount.
var ErrTooLarge = fmt.Errorf("the upload is over the limit of %d GB or %d files; send only the content folder", MaxUnpackedBytes/1_000_000_000, MaxEntryCount)

// Extract unpacks source into the existing directory at path, and writes nothing outside it.
// It requires gzip, whose checksum tells an interrupted upload from a directory with fewer files.
func Extract(source io.Reader, path string) error {
	decompressed, err := gzip.NewReader(source)
	if err != nil {
		return describeReadError(err)
	}
	root, err := os.OpenRoot(path)
	if err != nil {
		return fmt.Errorf("open the upload directory: %w", err)
	}
	defer root.Close()

	archive := tar.NewReader(decompressed)
	remainingBytes := int64(MaxUnpackedBytes)
	for entryCount := 1; ; entryCount++ {
		header, err := archive.Next()
		if errors.Is(err, io.EOF) {
			return verifyChecksum(decompressed)
		}
		if err != nil {
			return describeReadError(err)
		}
		if header.Size > remainingBytes || entryCount > MaxEntryCount {
			return ErrTooLarge
		}
		remainingBytes -= max(header.Size, 0)
		if err := extractEntry(root, header, archive); err != nil {
			return fmt.Errorf("unpack %q: %w", header.Name, err)
		}
	}
}

func describeReadError(err error) error {
	return fmt.Errorf("the upload is cut short or was not made with tar -czf (%w); send it again, and on Windows use Command Prompt and not PowerShell", err)
}

// verifyChecksum reads to the end of the stream, where gzip compares its checksum.
func verifyChecksum(decompressed io.Reader) error {
	switch _, err := io.CopyN(io.Discard, decompressed, maxPaddingBytes); {
	case errors.Is(err, io.EOF):
		return nil
	case err == nil:
		return describeReadError(errors.New("data follows the archive"))
	default:
		return describeReadError(err)
	}
}

func extractEntry(root *os.Root, header *tar.Header, content io.Reader) error {
	name := filepath.Clean(header.Name)
	switch {
	case header.Typeflag == tar.TypeXGlobalHeader:
		return nil
	case !filepath.IsLocal(name):
		return errors.New("the path is outside the content folder")
	case header.Typeflag == tar.TypeDir:
		return root.MkdirAll(name, 0o700)
	case header.Typeflag != tar.TypeReg:
		return errors.New("this is a link or a special file; replace it with the file itself")
	}
	if err := root.MkdirAll(filepath.Dir(name), 0o700); err != nil {
		return err
	}
	file, err := root.OpenFile(name, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		err = describeReadError(err)
	}
	return errors.Join(err, file.Close())
}
