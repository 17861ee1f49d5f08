package api

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
)

const liveTestTimeout = 20 * time.Second

func dialLive(server testServer, origin string) (*websocket.Conn, error) {
	header := http.Header{}
	if origin != "" {
		header.Set("Origin", origin)
	}
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.BaseURL, "http")+"/live", header)
	if err != nil {
		return nil, err
	}
	server.t.Cleanup(func() { connection.Close() })
	return connection, response.Body.Close()
}

func waitForSubscriberCount(server testServer, expected int) {
	require.Eventually(server.t, func() bool { return server.options.Live.CountSubscribers() == expected },
		liveTestTimeout, 10*time.Millisecond)
}

func connectLive(server testServer) *websocket.Conn {
	connection, err := dialLive(server, "")
	require.NoError(server.t, err)
	require.NoError(server.t, connection.SetReadDeadline(time.Now().Add(liveTestTimeout)))
	waitForSubscriberCount(server, 1)
	return connection
}

func readLiveMessage(t *testing.T, connection *websocket.Conn) contract.LiveMessage {
	t.Helper()
	var message contract.LiveMessage
	require.NoError(t, connection.ReadJSON(&message))
	return message
}

func TestSeatsBookedOnOneReplicaReachPhonesOnAnother(t *testing.T) {
	environment := createEnvironment(t)
	booking, watching := environment.startServer(), environment.startServer()
	connection := connectLive(watching)
	go watching.options.Live.WatchEvents(t.Context(), watching.options.EventList)
	booking.publishEvent(3)
	require.Equal(t, contract.LiveMessageTypeEvents, readLiveMessage(t, connection).Type)

	register(t, booking.signIn(visitorEmail), createRegistrationRequest(2))

	expected := contract.LiveMessage{Type: contract.LiveMessageTypeSeats, EventID: new(eventID), SeatsLeft: new(1)}
	assert.Equal(t, expected, readLiveMessage(t, connection))
}

func TestEachReleaseIsAnnounced(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	server := environment.startServer()
	connection := connectLive(server)
	go server.options.Live.WatchReleases(t.Context(), environment.directory.Releases())

	for _, id := range []string{"first", "second"} {
		environment.publishRelease(id, id)

		assert.Equal(t, contract.LiveMessageTypeRelease, readLiveMessage(t, connection).Type)
	}
}

func TestDisconnectEndsTheSubscription(t *testing.T) {
	server := createEnvironmentWithoutPostgres(t).startServer()

	require.NoError(t, connectLive(server).Close())

	waitForSubscriberCount(server, 0)
}

func TestLiveAcceptsPhonesAndConfiguredOriginsOnly(t *testing.T) {
	environment := createEnvironmentWithoutPostgres(t)
	environment.settings.AllowedOrigins = []string{previewOrigin}
	server := environment.startServer()

	for origin, expected := range map[string]bool{"": true, server.BaseURL: true, previewOrigin: true, "https://example.org": false} {
		_, err := dialLive(server, origin)

		assert.Equal(t, expected, err == nil, "origin %q: %v", origin, err)
	}
}
