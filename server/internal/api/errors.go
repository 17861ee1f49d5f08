package api

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v3"

	"sassafras/internal/auth"
	"sassafras/internal/contract"
	"sassafras/internal/database"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/routing"
	"sassafras/internal/weather"
)

var (
	errInvalidDisplayName = errors.New("displayName is blank or has control characters")
	errControlCharacters  = errors.New("text has control characters")
)

// errorReply is the reply to a failed request. Its message is written for the app's users.
type errorReply struct {
	status  int
	code    contract.ErrorCode
	message string
}

var (
	replyInvalidRequest = errorReply{http.StatusBadRequest, contract.ErrorCodeInvalidRequest, "The request is not valid."}
	replyUnauthorized   = errorReply{http.StatusUnauthorized, contract.ErrorCodeUnauthorized, "Sign in to continue."}
	replyRateLimited    = errorReply{http.StatusTooManyRequests, contract.ErrorCodeRateLimited, "Too many tries. Wait a while, then try again."}
	replyUnavailable    = errorReply{http.StatusServiceUnavailable, contract.ErrorCodeUnavailable, "This is unavailable right now. Try again in a few minutes."}
	replyInternalError  = errorReply{http.StatusInternalServerError, contract.ErrorCodeInternalError, "Something went wrong on our side. Try again."}
)

// repliesByError is searched in order, with errors.Is.
var repliesByError = []struct {
	err   error
	reply errorReply
}{
	{errInvalidDisplayName, errorReply{http.StatusBadRequest, contract.ErrorCodeInvalidRequest, "Enter your name on one line."}},
	{errControlCharacters, errorReply{http.StatusBadRequest, contract.ErrorCodeInvalidRequest, "The text has characters that can't be saved."}},
	{datadir.ErrNoCurrentVersion, replyUnavailable},

	{auth.ErrInvalidEmail, errorReply{http.StatusBadRequest, contract.ErrorCodeInvalidRequest, "Enter a valid email address."}},
	{auth.ErrInvalidCode, errorReply{http.StatusBadRequest, contract.ErrorCodeInvalidCode, "That code is wrong or has expired. Check it, or send a new one."}},
	{auth.ErrCodeNotSent, errorReply{http.StatusBadGateway, contract.ErrorCodeMailFailed, "We couldn't send the email. Check the address and try again."}},
	{auth.ErrInvalidSession, replyUnauthorized},

	{events.ErrUserNotFound, replyUnauthorized},
	{events.ErrEventNotFound, errorReply{http.StatusNotFound, contract.ErrorCodeEventNotFound, "This event is no longer listed."}},
	{events.ErrDisplayNameRequired, errorReply{http.StatusConflict, contract.ErrorCodeDisplayNameRequired, "Add your name so that the organizer knows who is coming."}},
	{events.ErrEventCancelled, errorReply{http.StatusConflict, contract.ErrorCodeEventCancelled, "Event cancelled"}},
	{events.ErrEventStarted, errorReply{http.StatusConflict, contract.ErrorCodeEventStarted, "This event has already started."}},
	{events.ErrAlreadyRegistered, errorReply{http.StatusConflict, contract.ErrorCodeAlreadyRegistered, "You've already signed up for this event."}},
	{events.ErrRegistrationCancelled, errorReply{http.StatusConflict, contract.ErrorCodeRegistrationCancelled, "This sign-up was cancelled."}},

	{routing.ErrMapNotImported, errorReply{http.StatusServiceUnavailable, contract.ErrorCodeMapNotImported, "Directions aren't available yet."}},
	{routing.ErrOriginOutsideRegion, errorReply{http.StatusUnprocessableEntity, contract.ErrorCodeOutsideRegion, "You're outside the area that our directions cover."}},
	{routing.ErrDestinationOutsideRegion, errorReply{http.StatusUnprocessableEntity, contract.ErrorCodeOutsideRegion, "This destination is outside the area that our directions cover."}},
	{routing.ErrNoRoute, errorReply{http.StatusUnprocessableEntity, contract.ErrorCodeNoRoute, "We couldn't find a driving route."}},
	{routing.ErrBusy, replyUnavailable},

	{weather.ErrPreserveNotFound, errorReply{http.StatusNotFound, contract.ErrorCodePreserveNotFound, "This preserve is no longer listed."}},
	{weather.ErrUnavailable, errorReply{http.StatusServiceUnavailable, contract.ErrorCodeWeatherUnavailable, "Weather is unavailable right now."}},
}

// repliesByStatus covers the errors that Fiber and the generated code return.
var repliesByStatus = map[int]errorReply{
	http.StatusNotFound:              {http.StatusNotFound, contract.ErrorCodeNotFound, "Not found."},
	http.StatusMethodNotAllowed:      {http.StatusMethodNotAllowed, contract.ErrorCodeMethodNotAllowed, "This method is not allowed here."},
	http.StatusRequestEntityTooLarge: {http.StatusRequestEntityTooLarge, contract.ErrorCodeRequestTooLarge, "The request is too large."},
	http.StatusTooManyRequests:       replyRateLimited,
	http.StatusInternalServerError:   replyInternalError,
	http.StatusServiceUnavailable:    replyUnavailable,
}

// writeError is the only place that turns an error into a status and a body.
func writeError(c fiber.Ctx, err error) error {
	reply := selectErrorReply(err)
	if limitErr, ok := errors.AsType[*auth.RateLimitError](err); ok {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(limitErr.RetryAfter.Seconds()))))
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(reply.status).JSON(contract.ErrorBody{Code: reply.code, Message: reply.message})
}

func selectErrorReply(err error) errorReply {
	for _, entry := range repliesByError {
		if errors.Is(err, entry.err) {
			return entry.reply
		}
	}
	if seatsErr, ok := errors.AsType[*events.NotEnoughSeatsError](err); ok {
		return errorReply{http.StatusConflict, contract.ErrorCodeNotEnoughSeats, formatSeatsLeft(seatsErr.SeatsLeft)}
	}
	if _, ok := errors.AsType[*auth.RateLimitError](err); ok {
		return replyRateLimited
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		if reply, ok := repliesByStatus[fiberErr.Code]; ok {
			return reply
		}
		return errorReply{fiberErr.Code, replyInvalidRequest.code, replyInvalidRequest.message}
	}
	if database.IsUnavailable(err) || database.IsNotMigrated(err) {
		return replyUnavailable
	}
	return replyInternalError
}

func formatSeatsLeft(seatsLeft int) string {
	switch seatsLeft {
	case 0:
		return "Full"
	case 1:
		return "Only 1 seat left"
	default:
		return fmt.Sprintf("Only %d seats left", seatsLeft)
	}
}
