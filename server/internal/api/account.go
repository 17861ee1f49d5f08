package api

import (
	"context"
	"strings"

	"sassafras/internal/auth"
	"sassafras/internal/contract"
)

// CreateSignInCode implements POST /auth/codes.
func (s *Server) CreateSignInCode(ctx context.Context, request CreateSignInCodeRequestObject) (CreateSignInCodeResponseObject, error) {
	if err := s.options.Auth.SendCode(ctx, getClient(ctx), request.Body.Email); err != nil {
		return nil, err
	}
	return CreateSignInCode204Response{}, nil
}

// CreateSession implements POST /auth/sessions.
func (s *Server) CreateSession(ctx context.Context, request CreateSessionRequestObject) (CreateSessionResponseObject, error) {
	session, err := s.options.Auth.SignIn(ctx, getClient(ctx), request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return CreateSession200JSONResponse{Token: session.Token, Profile: toUserProfile(session.User)}, nil
}

// DeleteSession implements DELETE /auth/sessions/current.
func (s *Server) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	if err := s.options.Auth.EndSession(ctx, getIdentity(ctx).SessionID); err != nil {
		return nil, err
	}
	return DeleteSession204Response{}, nil
}

// GetAccount implements GET /account.
func (s *Server) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	user, err := s.options.Auth.GetUser(ctx, getIdentity(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return GetAccount200JSONResponse(toUserProfile(user)), nil
}

// UpdateAccount implements PATCH /account.
func (s *Server) UpdateAccount(ctx context.Context, request UpdateAccountRequestObject) (UpdateAccountResponseObject, error) {
	displayName := strings.TrimSpace(request.Body.DisplayName)
	if displayName == "" || !isSingleLine(displayName) {
		return nil, errInvalidDisplayName
	}
	user, err := s.options.Auth.UpdateDisplayName(ctx, getIdentity(ctx).UserID, displayName)
	if err != nil {
		return nil, err
	}
	return UpdateAccount200JSONResponse(toUserProfile(user)), nil
}

// DeleteAccount implements DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	if err := s.options.Auth.DeleteAccount(ctx, getIdentity(ctx).UserID); err != nil {
		return nil, err
	}
	return DeleteAccount204Response{}, nil
}

func toUserProfile(user auth.User) contract.UserProfile {
	return contract.UserProfile{ID: user.ID.String(), Email: user.Email, DisplayName: user.DisplayName}
}
