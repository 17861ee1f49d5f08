package content

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const bytesPerMegabyte = 1_000_000

// directory is one directory of the content tree. File names are matched without regard to case
// or Unicode form, so that content checked on Windows or macOS reads the same on a Linux server.
type directory struct {
	path string
	// label is the path within the content directory.
	label     string
	entries   []fs.DirEntry
	usedNames map[string]bool
	report    *Report
}

func openDirectory(directoryPath, label string, report *Report) (*directory, bool) {
	entries, err := os.ReadDir(directoryPath)
	if err != nil {
		location{report: report, file: directoryPath}.addError("the folder cannot be read (%v)", unwrapPathError(err))
		return nil, false
	}
	entries = slices.DeleteFunc(entries, func(entry fs.DirEntry) bool { return isIgnoredName(entry.Name()) })
	return &directory{path: directoryPath, label: label, entries: entries, usedNames: map[string]bool{}, report: report}, true
}

// isIgnoredName matches the files that operating systems and editors leave, and the publisher's own notes.
func isIgnoredName(name string) bool {
	name = strings.ToLower(name)
	return strings.HasPrefix(name, ".") || strings.HasPrefix(name, "~$") ||
		slices.Contains([]string{"readme", "readme.md", "readme.txt", "thumbs.db", "desktop.ini", "__macosx"}, name)
}

func unwrapPathError(err error) error {
	if pathError, isPathError := errors.AsType[*fs.PathError](err); isPathError {
		return pathError.Err
	}
	return err
}

func (d *directory) locate(name string) location {
	return location{report: d.report, file: path.Join(d.label, name)}
}

// findEntry returns the entry with the given name and marks it as used.
func (d *directory) findEntry(name string) (fs.DirEntry, bool) {
	index := slices.IndexFunc(d.entries, func(entry fs.DirEntry) bool { return entry.Name() == name })
	if index < 0 {
		index = slices.IndexFunc(d.entries, func(entry fs.DirEntry) bool {
			return strings.EqualFold(norm.NFC.String(entry.Name()), norm.NFC.String(name))
		})
	}
	if index < 0 {
		return nil, false
	}
	d.usedNames[d.entries[index].Name()] = true
	return d.entries[index], true
}

func (d *directory) listNames(isDirectory bool) []string {
	var names []string
	for _, entry := range d.entries {
		if entry.IsDir() == isDirectory {
			names = append(names, entry.Name())
		}
	}
	return names
}

func (d *directory) listSubdirectories() []string { return d.listNames(true) }

func (d *directory) listFiles() []string { return d.listNames(false) }

// openSubdirectory reports nothing when name is absent.
func (d *directory) openSubdirectory(name string) (*directory, bool) {
	entry, isPresent := d.findEntry(name)
	if !isPresent {
		return nil, false
	}
	if !entry.IsDir() {
		d.locate(entry.Name()).addError("this should be a folder, not a file or a link")
		return nil, false
	}
	return openDirectory(filepath.Join(d.path, entry.Name()), path.Join(d.label, entry.Name()), d.report)
}

// findFile reports nothing when name is absent.
func (d *directory) findFile(name string) (file, bool) {
	entry, isPresent := d.findEntry(name)
	if !isPresent {
		return file{}, false
	}
	return file{location: d.locate(entry.Name()), directoryPath: d.path, name: entry.Name()}, true
}

func (d *directory) requireFile(name string) (file, bool) {
	found, isPresent := d.findFile(name)
	if !isPresent {
		d.locate(name).addError("this file is required and was not found")
	}
	return found, isPresent
}

// resolveFile returns the file that f names, which is in d or below it.
func (d *directory) resolveFile(f field) (file, bool) {
	if !f.require() {
		return file{}, false
	}
	relativePath := path.Clean(strings.ReplaceAll(f.text, `\`, "/"))
	if !fs.ValidPath(relativePath) || strings.Contains(relativePath, ":") {
		f.reject("is outside the folder %s; copy the file into that folder and give only its name", d.label)
		return file{}, false
	}
	names := strings.Split(relativePath, "/")
	parent := d
	for _, name := range names[:len(names)-1] {
		child, isOpen := parent.openSubdirectory(name)
		if !isOpen {
			f.reject("was not found: %s has no folder %q", parent.label, name)
			return file{}, false
		}
		parent = child
	}
	found, isPresent := parent.findFile(names[len(names)-1])
	if !isPresent {
		f.reject("was not found in %s%s", parent.label, describeNearest(names[len(names)-1], parent.listFiles()))
	}
	return found, isPresent
}

// reportUnusedEntries warns of each entry that was never looked up, such as a map file that preserve.yaml omits.
func (d *directory) reportUnusedEntries() {
	for _, entry := range d.entries {
		if !d.usedNames[entry.Name()] {
			d.locate(entry.Name()).addWarning("this is not published, because nothing refers to it; check its name, or move it out of the content folder")
		}
	}
}

// file is a file of the content tree.
type file struct {
	location
	directoryPath, name string
}

// open refuses a link that leaves the file's directory, a special file, and a file over maxBytes.
func (f file) open(maxBytes int64) (*os.File, error) {
	root, err := os.OpenRoot(f.directoryPath)
	if err != nil {
		return nil, describeReadError(err)
	}
	defer root.Close()
	info, err := root.Stat(f.name)
	switch {
	case err != nil:
		return nil, describeReadError(err)
	case !info.Mode().IsRegular():
		return nil, errors.New("this should be an ordinary file, not a folder or a device")
	case info.Size() > maxBytes:
		return nil, fmt.Errorf("the file is %.1f MB, over the limit of %d MB for its kind; save a smaller one", float64(info.Size())/bytesPerMegabyte, maxBytes/bytesPerMegabyte)
	}
	opened, err := root.Open(f.name)
	if err != nil {
		return nil, describeReadError(err)
	}
	return opened, nil
}

func describeReadError(err error) error {
	return fmt.Errorf("the file cannot be read (%w); close any program that has it open, and replace a link with the file itself", unwrapPathError(err))
}

func (f file) readAll(maxBytes int64) ([]byte, error) {
	opened, err := f.open(maxBytes)
	if err != nil {
		return nil, err
	}
	defer opened.Close()
	content, err := io.ReadAll(io.LimitReader(opened, maxBytes))
	if err != nil {
		return nil, describeReadError(err)
	}
	return content, nil
}

// parseFile returns the result of parse on the content of source, and reports a failure of either step.
func parseFile[T any](source file, maxBytes int64, parse func([]byte) (T, error)) (T, bool) {
	var parsed T
	content, err := source.readAll(maxBytes)
	if err == nil {
		parsed, err = parse(content)
	}
	if err != nil {
		source.addError("%v", err)
	}
	return parsed, err == nil
}
