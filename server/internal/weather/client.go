package weather

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/hashicorp/go-retryablehttp"
)

const (
	retryCount       = 2
	attemptTimeout   = 4 * time.Second
	minRetryDelay    = 250 * time.Millisecond
	maxRetryDelay    = 2500 * time.Millisecond // Two of these outlast the provider's 5 s rate limit.
	maxResponseBytes = 4 << 20                 // The largest response, the hourly forecast, is about 150 KB.
)

var errNotFound = errors.New("status 404")

// client sends GET requests to the provider, with retries and an HTTP cache.
type client struct {
	baseURL   string
	userAgent string
	http      *retryablehttp.Client
	responses responseCache
	now       func() time.Time
}

func newClient(baseURL, contact string, now func() time.Time) *client {
	httpClient := retryablehttp.NewClient()
	httpClient.HTTPClient.Timeout = attemptTimeout
	httpClient.RetryMax = retryCount
	httpClient.RetryWaitMin, httpClient.RetryWaitMax = minRetryDelay, maxRetryDelay
	httpClient.CheckRetry = shouldRetry
	httpClient.Backoff = getRetryDelay
	httpClient.ErrorHandler = retryablehttp.PassthroughErrorHandler
	// The default logger prints URLs, which contain coordinates.
	httpClient.Logger = nil

	userAgent := "Sassafras trail guide"
	if contact != "" {
		userAgent += " (" + contact + ")"
	}
	return &client{
		baseURL:   strings.TrimRight(baseURL, "/"),
		userAgent: userAgent,
		http:      httpClient,
		now:       now,
	}
}

// getJSON decodes the resource at path into target. The response is reused for minLifetime, or for
// longer if its Cache-Control header allows. Errors never contain path, which can hold coordinates.
func (c *client) getJSON(ctx context.Context, path string, minLifetime time.Duration, target any) error {
	response := c.responses.get(path)
	if !c.now().Before(response.expiresAt) {
		var err error
		if response, err = c.download(ctx, path, minLifetime, response); err != nil {
			return err
		}
	}
	if err := json.Unmarshal(response.body, target); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	c.responses.put(path, response)
	return nil
}

// download requests path, conditionally when previous has a Last-Modified value.
func (c *client) download(ctx context.Context, path string, minLifetime time.Duration, previous cachedResponse) (cachedResponse, error) {
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodGet, c.baseURL+path, nil)
	if err != nil {
		return cachedResponse{}, removeURL(err)
	}
	request.Header.Set("User-Agent", c.userAgent)
	request.Header.Set("Accept", "application/geo+json")
	request.Header.Set("Feature-Flags", "forecast_temperature_qv,forecast_wind_speed_qv")
	if previous.lastModified != "" {
		request.Header.Set("If-Modified-Since", previous.lastModified)
	}

	response, err := c.http.Do(request)
	if err != nil {
		return cachedResponse{}, removeURL(err)
	}
	defer response.Body.Close()

	expiresAt := c.now().Add(max(minLifetime, getCacheLifetime(response.Header)))
	switch response.StatusCode {
	case http.StatusOK:
		body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
		if err != nil {
			return cachedResponse{}, fmt.Errorf("read response of at most %d bytes: %w", maxResponseBytes, err)
		}
		return cachedResponse{body: body, lastModified: response.Header.Get("Last-Modified"), expiresAt: expiresAt}, nil
	case http.StatusNotModified:
		previous.expiresAt = expiresAt
		return previous, nil
	case http.StatusNotFound:
		return cachedResponse{}, errNotFound
	default:
		return cachedResponse{}, fmt.Errorf("status %d", response.StatusCode)
	}
}

func shouldRetry(ctx context.Context, response *http.Response, err error) (bool, error) {
	if isRateLimited(response) {
		return true, nil
	}
	return retryablehttp.DefaultRetryPolicy(ctx, response, err)
}

func getRetryDelay(minDelay, maxDelay time.Duration, attempt int, response *http.Response) time.Duration {
	if isRateLimited(response) {
		return maxDelay
	}
	return min(maxDelay, retryablehttp.DefaultBackoff(minDelay, maxDelay, attempt, response))
}

// isRateLimited includes 403, with which the provider's firewall reports its rate limit.
func isRateLimited(response *http.Response) bool {
	return response != nil &&
		(response.StatusCode == http.StatusTooManyRequests || response.StatusCode == http.StatusForbidden)
}

// removeURL unwraps a *url.Error, whose message contains the request URL.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
