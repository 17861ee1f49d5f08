package api

import (
	"bytes"
	"log/slog"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sassafras/internal/contract"
	"sassafras/internal/servicetest"
)

func requestSignInCode(server testServer, email string) servicetest.Reply {
	return server.MustSend(server.t, http.MethodPost, "/auth/codes", contract.SignInCodeRequest{Email: email})
}

func signInWithEmailedCode(environment *testEnvironment, server testServer) (client servicetest.Client, code string) {
	t := environment.t
	requireNoContent(t, requestSignInCode(server, visitorEmail))
	code = environment.smtp.GetSignInCode(t, visitorEmail)
	reply := server.MustSend(t, http.MethodPost, "/auth/sessions", contract.SessionRequest{Email: visitorEmail, Code: code})
	return servicetest.Client{BaseURL: server.BaseURL, Token: servicetest.DecodeReply[contract.Session](t, reply).Token}, code
}

func TestEmailedCodeSignsIn(t *testing.T) {
	environment := createEnvironment(t)

	visitor, _ := signInWithEmailedCode(environment, environment.startServer())

	profile := servicetest.DecodeReply[contract.UserProfile](t, visitor.Get(t, "/account"))
	assert.Equal(t, contract.UserProfile{ID: profile.ID, Email: visitorEmail}, profile)
}

func TestSignInRepliesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	server := createEnvironment(t).startServer()
	server.signIn(visitorEmail)
	var bodies []contract.ErrorBody
	for _, email := range []string{visitorEmail, "unknown@example.org"} {
		reply := server.MustSend(t, http.MethodPost, "/auth/sessions", contract.SessionRequest{Email: email, Code: "123456"})
		bodies = append(bodies, requireError(t, reply, http.StatusBadRequest, contract.ErrorCodeInvalidCode))
		requireNoContent(t, requestSignInCode(server, email))
	}
	assert.Equal(t, bodies[0], bodies[1])
}

func TestRefusedEmailIsReported(t *testing.T) {
	environment := createEnvironment(t)
	environment.smtp.IsRefusing.Store(true)

	reply := requestSignInCode(environment.startServer(), visitorEmail)

	requireError(t, reply, http.StatusBadGateway, contract.ErrorCodeMailFailed)
}

func TestSixthCodeRequestIsToldWhenToRetry(t *testing.T) {
	server := createEnvironment(t).startServer()
	for range 5 {
		requireNoContent(t, requestSignInCode(server, visitorEmail))
	}

	reply := requestSignInCode(server, visitorEmail)

	requireError(t, reply, http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
	assert.Regexp(t, `^[1-9]\d+$`, reply.Header.Get("Retry-After"))
}

func TestSignOutRevokesOnlyThatToken(t *testing.T) {
	server := createEnvironment(t).startServer()
	phone, tablet := server.signIn(visitorEmail), server.signIn(visitorEmail)

	requireNoContent(t, phone.MustSend(t, http.MethodDelete, "/auth/sessions/current", nil))

	requireError(t, phone.Get(t, "/account"), http.StatusUnauthorized, contract.ErrorCodeUnauthorized)
	assert.Equal(t, http.StatusOK, tablet.Get(t, "/account").Status)
}

func TestAccountDeletionRevokesEveryTokenForGood(t *testing.T) {
	server := startServerWithEvent(t, 3)
	phone, tablet := server.signIn(visitorEmail), server.signIn(visitorEmail)
	register(t, phone, createRegistrationRequest(1))

	requireNoContent(t, phone.MustSend(t, http.MethodDelete, "/account", nil))
	newAccount := server.signIn(visitorEmail)

	requireError(t, tablet.Get(t, "/account"), http.StatusUnauthorized, contract.ErrorCodeUnauthorized)
	assert.Empty(t, listRegistrations(t, newAccount))
}

func TestDisplayNameIsTrimmedAndMustBeOneLine(t *testing.T) {
	visitor := createEnvironment(t).startServer().signIn(visitorEmail)
	updateName := func(name string) servicetest.Reply {
		return visitor.MustSend(t, http.MethodPatch, "/account", contract.AccountUpdate{DisplayName: name})
	}

	assert.Equal(t, "Trail Crew", servicetest.DecodeReply[contract.UserProfile](t, updateName(" Trail Crew ")).DisplayName)
	for _, name := range []string{"  ", "a\nb", "a\x00"} {
		requireError(t, updateName(name), http.StatusBadRequest, contract.ErrorCodeInvalidRequest)
	}
}

type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

func TestLogsHoldNoPersonalData(t *testing.T) {
	var logs logBuffer
	previousLogger := slog.Default()
	t.Cleanup(func() { slog.SetDefault(previousLogger) })
	slog.SetDefault(slog.New(slog.NewJSONHandler(&logs, &slog.HandlerOptions{
		Level: slog.LevelDebug,
		// Times and durations could contain the code's digits by chance.
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if attribute.Key == slog.TimeKey || attribute.Key == "microseconds" {
				return slog.Attr{}
			}
			return attribute
		},
	})))
	environment := createEnvironment(t)
	server := environment.startServer()

	visitor, code := signInWithEmailedCode(environment, server)
	request := createRegistrationRequest(11)
	request.Phone = new("610-555-0100")
	postRegistration(t, visitor, request)
	environment.smtp.IsRefusing.Store(true)
	requestSignInCode(server, visitorEmail)
	server.Get(t, "/route?from=39.8351,-75.5432")
	server.Get(t, "/tiles/region/13/2377/3105.png")

	assert.Contains(t, logs.String(), `"route":"/tiles/region/*"`)
	for _, secret := range []string{visitorEmail, code, visitor.Token, *request.Phone, "39.8351", "2377", "127.0.0.1"} {
		assert.NotContains(t, logs.String(), secret)
	}
}
