package api

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	fibermiddleware "github.com/oapi-codegen/fiber-v3-middleware"

	"sassafras/internal/auth"
)

// routesWithoutInput have nothing to validate. They also answer HEAD, which the validator refuses.
var routesWithoutInput = []string{"/feed/events.json", "/health"}

type (
	identityContextKey     struct{}
	authenticationErrorKey struct{}
)

// createValidator checks each request against openapi.yaml, including its security requirement.
func (s *Server) createValidator() (HandlerMiddlewareFunc, error) {
	specification, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI specification: %w", err)
	}
	router, err := gorillamux.NewRouter(specification)
	if err != nil {
		return nil, fmt.Errorf("route the OpenAPI specification: %w", err)
	}
	options := &fibermiddleware.Options{Options: openapi3filter.Options{AuthenticationFunc: s.authenticateRequest}}

	return func(c fiber.Ctx, next fiber.Handler) error {
		if slices.Contains(routesWithoutInput, c.Route().Path) {
			return next(c)
		}
		if c.Method() == fiber.MethodHead {
			return fiber.ErrMethodNotAllowed
		}
		if err := fibermiddleware.ValidateRequestFromContext(c, router, options); err != nil {
			if authenticationErr, ok := c.Locals(authenticationErrorKey{}).(error); ok {
				return authenticationErr
			}
			return fiber.ErrBadRequest
		}
		return next(c)
	}, nil
}

func (s *Server) authenticateRequest(validatorContext context.Context, _ *openapi3filter.AuthenticationInput) error {
	c := fibermiddleware.GetFiberContext(validatorContext)
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	identity, err := s.options.Auth.Authenticate(c.Context(), token)
	if err != nil {
		// The validator flattens errors to text, and an outage must not look like a revoked token.
		c.Locals(authenticationErrorKey{}, err)
		return err
	}
	c.SetContext(context.WithValue(c.Context(), identityContextKey{}, identity))
	return nil
}

// getIdentity returns the caller of an operation that requires a session token.
func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityContextKey{}).(auth.Identity)
}

// isSingleLine reports whether text has no control character. PostgreSQL cannot store NUL.
func isSingleLine(text string) bool {
	return !strings.ContainsFunc(text, unicode.IsControl)
}

// isPlainText reports whether text has no control character other than tabs and line breaks.
func isPlainText(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsControl(character) && !unicode.IsSpace(character)
	})
}
