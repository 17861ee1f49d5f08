package api

import (
	"context"

	"github.com/gofiber/fiber/v3"
)

// pendingOperations answers 503 for each operation that Server does not define itself.
type pendingOperations struct{}

func (pendingOperations) GetRoute(context.Context, GetRouteRequestObject) (GetRouteResponseObject, error) {
	return nil, fiber.ErrServiceUnavailable
}

func (pendingOperations) GetWeather(context.Context, GetWeatherRequestObject) (GetWeatherResponseObject, error) {
	return nil, fiber.ErrServiceUnavailable
}
