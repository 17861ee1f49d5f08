package feed

import (
	"archive/zip"
	"bytes"
	"crypto/md5"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"os"
	"path"
	"path/filepath"

	"sassafras/internal/contract"
	"sassafras/internal/datadir"
)

var partExtensions = map[contract.PackPartKind]string{
	contract.PackPartKindBundle: ".json",
	contract.PackPartKindPhoto:  ".jpg",
	contract.PackPartKindTiles:  ".zip",
}

// partStore writes immutable files under the hash of their content.
type partStore struct {
	directory datadir.Directory
	// isReadOnly makes the store describe parts without writing them, for a dry run.
	isReadOnly bool
}

func hashBytes(content []byte) string {
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:])
}

func getFileName(part contract.PackPart) string {
	return path.Base(part.URL)
}

func (s partStore) getPath(part contract.PackPart) string {
	return filepath.Join(s.directory.FilesPath(), getFileName(part))
}

func (s partStore) hasPart(part contract.PackPart) bool {
	info, err := os.Stat(s.getPath(part))
	return err == nil && info.Size() == int64(part.Bytes)
}

func (s partStore) putPart(kind contract.PackPartKind, content []byte) (contract.PackPart, error) {
	hash, md5Digest := hashBytes(content), md5.Sum(content)
	part := contract.PackPart{
		Kind:  kind,
		URL:   "/files/" + hash + partExtensions[kind],
		Hash:  hash,
		Md5:   hex.EncodeToString(md5Digest[:]),
		Bytes: len(content),
	}
	if s.isReadOnly || s.hasPart(part) {
		return part, nil
	}
	return part, datadir.WriteFileAtomically(s.getPath(part), content)
}

// unpackTiles makes the tiles of a stored archive available one by one, for phones with no pack.
func (s partStore) unpackTiles(part contract.PackPart) error {
	treePath := filepath.Join(s.directory.PreserveTilesPath(), part.Hash)
	if _, err := os.Stat(treePath); s.isReadOnly || err == nil {
		return nil
	}
	content, err := os.ReadFile(s.getPath(part))
	if err != nil {
		return fmt.Errorf("read tile archive: %w", err)
	}
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return fmt.Errorf("open tile archive %s: %w", part.Hash, err)
	}
	// The publish lock makes the fixed temporary name safe; a killed publish may have left it.
	temporaryPath := filepath.Join(s.directory.PreserveTilesPath(), datadir.TemporaryPrefix+part.Hash)
	if err := errors.Join(os.RemoveAll(temporaryPath), os.CopyFS(temporaryPath, archive)); err != nil {
		return fmt.Errorf("unpack tile archive %s: %w", part.Hash, err)
	}
	if err := os.Rename(temporaryPath, treePath); err != nil {
		return fmt.Errorf("unpack tile archive %s: %w", part.Hash, err)
	}
	return nil
}
