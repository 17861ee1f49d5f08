package api

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"sassafras/internal/contract"
	"sassafras/internal/events"
)

// GetEvents encodes and compresses each version of the event list once.
func (s *Server) GetEvents(ctx context.Context, _ GetEventsRequestObject) (GetEventsResponseObject, error) {
	list, err := s.options.EventList.GetList(ctx)
	if err != nil {
		return nil, err
	}
	encoded := s.encodedEvents.Load()
	if encoded == nil || encoded.source != list {
		if encoded, err = encodeEventList(list); err != nil {
			return nil, err
		}
		s.encodedEvents.Store(encoded)
	}
	return encoded, nil
}

// encodedEventList is a GetEventsResponseObject that many requests share.
type encodedEventList struct {
	source      *events.List
	etag        string
	body        []byte
	getGzipBody func() []byte
}

func encodeEventList(list *events.List) (*encodedEventList, error) {
	body, err := json.Marshal(contract.EventList{Events: list.Events})
	if err != nil {
		return nil, fmt.Errorf("encode events: %w", err)
	}
	hash := sha256.Sum256(body)
	return &encodedEventList{
		source:      list,
		etag:        fmt.Sprintf(`W/"%x"`, hash[:16]),
		body:        body,
		getGzipBody: sync.OnceValue(func() []byte { return fasthttp.AppendGzipBytes(nil, body) }),
	}, nil
}

func (e *encodedEventList) VisitGetEventsResponse(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, cacheRevalidate)
	c.Set(fiber.HeaderETag, e.etag)
	c.Vary(fiber.HeaderAcceptEncoding)
	if c.Get(fiber.HeaderIfNoneMatch) != "" && c.Fresh() {
		c.Status(fiber.StatusNotModified)
		return nil
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	if c.Get(fiber.HeaderAcceptEncoding) == "" || c.AcceptsEncodings("gzip") == "" {
		return c.Send(e.body)
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	return c.Send(e.getGzipBody())
}
