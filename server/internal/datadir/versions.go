package datadir

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
)

// pointerFileName is a file rather than a symbolic link, so that it works on every platform.
const pointerFileName = "current"

// ErrNoCurrentVersion means that no version has been made current yet.
var ErrNoCurrentVersion = errors.New("no current version")

// Versions is the path of a directory of immutable subdirectories, one of which is current.
type Versions string

// Path is the directory of the version with the given id.
func (v Versions) Path(id string) string {
	return filepath.Join(string(v), id)
}

// ReadCurrentID returns the id of the current version, or ErrNoCurrentVersion.
func (v Versions) ReadCurrentID() (string, error) {
	content, err := os.ReadFile(filepath.Join(string(v), pointerFileName))
	if errors.Is(err, fs.ErrNotExist) {
		return "", fmt.Errorf("%s: %w", v, ErrNoCurrentVersion)
	}
	if err != nil {
		return "", fmt.Errorf("read current version: %w", err)
	}
	return strings.TrimSpace(string(content)), nil
}

// SetCurrentID atomically makes the version with the given id current.
func (v Versions) SetCurrentID(id string) error {
	return WriteFileAtomically(filepath.Join(string(v), pointerFileName), []byte(id+"\n"))
}
