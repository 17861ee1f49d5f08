package weather

import (
	"net/http"
	"regexp"
	"strconv"
	"sync"
	"time"
)

// maxCacheLifetime bounds how long Cache-Control can keep a response from being revalidated.
const maxCacheLifetime = time.Hour

var maxAgePattern = regexp.MustCompile(`\bmax-age=(\d+)`)

type cachedResponse struct {
	body         []byte
	lastModified string
	expiresAt    time.Time
}

// responseCache holds the last response for each path. The number of preserves bounds its size.
type responseCache struct {
	mutex  sync.Mutex
	byPath map[string]cachedResponse
}

// get returns the zero value, which is expired, when path has no response.
func (c *responseCache) get(path string) cachedResponse {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.byPath[path]
}

func (c *responseCache) put(path string, response cachedResponse) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.byPath == nil {
		c.byPath = map[string]cachedResponse{}
	}
	c.byPath[path] = response
}

func (c *responseCache) remove(path string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.byPath, path)
}

// getCacheLifetime returns the max-age of header's Cache-Control, or 0 when it has none.
func getCacheLifetime(header http.Header) time.Duration {
	match := maxAgePattern.FindStringSubmatch(header.Get("Cache-Control"))
	if match == nil {
		return 0
	}
	seconds, err := strconv.ParseInt(match[1], 10, 32)
	if err != nil {
		return 0
	}
	return min(time.Duration(seconds)*time.Second, maxCacheLifetime)
}
