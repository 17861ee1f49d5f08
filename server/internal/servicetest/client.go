package servicetest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var httpClient = &http.Client{Timeout: 30 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

// Client calls the API at BaseURL, as the user of Token when that is set.
type Client struct {
	BaseURL string
	Token   string
	Header  http.Header
}

// Reply is a complete HTTP response.
type Reply struct {
	Status int
	Header http.Header
	Body   []byte
}

// WithHeader returns a copy of c that sends the header name in place of its other headers.
func (c Client) WithHeader(name, value string) Client {
	c.Header = http.Header{name: {value}}
	return c
}

// Send sends body, unless it is nil, as JSON.
func (c Client) Send(method, path string, body any) (Reply, error) {
	var content []byte
	if body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return Reply{}, err
		}
	}
	request, err := http.NewRequest(method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Reply{}, err
	}
	for name, values := range c.Header {
		request.Header.Set(name, values[0])
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Reply{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Reply{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// MustSend is Send for requests that must get a reply.
func (c Client) MustSend(t testing.TB, method, path string, body any) Reply {
	t.Helper()
	reply, err := c.Send(method, path, body)
	require.NoError(t, err)
	return reply
}

// Get sends a GET request that must get a reply.
func (c Client) Get(t testing.TB, path string) Reply {
	t.Helper()
	return c.MustSend(t, http.MethodGet, path, nil)
}

// DecodeReply returns the body of reply, which must have the status 200.
func DecodeReply[T any](t testing.TB, reply Reply) T {
	t.Helper()
	require.Equal(t, http.StatusOK, reply.Status, "body: %s", reply.Body)
	var value T
	require.NoError(t, json.Unmarshal(reply.Body, &value))
	return value
}

// CloseIdleConnections closes the connections that clients keep open, which would delay a shutdown.
func CloseIdleConnections() {
	httpClient.CloseIdleConnections()
}
