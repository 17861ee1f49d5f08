package weather

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestUserAgentNamesTheApplicationAndAContact(t *testing.T) {
	provider := startProvider(t)

	requireSnapshot(t, provider.newService(t))

	require.Equal(t, "Sassafras trail guide (host@example.org)", provider.getRequests(pointURI)[0].UserAgent())
}

func TestTransientFailureIsRetriedTwice(t *testing.T) {
	for _, status := range []int{http.StatusInternalServerError, http.StatusServiceUnavailable, http.StatusTooManyRequests, http.StatusForbidden} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			provider := startProvider(t)
			healthyHandler := provider.getHandler(dailyURI)
			provider.setHandler(dailyURI, func(writer http.ResponseWriter, request *http.Request) {
				if len(provider.getRequests(dailyURI)) <= 2 {
					writer.WriteHeader(status)
					return
				}
				healthyHandler(writer, request)
			})

			require.Len(t, requireSnapshot(t, provider.newService(t)).Daily, 3)
		})
	}
}

func TestRetryAfterCannotExceedTheMaximumDelay(t *testing.T) {
	response := &http.Response{StatusCode: http.StatusServiceUnavailable, Header: http.Header{"Retry-After": {"3600"}}}

	require.Equal(t, maxRetryDelay, getRetryDelay(minRetryDelay, maxRetryDelay, 0, response))
}

func TestMovedGridCellIsResolvedAgainAfter404(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)
	requireSnapshot(t, service)
	provider.setStatus(dailyURI, http.StatusNotFound)
	provider.setBody(pointURI, `{"properties":{"gridId":"PHI","gridX":41,"gridY":80}}`)
	provider.setBody("/gridpoints/PHI/41,80/forecast", formatForecast(formatPeriod("01T06", 12, "20", "Breezy")))
	provider.advanceTime(time.Hour)

	require.Equal(t, "Breezy", requireSnapshot(t, service).Daily[0].Condition)
}

func TestGridCellIsResolvedOnceADay(t *testing.T) {
	provider := startProvider(t)
	service := provider.newService(t)

	for _, elapsed := range []time.Duration{0, 12 * time.Hour, 13 * time.Hour} {
		provider.advanceTime(elapsed)
		requireSnapshot(t, service)
	}

	require.Len(t, provider.getRequests(pointURI), 2)
}

func TestPointWithoutCoverageIsAnError(t *testing.T) {
	provider := startProvider(t)
	provider.setStatus(pointURI, http.StatusNotFound)

	require.ErrorContains(t, requireUnavailable(t, provider.newService(t)), "fetch grid cell: status 404")
}

func TestResponseIsReusedForItsMaxAgeAndThenRevalidated(t *testing.T) {
	const lastModified = "Sat, 01 May 2027 07:00:00 GMT"
	provider := startProvider(t)
	healthyHandler := provider.getHandler(dailyURI)
	provider.setHandler(dailyURI, func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("If-Modified-Since") == lastModified {
			writer.WriteHeader(http.StatusNotModified)
			return
		}
		writer.Header().Set("Cache-Control", "public, max-age=1800, s-maxage=3600")
		writer.Header().Set("Last-Modified", lastModified)
		healthyHandler(writer, request)
	})
	service := provider.newService(t)

	for _, elapsed := range []time.Duration{0, 20 * time.Minute, 20 * time.Minute} {
		provider.advanceTime(elapsed)
		require.Equal(t, provider.getTime().UTC(), requireSnapshot(t, service).FetchedAt)
	}

	requests := provider.getRequests(dailyURI)
	require.Len(t, requests, 2)
	require.Equal(t, lastModified, requests[1].Header.Get("If-Modified-Since"))
}

func TestOversizedResponseIsRefused(t *testing.T) {
	provider := startProvider(t)
	provider.setBody(dailyURI, strings.Repeat(" ", maxResponseBytes+1))

	require.ErrorContains(t, requireUnavailable(t, provider.newService(t)), "too large")
}

func TestConnectionErrorHoldsNoCoordinate(t *testing.T) {
	provider := startProvider(t)
	provider.setHandler(pointURI, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.NotContains(t, requireUnavailable(t, provider.newService(t)).Error(), "40.12")
}
