// Package starter writes a commented, valid content directory for a publisher to edit.
package starter

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"slices"
	"strings"
)

//go:embed template
var templateFiles embed.FS

// Write creates the starter content at path, which must be absent or hold only hidden entries.
func Write(path string) error {
	entries, err := os.ReadDir(path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("read %s: %w", path, err)
	}
	if slices.ContainsFunc(entries, func(entry fs.DirEntry) bool { return !strings.HasPrefix(entry.Name(), ".") }) {
		return fmt.Errorf("%s is not empty; choose a new folder, so that nothing is overwritten", path)
	}
	template, err := fs.Sub(templateFiles, "template")
	if err != nil {
		return fmt.Errorf("open the starter template: %w", err)
	}
	if err := os.CopyFS(path, template); err != nil {
		return fmt.Errorf("write starter content to %s: %w", path, err)
	}
	return nil
}
