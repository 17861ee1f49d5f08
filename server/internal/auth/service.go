// Package auth signs users in with emailed one-time codes, and keeps their sessions and profiles.
package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"sassafras/internal/config"
)

const minSecretBytes = 32

// The reasons for refusing a request.
var (
	ErrInvalidEmail   = errors.New("email is not a valid address")
	ErrInvalidCode    = errors.New("code is wrong, used or expired")
	ErrCodeNotSent    = errors.New("code was not sent")
	ErrInvalidSession = errors.New("session token is invalid, expired or revoked")
)

// CodeSender emails a sign-in code. Its errors hold neither the address nor the code.
type CodeSender interface {
	SendSignInCode(address, code string, lifetime time.Duration) error
}

// UserReleaser gives up what a user holds, within the transaction that deletes the account.
type UserReleaser interface {
	ReleaseUser(tx *gorm.DB, userID uuid.UUID) error
}

// Options are the dependencies of a Service.
type Options struct {
	DB           *gorm.DB
	Settings     config.Auth
	CodeSender   CodeSender
	UserReleaser UserReleaser
	Now          func() time.Time
	// CodeHashCost is the bcrypt cost of stored codes. 0 means bcrypt.DefaultCost.
	CodeHashCost int
}

// Service keeps all of its state in PostgreSQL, so every limit holds across replicas.
type Service struct {
	db           *gorm.DB
	secret       []byte
	clientLimit  rateLimit
	codeSender   CodeSender
	userReleaser UserReleaser
	now          func() time.Time
	codeHashCost int
}

// NewService refuses a secret that is too short to sign tokens safely.
func NewService(options Options) (*Service, error) {
	secret := []byte(options.Settings.JWTSecret)
	if len(secret) < minSecretBytes {
		return nil, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(secret), minSecretBytes)
	}
	return &Service{
		db:           options.DB,
		secret:       secret,
		clientLimit:  rateLimit{name: "client", maxCount: options.Settings.RequestsPerHour, window: time.Hour},
		codeSender:   options.CodeSender,
		userReleaser: options.UserReleaser,
		now:          options.Now,
		codeHashCost: cmp.Or(options.CodeHashCost, bcrypt.DefaultCost),
	}, nil
}

// DeleteExpiredRows deletes the codes, sessions and rate limit counters that have expired.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	for _, table := range []string{"sign_in_codes", "sessions", "rate_limit_counters"} {
		if err := s.db.WithContext(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", s.now()).Error; err != nil {
			return fmt.Errorf("delete expired %s: %w", table, err)
		}
	}
	return nil
}
