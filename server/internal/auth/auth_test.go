package auth_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sassafras/internal/auth"
	"sassafras/internal/config"
	"sassafras/internal/events"
	"sassafras/internal/servicetest"
)

const (
	email  = "visitor@example.org"
	client = "192.0.2.1"
	// wrongCode has seven digits, so that it never equals a random code.
	wrongCode = "0000000"
)

type fixture struct {
	t        *testing.T
	db       *gorm.DB
	clock    *servicetest.Clock
	service  *auth.Service
	lastCode string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, db: servicetest.OpenDatabase(t), clock: servicetest.NewClock()}
	f.service = f.createReplica(0)
	return f
}

func (f *fixture) createReplica(requestsPerHour int) *auth.Service {
	f.t.Helper()
	service, err := auth.NewService(auth.Options{
		DB:           f.db,
		Settings:     config.Auth{JWTSecret: servicetest.JWTSecret, RequestsPerHour: requestsPerHour},
		CodeSender:   f,
		UserReleaser: events.NewStore(f.db, f.clock.Now),
		Now:          f.clock.Now,
		CodeHashCost: bcrypt.MinCost,
	})
	require.NoError(f.t, err)
	return service
}

func (f *fixture) SendSignInCode(_, code string, _ time.Duration) error {
	f.lastCode = code
	return nil
}

func (f *fixture) requestCode() string {
	f.t.Helper()
	require.NoError(f.t, f.service.SendCode(f.t.Context(), client, email))
	return f.lastCode
}

func (f *fixture) guessCode(code string) error {
	_, err := f.service.SignIn(f.t.Context(), client, email, code)
	return err
}

func (f *fixture) guessWrongCodes(count int) {
	f.t.Helper()
	for _, err := range servicetest.RunConcurrently(count, func(int) error { return f.guessCode(wrongCode) }) {
		require.ErrorIs(f.t, err, auth.ErrInvalidCode)
	}
}

func (f *fixture) startSession() auth.Session {
	f.t.Helper()
	session, err := f.service.StartSession(f.t.Context(), email)
	require.NoError(f.t, err)
	return session
}

func (f *fixture) authenticateToken(token string) error {
	_, err := f.service.Authenticate(f.t.Context(), token)
	return err
}

func TestCodeIsSixDigitsAndStoredAsBcryptHash(t *testing.T) {
	f := newFixture(t)

	code := f.requestCode()

	var codeHash string
	require.NoError(t, f.db.Raw("SELECT code_hash FROM sign_in_codes").Scan(&codeHash).Error)
	assert.Regexp(t, `^\d{6}$`, code)
	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)))
}

func TestCodeWorksOnceUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode()

	results := servicetest.RunConcurrently(3, func(int) bool { return f.guessCode(code) == nil })

	assert.ElementsMatch(t, []bool{true, false, false}, results)
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode()
	f.clock.Advance(15 * time.Minute)

	assert.ErrorIs(t, f.guessCode(code), auth.ErrInvalidCode)
}

func TestResendKeepsTheEarlierCodeValid(t *testing.T) {
	f := newFixture(t)
	earlierCode := f.requestCode()
	f.clock.Advance(15*time.Minute - time.Second)
	f.requestCode()

	assert.NoError(t, f.guessCode(earlierCode))
}

func TestFifthGuessMaySucceed(t *testing.T) {
	f := newFixture(t)
	code := f.requestCode()
	f.guessWrongCodes(4)

	assert.NoError(t, f.guessCode(code))
}

func TestFiveWrongGuessesAcrossCodesEndThemAll(t *testing.T) {
	f := newFixture(t)
	earlierCode := f.requestCode()
	f.guessWrongCodes(3)
	laterCode := f.requestCode()
	f.guessWrongCodes(2)

	assert.ErrorIs(t, f.guessCode(earlierCode), auth.ErrInvalidCode)
	assert.ErrorIs(t, f.guessCode(laterCode), auth.ErrInvalidCode)
	assert.NoError(t, f.guessCode(f.requestCode()))
}

func TestGuessesPerDayAreBounded(t *testing.T) {
	f := newFixture(t)
	f.guessWrongCodes(25)

	var limitErr *auth.RateLimitError
	require.ErrorAs(t, f.guessCode(f.requestCode()), &limitErr)
	f.clock.Advance(limitErr.RetryAfter)
	assert.NoError(t, f.guessCode(f.requestCode()))
}

func TestCodeLimitPerAddressHoldsAcrossReplicasAndClients(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.requestCode()
	}

	err := f.createReplica(0).SendCode(t.Context(), "192.0.2.2", email)

	assert.Equal(t, &auth.RateLimitError{RetryAfter: 15 * time.Minute}, err)
}

func TestLimitPerClientHoldsAcrossReplicasAndAddresses(t *testing.T) {
	f := newFixture(t)
	var isLimited []bool
	for index, caller := range []string{client, client, client, "192.0.2.2"} {
		_, err := f.createReplica(2).SignIn(t.Context(), caller, fmt.Sprintf("%d@example.org", index), wrongCode)
		isLimited = append(isLimited, !errors.Is(err, auth.ErrInvalidCode))
	}
	assert.Equal(t, []bool{false, false, true, false}, isLimited)
}

func TestAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	f := newFixture(t)
	existing := f.startSession()
	require.NoError(t, f.service.SendCode(t.Context(), client, " Visitor@Example.ORG"))

	session, err := f.service.SignIn(t.Context(), client, "VISITOR@example.org ", f.lastCode)

	require.NoError(t, err)
	assert.Equal(t, existing.User, session.User)
}

func TestAddressIgnoresInvisibleFormattingCharacters(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.SendCode(t.Context(), client, "\u202a"+email+"\u202c\u200b"))

	_, err := f.service.SignIn(t.Context(), client, email, f.lastCode)

	assert.NoError(t, err)
}

func TestMalformedAddressesAreRefused(t *testing.T) {
	f := newFixture(t)
	for _, address := range []string{
		"visitor", "visitor@example", "a@example.org, b@example.org", "Name <a@example.org>",
		"a@example.org\r\nBcc: b@example.org", "a\x00@example.org", "a@[192.0.2.1]",
	} {
		assert.ErrorIs(t, f.service.SendCode(t.Context(), client, address), auth.ErrInvalidEmail, address)
	}
}

func TestTokenSignedOtherwiseIsRefused(t *testing.T) {
	f := newFixture(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(f.startSession().Token, &claims)
	require.NoError(t, err)
	otherSecretToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(servicetest.JWTSecret + "2"))
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	assert.ErrorIs(t, f.authenticateToken(otherSecretToken), auth.ErrInvalidSession)
	assert.ErrorIs(t, f.authenticateToken(unsignedToken), auth.ErrInvalidSession)
}

func TestCleanupKeepsSessionsUntilTheyExpire(t *testing.T) {
	f := newFixture(t)
	expiring := f.startSession()
	f.clock.Advance(300 * 24 * time.Hour)
	current := f.startSession()
	f.clock.Advance(101 * 24 * time.Hour)

	require.NoError(t, f.service.DeleteExpiredRows(t.Context()))

	var sessionCount int64
	require.NoError(t, f.db.Table("sessions").Count(&sessionCount).Error)
	assert.EqualValues(t, 1, sessionCount)
	assert.ErrorIs(t, f.authenticateToken(expiring.Token), auth.ErrInvalidSession)
	assert.NoError(t, f.authenticateToken(current.Token))
}

func TestShortSecretIsRefused(t *testing.T) {
	_, err := auth.NewService(auth.Options{Settings: config.Auth{JWTSecret: servicetest.JWTSecret[:31]}})

	assert.ErrorContains(t, err, "JWT_SECRET has 31 bytes")
}
