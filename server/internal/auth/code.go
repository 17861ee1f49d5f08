package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"net/mail"
	"slices"
	"strings"
	"time"
	"unicode"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/runes"
	"gorm.io/gorm"
)

const (
	codeLifetime = 15 * time.Minute
	// maxGuessCount is shared by all live codes of an address.
	maxGuessCount = 5
)

type signInCode struct {
	ID         int64
	Email      string
	CodeHash   string
	GuessCount int
	ExpiresAt  time.Time
}

// SendCode emails a new code to email, whether or not it has an account. Earlier codes stay valid.
// client identifies the caller for rate limiting.
func (s *Service) SendCode(ctx context.Context, client, email string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.checkRateLimits(ctx, client, email, codeLimits); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	if err := s.storeCode(ctx, email, code); err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	// The code is sent directly, because the job queue would store it in clear text.
	if err := s.codeSender.SendSignInCode(email, code, codeLifetime); err != nil {
		return fmt.Errorf("%w: %w", ErrCodeNotSent, err)
	}
	return nil
}

// SignIn exchanges a live code for a session, and ends every code of that address.
func (s *Service) SignIn(ctx context.Context, client, email, code string) (Session, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Session{}, err
	}
	if err := s.checkRateLimits(ctx, client, email, guessLimits); err != nil {
		return Session{}, err
	}
	liveCodes, err := s.countGuess(ctx, email)
	if err != nil {
		return Session{}, fmt.Errorf("count guess: %w", err)
	}
	matchIndex := slices.IndexFunc(liveCodes, func(liveCode signInCode) bool {
		return bcrypt.CompareHashAndPassword([]byte(liveCode.CodeHash), []byte(code)) == nil
	})
	if matchIndex < 0 {
		return Session{}, ErrInvalidCode
	}
	if err := s.consumeCode(ctx, liveCodes[matchIndex]); err != nil {
		return Session{}, fmt.Errorf("consume code: %w", err)
	}
	return s.StartSession(ctx, email)
}

func (s *Service) storeCode(ctx context.Context, email, code string) error {
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.codeHashCost)
	if err != nil {
		return err
	}
	return s.runWithEmailLock(ctx, email, func(tx *gorm.DB) error {
		row := signInCode{Email: email, CodeHash: string(codeHash), ExpiresAt: s.now().Add(codeLifetime)}
		// The new code inherits the count, so that a resend grants no further guesses.
		if err := s.selectLiveCodes(tx, email).Select("coalesce(max(guess_count), 0)").Scan(&row.GuessCount).Error; err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
}

// countGuess returns the live codes, newest first. It counts the guess before the slow comparison,
// so that concurrent requests cannot exceed maxGuessCount.
func (s *Service) countGuess(ctx context.Context, email string) ([]signInCode, error) {
	var liveCodes []signInCode
	err := s.runWithEmailLock(ctx, email, func(tx *gorm.DB) error {
		if err := s.selectLiveCodes(tx, email).Order("id DESC").Find(&liveCodes).Error; err != nil {
			return err
		}
		return s.selectLiveCodes(tx, email).Update("guess_count", gorm.Expr("guess_count + 1")).Error
	})
	return liveCodes, err
}

// consumeCode returns ErrInvalidCode when a concurrent request has consumed code first.
func (s *Service) consumeCode(ctx context.Context, code signInCode) error {
	return s.runWithEmailLock(ctx, code.Email, func(tx *gorm.DB) error {
		result := tx.Delete(&code)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrInvalidCode
		}
		return tx.Delete(&signInCode{}, "email = ?", code.Email).Error
	})
}

func (s *Service) selectLiveCodes(tx *gorm.DB, email string) *gorm.DB {
	return tx.Model(&signInCode{}).Where("email = ? AND expires_at > ? AND guess_count < ?", email, s.now(), maxGuessCount)
}

// runWithEmailLock runs action in a transaction that excludes all others for the same email.
func (s *Service) runWithEmailLock(ctx context.Context, email string, action func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", email).Error; err != nil {
			return err
		}
		return action(tx)
	})
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// normalizeEmail accepts one bare address, ignoring case, surrounding spaces and the invisible
// formatting characters that come with an address pasted from a contact card.
func normalizeEmail(email string) (string, error) {
	email = runes.Remove(runes.In(unicode.Cf)).String(email)
	email = strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", ErrInvalidEmail
	}
	// An address literal would let a caller direct the mail server at any host.
	if _, domain, _ := strings.Cut(email, "@"); !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", ErrInvalidEmail
	}
	return email, nil
}
