package api

import (
	"context"
	"math"
	"regexp"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/paulmach/orb"
)

// latLngPattern is stricter than strconv.ParseFloat, which also accepts NaN and hexadecimal.
var latLngPattern = regexp.MustCompile(`^ *([-+]?\d+(?:\.\d+)?(?:e-?\d+)?) *, *([-+]?\d+(?:\.\d+)?(?:e-?\d+)?) *$`)

// GetRoute returns driving directions. Its errors hold no coordinates, because errors are logged.
func (s *Server) GetRoute(ctx context.Context, request GetRouteRequestObject) (GetRouteResponseObject, error) {
	from, isFromValid := parseLatLng(request.Params.From)
	to, isToValid := parseLatLng(request.Params.To)
	if !isFromValid || !isToValid {
		return nil, fiber.ErrBadRequest
	}
	route, err := s.options.Router.FindRoute(ctx, from, to)
	if err != nil {
		return nil, err
	}
	return GetRoute200JSONResponse(route), nil
}

func parseLatLng(text string) (orb.Point, bool) {
	match := latLngPattern.FindStringSubmatch(text)
	if match == nil {
		return orb.Point{}, false
	}
	lat, latErr := strconv.ParseFloat(match[1], 64)
	lng, lngErr := strconv.ParseFloat(match[2], 64)
	return orb.Point{lng, lat}, latErr == nil && lngErr == nil && math.Abs(lat) <= 90 && math.Abs(lng) <= 180
}
