package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// User is an account's profile.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
}

// GetUser returns ErrInvalidSession when the account has been deleted.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrInvalidSession
	}
	if err != nil {
		return User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	return user, nil
}

// UpdateDisplayName returns the updated profile.
func (s *Service) UpdateDisplayName(ctx context.Context, userID uuid.UUID, displayName string) (User, error) {
	err := s.db.WithContext(ctx).Model(&User{}).Where("id = ?", userID).Update("display_name", displayName).Error
	if err != nil {
		return User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return s.GetUser(ctx, userID)
}

// DeleteAccount releases the user's registrations and deletes the profile, sessions and codes.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	user, err := s.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	err = s.runWithEmailLock(ctx, user.Email, func(tx *gorm.DB) error {
		if err := s.userReleaser.ReleaseUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Delete(&signInCode{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", userID, err)
	}
	return nil
}
