package api

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"sassafras/internal/auth"
	"sassafras/internal/config"
	"sassafras/internal/contract"
	"sassafras/internal/database"
	"sassafras/internal/datadir"
	"sassafras/internal/events"
	"sassafras/internal/live"
	"sassafras/internal/mail"
	"sassafras/internal/servicetest"
)

const (
	eventID      = "walk"
	visitorEmail = "visitor@example.org"
)

// testEnvironment is what the replicas of one installation share.
type testEnvironment struct {
	t         *testing.T
	database  config.Database
	directory datadir.Directory
	settings  config.HTTP
	smtp      *servicetest.SMTPServer
}

// testServer is one listening replica, with a client that is not signed in.
type testServer struct {
	servicetest.Client
	t       *testing.T
	options Options
}

func createEnvironment(t *testing.T) *testEnvironment {
	environment := createEnvironmentWithoutPostgres(t)
	environment.database = servicetest.CreateDatabase(t)
	return environment
}

func createEnvironmentWithoutPostgres(t *testing.T) *testEnvironment {
	return &testEnvironment{
		t:         t,
		database:  config.Database{URL: "postgres://postgres@" + servicetest.FindFreeAddress(t), MaxConnections: 1},
		directory: datadir.Directory(t.TempDir()),
		smtp:      servicetest.StartSMTPServer(t),
	}
}

func (e *testEnvironment) createOptions() Options {
	db := servicetest.ConnectDatabase(e.t, e.database)
	store := events.NewStore(db, time.Now)
	sender, err := mail.NewSender(e.smtp.Settings)
	require.NoError(e.t, err)
	authService, err := auth.NewService(auth.Options{
		DB: db, Settings: config.Auth{JWTSecret: servicetest.JWTSecret}, CodeSender: sender, UserReleaser: store, Now: time.Now,
		CodeHashCost: bcrypt.MinCost,
	})
	require.NoError(e.t, err)
	return Options{
		Settings:      e.settings,
		Directory:     e.directory,
		Auth:          authService,
		Events:        store,
		EventList:     events.NewListCache(store),
		Live:          live.NewHub(),
		CheckPostgres: func(ctx context.Context) error { return database.CheckHealth(ctx, db) },
		CheckRedis:    func(context.Context) error { return nil },
	}
}

func (e *testEnvironment) startServer() testServer {
	return startServerWithOptions(e.t, e.createOptions())
}

func startServerWithOptions(t *testing.T, options Options) testServer {
	server, err := NewServer(options)
	require.NoError(t, err)
	listener := servicetest.Listen(t)
	result := make(chan error)
	go func() { result <- server.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		servicetest.CloseIdleConnections()
		assert.NoError(t, <-result)
	})
	return testServer{Client: servicetest.Client{BaseURL: "http://" + listener.Addr().String()}, t: t, options: options}
}

// signIn skips the emailed code, which is too slow for hundreds of users.
func (s testServer) signIn(email string) servicetest.Client {
	return servicetest.Client{BaseURL: s.BaseURL, Token: servicetest.CreateSessionToken(s.t, s.options.Auth, email)}
}

func (s testServer) publishEvent(capacity int) {
	definition := servicetest.DefineEvent(eventID, time.Now().AddDate(0, 0, 7).Truncate(time.Hour), capacity)
	_, err := s.options.Events.Publish(s.t.Context(), []events.Definition{definition}, false)
	require.NoError(s.t, err)
}

func (s testServer) getSeatsLeft() int {
	return servicetest.DecodeReply[contract.EventList](s.t, s.Get(s.t, "/feed/events.json")).Events[0].SeatsLeft
}

func requireError(t *testing.T, reply servicetest.Reply, status int, code contract.ErrorCode) contract.ErrorBody {
	t.Helper()
	var body contract.ErrorBody
	require.NoError(t, json.Unmarshal(reply.Body, &body), "status %d, body: %s", reply.Status, reply.Body)
	require.Equal(t, code, body.Code)
	require.Equal(t, status, reply.Status)
	return body
}

func requireNoContent(t *testing.T, reply servicetest.Reply) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, reply.Status, "body: %s", reply.Body)
}
