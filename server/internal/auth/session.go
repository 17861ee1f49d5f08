package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// sessionLifetime spans a year, because many visitors sign up for one event a season.
const sessionLifetime = 400 * 24 * time.Hour

// Session is the result of signing in.
type Session struct {
	Token string
	User  User
}

// Identity is the caller that a valid token names.
type Identity struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
}

type sessionRow struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// StartSession signs in email, which the caller has verified and normalized. The first session
// creates the account.
func (s *Service) StartSession(ctx context.Context, email string) (Session, error) {
	now := s.now()
	var user User
	row := sessionRow{ID: uuid.New(), ExpiresAt: now.Add(sessionLifetime)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// DO NOTHING would return no row for an existing user.
		err := tx.Raw(`
			INSERT INTO users (id, email, display_name, created_at) VALUES (?, ?, '', ?)
			ON CONFLICT (email) DO UPDATE SET created_at = users.created_at RETURNING *`,
			uuid.New(), email, now).Scan(&user).Error
		if err != nil {
			return err
		}
		row.UserID = user.ID
		return tx.Create(&row).Error
	})
	if err != nil {
		return Session{}, fmt.Errorf("start session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID.String(),
		Subject:   user.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(row.ExpiresAt),
	}).SignedString(s.secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, User: user}, nil
}

// Authenticate returns the identity in token, or ErrInvalidSession.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
	if err != nil {
		return Identity{}, ErrInvalidSession
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, ErrInvalidSession
	}
	var row sessionRow
	err = s.db.WithContext(ctx).Take(&row, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, ErrInvalidSession
	}
	if err != nil {
		return Identity{}, fmt.Errorf("read session: %w", err)
	}
	return Identity{SessionID: row.ID, UserID: row.UserID}, nil
}

// EndSession revokes the token of sessionID.
func (s *Service) EndSession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&sessionRow{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("end session: %w", err)
	}
	return nil
}
