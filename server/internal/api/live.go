package api

import (
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"sassafras/internal/contract"
)

const (
	pingInterval     = 25 * time.Second
	pongTimeout      = 60 * time.Second
	liveWriteTimeout = 10 * time.Second
	// Clients have nothing to send.
	maxIncomingMessageBytes = 512
)

// checkLiveOrigin refuses other sites' pages. React Native sends no Origin, or the server's own.
func (s *Server) checkLiveOrigin(c fiber.Ctx) error {
	origin := c.Get(fiber.HeaderOrigin)
	if origin == "" || slices.Contains(s.options.Settings.AllowedOrigins, origin) {
		return c.Next()
	}
	if originURL, err := url.Parse(origin); err == nil && strings.EqualFold(originURL.Host, c.Host()) {
		return c.Next()
	}
	return fiber.ErrForbidden
}

func (s *Server) createLiveHandler() fiber.Handler {
	return websocket.New(func(connection *websocket.Conn) {
		messages, unsubscribe := s.options.Live.Subscribe()
		readerDone := make(chan struct{})
		go func() {
			defer close(readerDone)
			defer unsubscribe()
			discardIncomingMessages(connection)
		}()
		writeLiveMessages(connection, messages)
		connection.Close()
		<-readerDone
	})
}

// discardIncomingMessages returns when the client disconnects or stops answering pings.
func discardIncomingMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxIncomingMessageBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}

// writeLiveMessages returns when messages is closed or a write fails. Either way the app reconnects.
func writeLiveMessages(connection *websocket.Conn, messages <-chan contract.LiveMessage) {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(liveWriteTimeout))
		case message, isOpen := <-messages:
			if !isOpen {
				return
			}
			if err = connection.SetWriteDeadline(time.Now().Add(liveWriteTimeout)); err == nil {
				err = connection.WriteJSON(message)
			}
		}
		if err != nil {
			return
		}
	}
}
