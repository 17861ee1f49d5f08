package api

import (
	"errors"
	"strings"
	"sync/atomic"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/etag"
	"github.com/gofiber/fiber/v3/middleware/static"

	"sassafras/internal/datadir"
)

const (
	cacheImmutable  = "public, max-age=31536000, immutable"
	cacheRevalidate = "no-cache"
	// Region tiles keep their URLs when a new map is imported.
	cacheOneDay = "public, max-age=86400"
)

func (s *Server) registerStaticRoutes() {
	directory := s.options.Directory
	compressJSON := compress.New(compress.Config{
		Next: func(c fiber.Ctx) bool { return !strings.HasSuffix(c.Path(), ".json") },
	})
	serveFeed := serveCurrentVersion(directory.Releases(), datadir.FeedPath, cacheRevalidate)
	serveRegionTiles := serveCurrentVersion(directory.Maps(), datadir.RegionTilesPath, cacheOneDay)

	s.app.Get("/feed/*", compressJSON, etag.New(etag.Config{Weak: true}), ignoreModificationTime, serveFeed)
	s.app.Get("/files/*", compressJSON, serveDirectory(directory.FilesPath(), cacheImmutable))
	s.app.Get("/tiles/preserves/*", serveDirectory(directory.PreserveTilesPath(), cacheImmutable))
	s.app.Get("/tiles/region/*", func(c fiber.Ctx) error {
		err := serveRegionTiles(c)
		if errors.Is(err, datadir.ErrNoCurrentVersion) {
			return fiber.ErrNotFound
		}
		return err
	})
}

func serveDirectory(path, cacheControl string) fiber.Handler {
	serveFile := static.New(path, static.Config{
		ByteRange: true,
		// Cached handles would keep thousands of tiles open, and would outlive pruned files.
		CacheDuration:   -1,
		NotFoundHandler: func(fiber.Ctx) error { return fiber.ErrNotFound },
		ModifyResponse: func(c fiber.Ctx) error {
			if c.Response().StatusCode() < fiber.StatusBadRequest {
				c.Set(fiber.HeaderCacheControl, cacheControl)
			}
			return nil
		},
	})
	return func(c fiber.Ctx) error {
		// The file server resets the response for a 304 or a 404, which drops the CORS headers.
		headers := c.GetRespHeaders()
		delete(headers, fiber.HeaderContentType)
		err := serveFile(c)
		for name, values := range headers {
			c.Set(name, strings.Join(values, ", "))
		}
		return err
	}
}

// serveCurrentVersion reads the pointer on every request. So all replicas switch at the same
// instant, and a client never gets an older release after a newer one.
func serveCurrentVersion(versions datadir.Versions, getRoot func(versionPath string) string, cacheControl string) fiber.Handler {
	type versionHandler struct {
		id    string
		serve fiber.Handler
	}
	var latest atomic.Pointer[versionHandler]
	return func(c fiber.Ctx) error {
		id, err := versions.ReadCurrentID()
		if err != nil {
			return err
		}
		handler := latest.Load()
		if handler == nil || handler.id != id {
			handler = &versionHandler{id: id, serve: serveDirectory(getRoot(versions.Path(id)), cacheControl)}
			latest.Store(handler)
		}
		return handler.serve(c)
	}
}

// ignoreModificationTime leaves the ETag as the only validator. Last-Modified cannot tell apart two
// releases of the same second, and goes backwards when a backup is restored.
func ignoreModificationTime(c fiber.Ctx) error {
	c.Request().Header.Del(fiber.HeaderIfModifiedSince)
	err := c.Next()
	c.Response().Header.Del(fiber.HeaderLastModified)
	return err
}
